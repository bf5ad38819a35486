export const MAX_AMOUNT_CENTS = 99_999_999_900;
export const MAX_QUANTITY = 999_999_999;

export const MAX_CHANNEL_NAME_LENGTH = 40;
export const MAX_NAME_LENGTH = 60;
export const MAX_CAMPAIGN_NOTES_LENGTH = 500;
export const MAX_ENTRY_NOTE_LENGTH = 200;

export const MAX_ENTRY_YEARS_AHEAD = 1;
export const MAX_RANGE_YEARS = 3;
export const MAX_BATCH_DAY_COUNT = 366;

export const BUDGET_CHANGE_PCT_LIMITS = { min: -100, max: 500 };
export const CTR_CHANGE_PCT_LIMITS = { min: -50, max: 200 };

export const MAX_BACKUP_BYTES = 100_000_000;
