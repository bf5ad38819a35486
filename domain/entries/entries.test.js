import { applyEntryChanges, groupEntriesByFigure, hasIdenticalEntries } from './entries';

const draft = { campaignId: 'a', date: '2027-03-18', category: 'media', amountCents: 100 };
const storedEntry = { ...draft, id: 'stored', note: 'Invoice 7' };

describe('hasIdenticalEntries', () => {
  test('matches an entry that differs only in its note', () => {
    expect(hasIdenticalEntries([{ ...draft, note: '' }], [storedEntry])).toBe(true);
  });

  test.each([
    { campaignId: 'b' },
    { date: '2027-03-17' },
    { category: 'agency' },
    { amountCents: 101 },
  ])('does not match an entry with %j', (changes) => {
    expect(hasIdenticalEntries([{ ...draft, ...changes }], [storedEntry])).toBe(false);
  });

  test('does not match a stored entry with itself', () => {
    expect(hasIdenticalEntries([storedEntry], [storedEntry])).toBe(false);
  });

  test('does not match a batch of which only one date is stored', () => {
    const entries = [draft, { ...draft, date: '2027-03-19' }];

    expect(hasIdenticalEntries(entries, [storedEntry])).toBe(false);
  });
});

test.each([
  [{ quantity: 9 }, 'batch'],
  [{ campaignId: 'b' }, null],
  [{ type: 'leads' }, null],
])('applyEntryChanges with %j gives the batchId %p', (changes, batchId) => {
  const entry = { campaignId: 'a', type: 'sales', quantity: 1, batchId: 'batch' };

  expect(applyEntryChanges(entry, changes)).toMatchObject({ ...changes, batchId });
});

test('groupEntriesByFigure groups consecutive entries with equal figures', () => {
  const [first, second, third] = [34, 33, 33].map((amountCents) => ({ amountCents }));

  expect(groupEntriesByFigure([first, second, third])).toEqual([[first], [second, third]]);
});
