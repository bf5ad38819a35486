import { calculatePacing } from '@/domain/budgets/pacing';
import { sumBy } from '@/domain/metrics';

import { TODAY } from './builders';

/** Returns a budget of 6,000 for March 2027 with overrides, and its pacing on TODAY. */
export function createPacedBudget(overrides, spendByDate = new Map()) {
  const defaults = { amountCents: 6000_00, periodStart: '2027-03-01', periodEnd: '2027-03-31' };
  const budget = { ...defaults, ...overrides };
  const spend = {
    actualCents: sumBy([...spendByDate], ([date, cents]) => (date <= TODAY ? cents : 0)),
    scheduledCents: sumBy([...spendByDate], ([date, cents]) => (date > TODAY ? cents : 0)),
    hasSpendToday: spendByDate.has(TODAY),
  };
  return { ...budget, pacing: calculatePacing(budget, spend, TODAY) };
}
