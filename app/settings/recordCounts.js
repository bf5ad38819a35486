// `counts` is the result of repository.countRecords or countCollections.

/** The collections that the user creates, in display order. */
export const RECORD_TYPES = [
  { name: 'channels', label: 'Channels', singular: 'channel' },
  { name: 'campaigns', label: 'Campaigns', singular: 'campaign' },
  { name: 'spendEntries', label: 'Spend entries', singular: 'spend entry' },
  { name: 'resultEntries', label: 'Result entries', singular: 'result entry' },
  { name: 'budgets', label: 'Budgets', singular: 'budget' },
  { name: 'budgetPlans', label: 'Budget plans', singular: 'budget plan' },
  { name: 'scenarios', label: 'Scenarios', singular: 'scenario' },
];

export function hasRecords(counts) {
  return RECORD_TYPES.some(({ name }) => counts[name] > 0);
}

export function hasAmounts({ spendEntries, resultEntries, budgets, budgetPlans }) {
  return spendEntries + resultEntries + budgets + budgetPlans > 0;
}

/** Returns a phrase such as "2 channels" for each type that has records. */
export function listRecordCounts(counts, { formatCountOf }) {
  return RECORD_TYPES.filter(({ name }) => counts[name] > 0).map(({ name, label, singular }) =>
    formatCountOf(counts[name], singular, label.toLowerCase()),
  );
}
