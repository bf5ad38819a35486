import { TODAY } from '@/test/builders';

import { createLogSchemas, getLogChanges, parseLogRow, summariseLog } from './dailyLogChanges';

const schemas = createLogSchemas('.');
const NO_CHANGES = { savedEntries: [], deletedEntries: [], invalidFields: [] };
const SPEND = { id: 'spend', category: 'media', amountCents: 100_00, note: 'Invoice 7' };
const SALES = { id: 'sales', type: 'sales', quantity: 4, revenueCents: 300_00 };

function createRow(entries, id = 'a') {
  return { campaign: { id }, date: TODAY, entries };
}

function getChanges(entries, edits) {
  return getLogChanges({ rows: [createRow(entries)], editsByCampaignId: { a: edits }, schemas });
}

describe('getLogChanges', () => {
  test('creates an entry for each filled field, with revenue on the sales entry', () => {
    const target = { campaignId: 'a', date: TODAY };

    expect(getChanges([], { media: '12.50', sales: '2', revenue: '80' }).savedEntries).toEqual([
      { ...target, entryType: 'spend', category: 'media', amountCents: 12_50, note: '' },
      { ...target, entryType: 'result', type: 'sales', quantity: 2, revenueCents: 80_00 },
    ]);
  });

  test('updates only the edited entry, and keeps its id and note', () => {
    expect(getChanges([SPEND, SALES], { media: '120' })).toEqual({
      ...NO_CHANGES,
      savedEntries: [{ ...SPEND, amountCents: 120_00 }],
    });
  });

  test('returns no change for text that equals the stored value', () => {
    expect(getChanges([SPEND], { media: '100' })).toEqual(NO_CHANGES);
  });

  test('returns no change for 0 in fields without an entry', () => {
    expect(getChanges([], { media: '0', sales: '0', revenue: '0' })).toEqual(NO_CHANGES);
  });

  test.each(['', '0'])('deletes the stored entries when their text is %p', (text) => {
    expect(getChanges([SPEND, SALES], { media: text, sales: text, revenue: text })).toEqual({
      ...NO_CHANGES,
      deletedEntries: [SPEND, SALES],
    });
  });

  test('keeps the sales when the revenue is cleared', () => {
    expect(getChanges([SALES], { revenue: '' }).savedEntries).toEqual([
      { ...SALES, revenueCents: null },
    ]);
  });

  test('ignores the edit of a field that has several entries', () => {
    expect(getChanges([SPEND, { ...SPEND, id: 'other' }], { media: '' })).toEqual(NO_CHANGES);
  });

  test('lists the field whose text is invalid', () => {
    expect(getChanges([], { clicks: '1.5' }).invalidFields).toEqual([
      { campaignId: 'a', fieldId: 'clicks' },
    ]);
  });
});

test.each([
  [[], { revenue: '80' }, { revenue: 'Enter sales, or clear this' }],
  [[SALES], { sales: '0' }, { revenue: 'Enter sales, or clear this' }],
  [[SALES], { sales: '1.5' }, { sales: 'Use a whole number' }],
  [[], { media: '1.234' }, { media: 'Use at most 2 decimals' }],
  [[], { clicks: '1000000000' }, { clicks: 'Enter at most 999,999,999' }],
])('parseLogRow with the entries %j and edits %j reports %j', (entries, edits, expectedErrors) => {
  expect(parseLogRow({ row: createRow(entries), edits, schemas }).errors).toEqual(expectedErrors);
});

test('summariseLog counts stored and edited figures, and skips invalid text', () => {
  const rows = [createRow([SPEND], 'a'), createRow([], 'b'), createRow([], 'c')];
  const editsByCampaignId = { b: { agency: '20' }, c: { media: 'abc' } };

  expect(summariseLog({ rows, editsByCampaignId, schemas })).toEqual({
    filledRowCount: 2,
    spendCents: 120_00,
  });
});
