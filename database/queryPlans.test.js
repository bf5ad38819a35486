import { addBudget, addCampaign, saveSettings, TODAY } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

const range = { startDate: '2027-03-01', endDate: TODAY };
// The budget query aliases spend_entries as spend.
const ENTRY_TABLE_STEP = /^(SCAN|SEARCH) (spend_entries|result_entries|spend)\b/;
const COVERED_DATE_SEARCH = /^SEARCH \w+ USING COVERING INDEX \w+ \(.*date>\? AND date<\?\)$/;

let repository;
let campaignId;
let budgetId;

beforeAll(async () => {
  repository = await createInMemoryRepository();
  await saveSettings(repository);
  campaignId = await addCampaign(repository);
  budgetId = await addBudget(repository, { targetId: campaignId });
});

/** Runs a repository query and returns the steps of its plans that read an entry table. */
async function listEntryTableSteps(queryName, options) {
  const selectSpy = jest.spyOn(repository.database, 'getAllAsync');
  await repository[queryName](options);
  const statements = [...selectSpy.mock.calls];
  selectSpy.mockRestore();

  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      repository.database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans
    .flat()
    .map((step) => step.detail)
    .filter((detail) => ENTRY_TABLE_STEP.test(detail));
}

function expectCoveredDateSearches(steps) {
  expect(steps).not.toEqual([]);
  expect(steps.filter((step) => !COVERED_DATE_SEARCH.test(step))).toEqual([]);
}

describe.each([
  ['no', null],
  ['channel', { targetType: 'channel', targetId: 'id' }],
  ['campaign', { targetType: 'campaign', targetId: 'id' }],
])('with %s scope', (_, scope) => {
  test.each([
    ['getTotals', {}],
    ['listBuckets', { granularity: 'day' }],
    ['listBuckets', { granularity: 'week', weekStart: 1 }],
    ['listBuckets', { granularity: 'month' }],
    ['listCampaignTotals', {}],
    ['getSpendByCategory', {}],
    ['getQuantityByType', {}],
    ['hasEntries', {}],
    ['countEntries', {}],
  ])('%s %j searches covering indexes by date', async (queryName, options) => {
    expectCoveredDateSearches(await listEntryTableSteps(queryName, { range, scope, ...options }));
  });
});

test.each([
  'listChannelTotals',
  'getBudget',
  'listTargetBudgets',
  'listRunningBudgets',
  'listBudgetsForRange',
])('%s searches covering indexes by date', async (queryName) => {
  const options = { range, today: TODAY, id: budgetId, targetId: campaignId };

  expectCoveredDateSearches(await listEntryTableSteps(queryName, options));
});
