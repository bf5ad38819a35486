// Sentences about the rows of planRows.js.
import { calculatePlanTotalCents, hasAmount, listExceededRows } from './planRows';
import { getBudgetPhase } from '../budgets/pacing';
import { getPeriodRange } from '../dates';
import { joinPhrases } from '../formatting/joinPhrases';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns "A", "A and B" or "A, B, C, D, E and 4 more". */
export function joinNames(rows) {
  const names = rows.slice(0, MAX_LISTED_NAME_COUNT).map((row) => row.name);
  if (rows.length > names.length) names.push(`${rows.length - names.length} more`);
  return joinPhrases(names);
}

/** unassignedCents is a non-null result of calculateUnassignedCents. */
export function describeUnassigned(unassignedCents, { formatMoneyShort }) {
  if (unassignedCents === 0) return 'All assigned to its campaigns';
  const amountText = formatMoneyShort(Math.abs(unassignedCents));
  return unassignedCents > 0
    ? `${amountText} unassigned to campaigns`
    : `Its campaigns exceed this by ${amountText}`;
}

/** Returns the warning for channels whose campaigns exceed them, or null. */
export function describeExceededChannels(rows) {
  const exceededRows = listExceededRows(rows);
  if (exceededRows.length === 0) return null;
  return `Campaigns exceed their channel in ${joinNames(exceededRows)}. The total counts the channel’s amount.`;
}

export function describeEmptyRows(emptyRowCount, { formatCountOf }) {
  return `${formatCountOf(emptyRowCount, 'empty row')} will not be applied`;
}

export function describeApplication({ plan, rows, replacedBudgets }, formatter) {
  const { formatCountOf, formatMoney, formatRange } = formatter;
  const countText = formatCountOf(rows.filter(hasAmount).length, 'budget');
  const totalText = formatMoney(calculatePlanTotalCents(rows));
  return [
    `Sets ${countText} for ${formatRange(getPeriodRange(plan))}, ${totalText} in total.`,
    replacedBudgets.length === 0
      ? 'Nothing is replaced.'
      : `Replaces ${formatCountOf(replacedBudgets.length, 'existing budget')}.`,
    'An applied plan cannot be edited.',
  ].join(' ');
}

/** Returns what to check before applying, possibly nothing. */
export function listApplyWarnings({ rows, replacedBudgets, today }, formatter) {
  const emptyRows = rows.filter((row) => !hasAmount(row));
  const runningCount = replacedBudgets.filter(
    (budget) => getBudgetPhase(budget, today) === 'running',
  ).length;
  return [
    runningCount > 0 &&
      `${formatter.formatCountOf(runningCount, 'running budget')} will be replaced in full, including any days outside this plan.`,
    describeExceededChannels(rows),
    emptyRows.length > 0 &&
      `${describeEmptyRows(emptyRows.length, formatter)}: ${joinNames(emptyRows)}.`,
  ].filter(Boolean);
}
