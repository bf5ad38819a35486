// Each function returns the allocations that a plan for `period` starts from.
import { MAX_AMOUNT_CENTS } from '@/constants/limits';

import { countDays, countMonths, getPeriodRange, isWholeMonths } from '../dates';
import { findTarget, hasEndedBefore, isChannel } from './planTargets';
import { DEFAULT_BASELINE_DAYS } from './scenarios';

/** Rounds to whole currency units, as a budget is set, within the limits of an amount. */
function roundAmount(cents) {
  return Math.min(Math.max(Math.round(cents / 100), 1) * 100, MAX_AMOUNT_CENTS);
}

/** Whole months scale by month, so that a monthly budget is the same in February and March. */
function scaleBudget(budget, range) {
  const budgetRange = getPeriodRange(budget);
  const countUnits = isWholeMonths(budgetRange) && isWholeMonths(range) ? countMonths : countDays;
  const factor = countUnits(range) / countUnits(budgetRange);
  return factor === 1 ? budget.amountCents : roundAmount(budget.amountCents * factor);
}

/** Leaves out the budgets of campaigns that end before the period. */
export function allocateFromBudgets({ runningBudgets, targets }, period) {
  return runningBudgets
    .filter(({ targetId }) => !hasEndedBefore(findTarget(targets, targetId), period.periodStart))
    .map((budget) => ({
      targetId: budget.targetId,
      amountCents: scaleBudget(budget, getPeriodRange(period)),
    }));
}

/** targets carry their totals over the last DEFAULT_BASELINE_DAYS days. */
export function allocateFromSpend({ targets }, period) {
  const factor = countDays(getPeriodRange(period)) / DEFAULT_BASELINE_DAYS;
  return targets
    .filter((target) => isChannel(target) && target.spendCents > 0)
    .map(({ targetId, spendCents }) => ({
      targetId,
      amountCents: roundAmount(spendCents * factor),
    }));
}

export const TEMPLATE_ALLOCATORS = { budgets: allocateFromBudgets, spend: allocateFromSpend };
