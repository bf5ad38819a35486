// The values of an entry form are { campaignId, date, range } with { category, amount, note } for
// spend, or { type, quantity, revenue } for a result. amount, quantity and revenue are typed text.
// range is null, or replaces date with the dates over which the figure is distributed.
import * as z from 'zod';

import { MAX_BATCH_DAY_COUNT } from '@/constants/limits';

import { isCampaignRunningOn } from '../campaigns/campaigns';
import { countDays, getEarlierDate, getLaterDate } from '../dates';
import { distributeAmount, distributeQuantity } from './distribution';
import {
  createAmountTextSchema,
  createEntryDateSchema,
  createQuantityTextSchema,
} from '../fieldSchemas';
import {
  createDateOrderCheck,
  resultEntryShape,
  revenueCentsSchema,
  spendEntryShape,
} from '../schemas';
import { getEntriesRange, sumEntries } from './entries';

const BLANK_TEXT_VALUES = {
  spend: { amount: '', note: '' },
  result: { quantity: '', revenue: '' },
};

/** Returns values with the typed text cleared and the choices kept, for the next entry. */
export function clearTextValues(entryType, values) {
  return { ...values, ...BLANK_TEXT_VALUES[entryType] };
}

/** Returns the date for a new entry that should appear in range: the one nearest to today. */
export function getDefaultEntryDate(range, today) {
  return range ? getEarlierDate(getLaterDate(today, range.startDate), range.endDate) : today;
}

/**
 * Returns the campaign id that a new entry starts with, or null. Within scope it prefers
 * lastCampaignId, and then the only campaign that runs on date.
 */
export function findDefaultCampaignId({ campaigns, lastCampaignId, scope, date }) {
  const candidates = campaigns.filter(
    ({ id, channelId }) => !scope || scope.targetId === id || scope.targetId === channelId,
  );
  if (candidates.some(({ id }) => id === lastCampaignId)) return lastCampaignId;
  if (candidates.length === 1) return candidates[0].id;
  const runningCampaigns = candidates.filter((campaign) => isCampaignRunningOn(campaign, date));
  return runningCampaigns.length === 1 ? runningCampaigns[0].id : null;
}

export function createNewEntryValues({ entryType, campaignId, date, conversionEvent }) {
  const choice = entryType === 'spend' ? { category: 'media' } : { type: conversionEvent };
  return clearTextValues(entryType, { campaignId, date, range: null, ...choice });
}

export function createStoredEntryValues(entry, { formatAmountInput }) {
  const { entryType, campaignId, date, category, note, type } = entry;
  const figureValues =
    entryType === 'spend'
      ? { category, amount: formatAmountInput(entry.amountCents), note }
      : { type, quantity: String(entry.quantity), revenue: formatAmountInput(entry.revenueCents) };
  return { campaignId, date, range: null, ...figureValues };
}

/** Returns the values that would distribute the total of a batch again. */
export function createBatchValues(batchEntries, formatter) {
  const values = createStoredEntryValues(sumEntries(batchEntries), formatter);
  return { ...values, range: getEntriesRange(batchEntries) };
}

/** Returns the values that say which dates a form covers, as a range. */
export function getValuesRange({ date, range }) {
  return range ?? { startDate: date, endDate: date };
}

export function isRangeOutsideCampaign({ startDate, endDate }, campaign) {
  return [startDate, endDate].some((date) => !isCampaignRunningOn(campaign, date));
}

function createRangeSchema(dateSchema) {
  return z
    .object({ startDate: dateSchema, endDate: dateSchema })
    .check(createDateOrderCheck('startDate', 'endDate'))
    .refine((range) => countDays(range) <= MAX_BATCH_DAY_COUNT, {
      path: ['endDate'],
      error: `Spread over at most ${MAX_BATCH_DAY_COUNT} days`,
    });
}

function createSpendSchema(sharedShape, decimalSeparator) {
  const { category, note } = spendEntryShape;
  return z
    .object({ ...sharedShape, category, note, amount: createAmountTextSchema(decimalSeparator) })
    .transform(({ date, range, amount, ...fields }) =>
      distributeAmount({ amountCents: amount, range: getValuesRange({ date, range }) }).map(
        (day) => ({ entryType: 'spend', ...fields, ...day }),
      ),
    );
}

function createResultSchema(sharedShape, decimalSeparator) {
  const revenueOptions = { valueSchema: revenueCentsSchema, isOptional: true };
  const schema = z
    .object({
      ...sharedShape,
      type: resultEntryShape.type,
      quantity: createQuantityTextSchema(decimalSeparator),
      revenue: createAmountTextSchema(decimalSeparator, revenueOptions),
    })
    .transform(({ date, range, quantity, revenue, ...fields }) =>
      distributeQuantity({
        quantity,
        revenueCents: revenue,
        range: getValuesRange({ date, range }),
      }).map((day) => ({ entryType: 'result', ...fields, ...day })),
    );
  // The form keeps revenue text while another type hides its field.
  return z.preprocess(
    (values) => (values.type === 'sales' ? values : { ...values, revenue: '' }),
    schema,
  );
}

/** Returns a schema that parses a form's values to its entries: one per date, without ids. */
export function createEntryFormSchema({ entryType, campaignIds, today, decimalSeparator }) {
  const dateSchema = createEntryDateSchema(today);
  const sharedShape = {
    // The selected campaign can be deleted from a screen above the form.
    campaignId: z.enum(campaignIds, 'Choose a campaign'),
    date: dateSchema,
    range: createRangeSchema(dateSchema).nullable(),
  };
  const createSchema = entryType === 'spend' ? createSpendSchema : createResultSchema;
  return createSchema(sharedShape, decimalSeparator);
}
