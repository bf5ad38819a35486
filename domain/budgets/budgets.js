// The `budgets` parameters hold one target's budgets, ordered by periodStart.
import {
  countDays,
  countMonths,
  getPeriodRange,
  getRangePeriod,
  isWholeMonths,
  rangesOverlap,
  shiftRangeByDays,
  shiftWholeMonths,
} from '../dates';

/** Returns the budget that covers date, else the next one, else null. */
export function findCurrentBudget(budgets, date) {
  return budgets.find((budget) => budget.periodEnd >= date) ?? null;
}

/** Returns the current budget on the last day of range, else the latest in range, else null. */
export function findBudgetForRange(budgets, range) {
  return (
    findCurrentBudget(budgets, range.endDate) ??
    findOverlappingBudgets(budgets, range).at(-1) ??
    null
  );
}

export function findOverlappingBudgets(budgets, range) {
  return budgets.filter((budget) => rangesOverlap(getPeriodRange(budget), range));
}

/** Returns the period after that of a budget or plan: as many whole months, or as many days. */
export function getNextPeriod(budget) {
  const range = getPeriodRange(budget);
  const nextRange = isWholeMonths(range)
    ? shiftWholeMonths(range, countMonths(range))
    : shiftRangeByDays(range, countDays(range));
  return getRangePeriod(nextRange);
}

/** Returns the key of the preset whose getPeriod(today) equals the period, or null. */
export function findPeriodPreset(presets, { periodStart, periodEnd }, today) {
  const presetKey = Object.keys(presets).find((key) => {
    const period = presets[key].getPeriod(today);
    return period.periodStart === periodStart && period.periodEnd === periodEnd;
  });
  return presetKey ?? null;
}
