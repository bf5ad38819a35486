import { getBudgetPhase } from '@/domain/budgets/pacing';
import { getEarlierDate, getTrailingRange } from '@/domain/dates';
import { createRows, hasAmount } from '@/domain/plans/planRows';
import { DEFAULT_BASELINE_DAYS } from '@/domain/plans/scenarios';

import { loadTargetTotals } from '../loadTargetTotals';

/**
 * Returns the plan with the rows that were applied, or null. The rows carry their baseline totals
 * until the period begins, and their totals in the period through today after that.
 */
export async function loadAppliedPlan(repository, { id, today }) {
  const plan = await repository.getBudgetPlan(id);
  if (!plan) return null;
  const hasStarted = getBudgetPhase(plan, today) !== 'upcoming';
  const range = hasStarted
    ? { startDate: plan.periodStart, endDate: getEarlierDate(today, plan.periodEnd) }
    : getTrailingRange(today, DEFAULT_BASELINE_DAYS);
  const targets = await loadTargetTotals(repository, range);
  return { ...plan, hasStarted, rows: createRows(plan.allocations.filter(hasAmount), targets) };
}
