export const SAMPLE = { dataset: 'sample' };
export const EXTREME = { dataset: 'extreme' };
export const LEADS = { dataset: 'leads', locale: 'de-DE' };
export const SINGLE = { dataset: 'single' };
