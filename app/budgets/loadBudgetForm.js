import { loadTarget } from './loadTarget';

/** Reads a channel or campaign, as `target`, and its budgets. */
export async function loadBudgetForm(repository, { targetType, targetId, today }) {
  const [target, budgets] = await Promise.all([
    loadTarget(repository, { targetType, targetId }),
    repository.listTargetBudgets({ targetId, today }),
  ]);
  return { target, budgets };
}
