/** Returns the budgets that saving a budget for each of targetIds over range would delete. */
export async function loadReplacedBudgets(repository, { range, targetIds }) {
  const budgets = await repository.listBudgetsInRange(range);
  return budgets.filter((budget) => targetIds.includes(budget.targetId));
}
