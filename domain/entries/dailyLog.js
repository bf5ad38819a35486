// A log row is { campaign, date, entries }: one campaign's stored entries on one date. Its edits map
// the id of each field that the user has typed in to that field's text.
import { RESULT_TYPES, SPEND_CATEGORIES } from '@/constants/options';

import { sumBy } from '../arrays';
import { isCampaignRunningOn } from '../campaigns/campaigns';
import { addDays, getEarlierDate, getTrailingRange } from '../dates';
import { getMaximumEntryDate } from '../fieldSchemas';
import { compareByName } from '../names';

const STRIP_DAY_COUNT = 28;

function defineSpendField(category, label = SPEND_CATEGORIES[category].label) {
  const entryDefaults = { entryType: 'spend', category, note: '' };
  return { label, unit: 'money', entryKind: category, valueKey: 'amountCents', entryDefaults };
}

function defineResultField(type) {
  const entryDefaults = { entryType: 'result', type, revenueCents: null };
  const { label } = RESULT_TYPES[type];
  return { label, unit: 'count', entryKind: type, valueKey: 'quantity', entryDefaults };
}

/** A field shows the valueKey of the entries whose category or type is its entryKind. */
export const LOG_FIELDS = {
  media: defineSpendField('media', 'Media spend'),
  creative: defineSpendField('creative'),
  agency: defineSpendField('agency'),
  impressions: defineResultField('impressions'),
  clicks: defineResultField('clicks'),
  leads: defineResultField('leads'),
  sales: defineResultField('sales'),
  revenue: { label: 'Revenue', unit: 'money', entryKind: 'sales', valueKey: 'revenueCents' },
};

const FIELD_IDS_BY_CONVERSION_EVENT = {
  sales: {
    primary: ['media', 'sales', 'revenue'],
    secondary: ['impressions', 'clicks', 'leads', 'creative', 'agency'],
  },
  leads: {
    primary: ['media', 'leads'],
    secondary: ['impressions', 'clicks', 'sales', 'revenue', 'creative', 'agency'],
  },
};

/**
 * Returns a row for each campaign that runs or has entries on date, ordered by channel.
 * showsAllCampaigns includes the other campaigns too.
 */
export function createLogRows({ campaigns, entries, date, showsAllCampaigns }) {
  return campaigns
    .map((campaign) => ({
      campaign,
      date,
      entries: entries.filter((entry) => entry.campaignId === campaign.id),
    }))
    .filter(
      (row) =>
        showsAllCampaigns || row.entries.length > 0 || isCampaignRunningOn(row.campaign, date),
    )
    .sort((first, second) =>
      compareByName({ name: first.campaign.channelName }, { name: second.campaign.channelName }),
    );
}

/** An edited secondary field keeps the secondary fields visible, so no hidden edit is saved. */
export function listVisibleFieldIds({ conversionEvent, showsAllFields, edits = {} }) {
  const { primary, secondary } = FIELD_IDS_BY_CONVERSION_EVENT[conversionEvent];
  const showsSecondary = showsAllFields || secondary.some((fieldId) => fieldId in edits);
  return showsSecondary ? [...primary, ...secondary] : primary;
}

export function listFieldEntries(row, fieldId) {
  const { entryKind } = LOG_FIELDS[fieldId];
  return row.entries.filter((entry) => (entry.category ?? entry.type) === entryKind);
}

/** A sum of several entries is read-only, because an edit would not say which of them changes. */
export function isFieldEditable(row, fieldId) {
  return listFieldEntries(row, fieldId).length <= 1;
}

/** Returns the sum of the field's stored values, or null when it has none. */
export function getStoredValue(row, fieldId) {
  const values = listFieldEntries(row, fieldId)
    .map((entry) => entry[LOG_FIELDS[fieldId].valueKey])
    .filter((value) => value !== null);
  return values.length === 0 ? null : sumBy(values, Number);
}

/**
 * Returns the editable field after (step 1) or before (step -1) `field`, or null at either end.
 * A field is { campaignId, fieldId }, and getFieldIds(row) lists a row's visible fields.
 */
export function findAdjacentField({ rows, getFieldIds, field, step }) {
  const fields = rows.flatMap((row) =>
    getFieldIds(row)
      .filter((fieldId) => isFieldEditable(row, fieldId))
      .map((fieldId) => ({ campaignId: row.campaign.id, fieldId })),
  );
  const index = fields.findIndex(
    ({ campaignId, fieldId }) => campaignId === field.campaignId && fieldId === field.fieldId,
  );
  return fields[index + step] ?? null;
}

/** Returns the dates around date. They end at today, unless date itself is in the future. */
export function getDayStripRange(date, today) {
  const latestDate = date > today ? getMaximumEntryDate(today) : today;
  const endDate = getEarlierDate(addDays(date, STRIP_DAY_COUNT / 2), latestDate);
  return getTrailingRange(endDate, STRIP_DAY_COUNT);
}
