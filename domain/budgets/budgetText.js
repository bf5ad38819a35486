import { countMonths, getPeriodRange, isWholeMonths } from '../dates';
import { joinPhrases } from '../formatting/joinPhrases';

const MAX_NAMED_BUDGET_COUNT = 3;

/** Returns "$6,000.00 for Mar 1 – Mar 31". */
export function describeBudget(budget, { formatMoney, formatRange }) {
  return `${formatMoney(budget.amountCents)} for ${formatRange(getPeriodRange(budget))}`;
}

/** Returns "Mar 2027" for a calendar month, and the dates of any other period. */
export function describeBudgetPeriod(budget, { formatDateAs, formatRange }) {
  const range = getPeriodRange(budget);
  const isCalendarMonth = isWholeMonths(range) && countMonths(range) === 1;
  return isCalendarMonth ? formatDateAs(range.startDate, 'monthYear') : formatRange(range);
}

/** Returns the sentence that names the budgets, at least one, that a save deletes. */
export function describeReplacedBudgets(budgets, formatter) {
  const names = budgets
    .slice(0, MAX_NAMED_BUDGET_COUNT)
    .map((budget) => describeBudget(budget, formatter));
  if (budgets.length === 1) return `This replaces the budget of ${names[0]}.`;

  const unnamedCount = budgets.length - names.length;
  if (unnamedCount > 0) names.push(`${unnamedCount} more`);
  return `This replaces ${budgets.length} budgets: ${joinPhrases(names, '; ')}.`;
}

/** Returns the sentence that says where a budget with pacing finishes against its amount. */
export function describeBudgetFinish(budget, { formatDate, formatMoneyShort }) {
  const { phase, actualCents, projectedCents } = budget.pacing;
  if (phase === 'upcoming') return `Starts ${formatDate(budget.periodStart)}`;
  if (phase === 'running' && projectedCents === null)
    return 'Add today’s spend to see a projection';

  const isEnded = phase === 'ended';
  const differenceCents = Math.round(isEnded ? actualCents : projectedCents) - budget.amountCents;
  const amountText = formatMoneyShort(Math.abs(differenceCents));
  const differenceText =
    differenceCents === 0 ? 'on' : `${amountText} ${differenceCents > 0 ? 'over' : 'under'}`;
  return `${isEnded ? 'Finished' : 'At this pace you finish'} ${differenceText} budget`;
}

/** Returns the spoken summary of the cumulative chart of a budget with pacing. */
export function describeBudgetChart(budget, formatter) {
  const { formatMoney } = formatter;
  const { phase, actualCents, expectedCents, projectedCents } = budget.pacing;
  return [
    `Chart of spend against a budget of ${describeBudget(budget, formatter)}`,
    phase !== 'upcoming' &&
      `${formatMoney(actualCents)} spent against ${formatMoney(expectedCents)} planned`,
    projectedCents !== null && `Projected to reach ${formatMoney(projectedCents)}`,
  ]
    .filter(Boolean)
    .join('. ');
}
