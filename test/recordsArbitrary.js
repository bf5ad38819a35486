// A fast-check arbitrary of valid `records` that varies every field of every entity.
import fc from 'fast-check';

import { CURRENCY_NAMES } from '@/constants/currencies';
import * as limits from '@/constants/limits';
import * as options from '@/constants/options';
import { addDays } from '@/domain/dates';
import { getNameKey } from '@/domain/names';

const createRecord = (shape) => fc.record(shape, { noNullPrototype: true });
const createKey = (table) => fc.constantFrom(...Object.keys(table));
const createText = (maxLength) =>
  fc
    .string({ unit: 'binary', maxLength, size: 'max' })
    .map((text) => text.replaceAll('\0', '').trim());
const createName = (maxLength) => createText(maxLength).filter((name) => name !== '');
const createPercent = ({ min, max }) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const createRows = (row) => fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 6 });

const idArbitrary = fc.uuid();
const dateArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((offset) => addDays('2000-01-01', offset));
const periodArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.sort());
const timestampArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const amountCentsArbitrary = fc.integer({ min: 1, max: limits.MAX_AMOUNT_CENTS });
const nameArbitrary = createName(limits.MAX_NAME_LENGTH);

const settingsArbitrary = createRecord({
  currency: createKey(CURRENCY_NAMES),
  conversionEvent: createKey(options.CONVERSION_EVENTS),
  weekStart: fc.integer({ min: 0, max: 6 }),
  onboarded: fc.constant(true),
});

/** Returns an arbitrary of shape's fields, with those of `target` and `period` merged in. */
function createRow(shape) {
  return createRecord(shape).map(({ target, period: dates, ...fields }) => ({
    ...fields,
    ...target,
    ...(dates && { periodStart: dates[0], periodEnd: dates[1] }),
  }));
}

function createChannels(ids) {
  const channelArbitrary = createRecord({
    name: createName(limits.MAX_CHANNEL_NAME_LENGTH),
    kind: createKey(options.CHANNEL_KINDS),
    color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  });
  const selector = (record) => getNameKey(record.name);
  return fc
    .uniqueArray(channelArbitrary, { selector, minLength: ids.length, maxLength: ids.length })
    .map((channels) => channels.map((record, index) => ({ ...record, id: ids[index] })));
}

function createCampaign(campaignId, channelIds) {
  return createRecord({
    id: fc.constant(campaignId),
    channelId: fc.constantFrom(...channelIds),
    name: nameArbitrary,
    dates: periodArbitrary,
    hasEnd: fc.boolean(),
    notes: createText(limits.MAX_CAMPAIGN_NOTES_LENGTH),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  }).map(({ dates, hasEnd, ...fields }) => ({
    ...fields,
    startDate: dates[0],
    endDate: hasEnd ? dates[1] : null,
  }));
}

function createRecords(channelIds, campaignIds) {
  const targetArbitrary = fc.constantFrom(
    ...channelIds.map((targetId) => ({ targetType: 'channel', targetId })),
    ...campaignIds.map((targetId) => ({ targetType: 'campaign', targetId })),
  );
  const createRowsByTarget = (shape) =>
    fc.uniqueArray(createRow({ ...shape, target: targetArbitrary }), {
      selector: (row) => row.targetId,
      maxLength: 4,
    });
  const entryShape = {
    id: idArbitrary,
    campaignId: fc.constantFrom(...campaignIds),
    date: dateArbitrary,
    batchId: fc.option(idArbitrary),
  };

  return createRecord({
    settings: settingsArbitrary,
    channels: createChannels(channelIds),
    campaigns: fc.tuple(...campaignIds.map((campaignId) => createCampaign(campaignId, channelIds))),
    budgets: createRowsByTarget({
      id: fc.noBias(idArbitrary),
      amountCents: amountCentsArbitrary,
      period: periodArbitrary,
    }),
    spendEntries: createRows(
      createRow({
        ...entryShape,
        category: createKey(options.SPEND_CATEGORIES),
        amountCents: amountCentsArbitrary,
        note: createText(limits.MAX_ENTRY_NOTE_LENGTH),
      }),
    ),
    resultEntries: createRows(
      createRow({
        ...entryShape,
        type: createKey(options.RESULT_TYPES),
        quantity: fc.integer({ min: 1, max: limits.MAX_QUANTITY }),
        revenueCents: fc.option(fc.integer({ min: 0, max: limits.MAX_AMOUNT_CENTS })),
      }).map((row) => (row.type === 'sales' ? row : { ...row, revenueCents: null })),
    ),
    budgetPlans: createRows(
      createRow({
        id: idArbitrary,
        name: nameArbitrary,
        period: periodArbitrary,
        status: fc.constantFrom('draft', 'applied'),
        allocations: createRowsByTarget({ amountCents: fc.option(amountCentsArbitrary) }),
      }),
    ),
    scenarios: createRows(
      createRow({
        id: idArbitrary,
        name: nameArbitrary,
        target: targetArbitrary,
        baselineDays: fc.integer({ min: 1, max: 366 }),
        budgetChangePct: createPercent(limits.BUDGET_CHANGE_PCT_LIMITS),
        ctrChangePct: createPercent(limits.CTR_CHANGE_PCT_LIMITS),
        createdAt: timestampArbitrary,
      }),
    ),
    signalDismissals: createRows(
      createRow({
        id: idArbitrary,
        ruleId: fc.constantFrom(...options.SIGNAL_RULE_IDS),
        target: targetArbitrary,
        dismissedUntil: dateArbitrary,
      }),
    ),
  });
}

export const recordsArbitrary = fc
  .uniqueArray(idArbitrary, { minLength: 3, maxLength: 6 })
  .chain((ids) => createRecords(ids.slice(0, 2), ids.slice(2)));
