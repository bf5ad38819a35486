// A period is { periodStart, periodEnd }.
import { getMonthPeriod } from '../budgets/budgetForm';
import { getNextPeriod } from '../budgets/budgets';
import { getMonthRange, getQuarterStartDate, getRangePeriod } from '../dates';

function getNextQuarterPeriod(today) {
  return getNextPeriod(getRangePeriod(getMonthRange(getQuarterStartDate(today), 3)));
}

export const PLAN_PERIOD_PRESETS = {
  nextMonth: { label: 'Next month', getPeriod: (today) => getMonthPeriod(today, 1) },
  nextQuarter: { label: 'Next quarter', getPeriod: getNextQuarterPeriod },
};

export function isPeriodExpired({ periodEnd }, today) {
  return periodEnd <= today;
}

/** Returns 'draft' or 'expired' for a draft, and 'applied' or 'ended' for an applied plan. */
export function getPlanState(plan, today) {
  if (plan.status === 'applied') return plan.periodEnd < today ? 'ended' : 'applied';
  return isPeriodExpired(plan, today) ? 'expired' : 'draft';
}

/** A copy of a draft is an alternative to it, and a copy of an applied plan follows it. */
export function getDuplicatePeriod(plan, today) {
  const { periodStart, periodEnd } = plan;
  const period = plan.status === 'applied' ? getNextPeriod(plan) : { periodStart, periodEnd };
  return isPeriodExpired(period, today) ? PLAN_PERIOD_PRESETS.nextMonth.getPeriod(today) : period;
}
