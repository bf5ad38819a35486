import { getPeriodRange } from './dates';

const MAX_NAMED_BUDGET_COUNT = 3;

/** Returns "$6,000.00 for Mar 1 – Mar 31". */
export function describeBudget(budget, { formatMoney, formatRange }) {
  return `${formatMoney(budget.amountCents)} for ${formatRange(getPeriodRange(budget))}`;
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

/** Returns "a, b and c". Hermes has no Intl.ListFormat. */
export function joinPhrases(phrases, separator = ', ') {
  if (phrases.length === 1) return phrases[0];
  return `${phrases.slice(0, -1).join(separator)} and ${phrases.at(-1)}`;
}
