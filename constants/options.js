// Each table maps a stored enum value to its display attributes, in display order.

export const CHANNEL_KINDS = {
  social: { label: 'Social', icon: 'people' },
  search: { label: 'Search', icon: 'search' },
  email: { label: 'Email', icon: 'mail' },
  display: { label: 'Display', icon: 'tv' },
  other: { label: 'Other', icon: 'shapes' },
};

export const SPEND_CATEGORIES = {
  media: { label: 'Media', icon: 'megaphone', tone: 'spend' },
  creative: { label: 'Creative', icon: 'color-palette', tone: 'warning' },
  agency: { label: 'Agency', icon: 'briefcase', tone: 'neutral' },
};

export const RESULT_TYPES = {
  impressions: { label: 'Impressions', singular: 'impression', icon: 'eye', tone: 'info' },
  clicks: { label: 'Clicks', singular: 'click', icon: 'hand-left', tone: 'info' },
  leads: { label: 'Leads', singular: 'lead', icon: 'person-add', tone: 'success' },
  sales: { label: 'Sales', singular: 'sale', icon: 'cart', tone: 'success' },
};

export const CONVERSION_EVENTS = { sales: RESULT_TYPES.sales, leads: RESULT_TYPES.leads };

export const GRANULARITIES = {
  day: { label: 'Day' },
  week: { label: 'Week' },
  month: { label: 'Month' },
};

export const SIGNAL_RULE_IDS = ['pacing', 'waste', 'cpaRise', 'scale'];

/** Converts a table to the `options` array that the choice components take. */
export function listOptions(table) {
  return Object.entries(table).map(([value, attributes]) => ({ value, ...attributes }));
}
