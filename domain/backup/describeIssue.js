const FIELD_LABELS = {
  id: 'ID',
  batchId: 'batch ID',
  channelId: 'channel',
  campaignId: 'campaign',
  targetId: 'channel or campaign',
  ruleId: 'rule',
  color: 'colour',
  notes: 'note',
  periodStart: 'start date',
  periodEnd: 'end date',
  createdAt: 'creation time',
  updatedAt: 'update time',
  weekStart: 'first day of the week',
  onboarded: 'setup status',
  allocations: 'allocation',
  baselineDays: 'baseline',
  budgetChangePct: 'budget change',
  ctrChangePct: 'CTR change',
};

// Each of these fields has one refinement, which zod reports with the code 'custom'.
const REFINEMENT_PROBLEMS = {
  amount: 'has an amount with more than 2 decimals',
  revenue: 'has revenue with more than 2 decimals',
  endDate: 'ends before it starts',
  periodEnd: 'ends before it starts',
  name: 'has a name that is too long',
  note: 'has a note that is too long',
  notes: 'has a note that is too long',
};

/** Returns a zod issue in row as the end of a sentence, such as "has an invalid date". */
export function describeIssue({ code, path }, row) {
  const field = path.filter((key) => typeof key === 'string').at(-1);
  if (field === undefined) return 'is damaged';
  if (code === 'custom') return REFINEMENT_PROBLEMS[field];

  const label = FIELD_LABELS[field] ?? field.replace(/[A-Z]/g, ' $&').toLowerCase();
  const value = path.reduce((parent, key) => parent[key], row) ?? '';
  return value === '' ? `has no ${label}` : `has an invalid ${label}`;
}
