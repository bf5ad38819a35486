import { getPeriodRange } from '@/domain/dates';

/** Reads a budget, its daily spend and all budgets of its target. Returns null if it is deleted. */
export async function loadBudget(repository, { id, today }) {
  const budget = await repository.getBudget({ id, today });
  if (!budget) return null;

  const { targetType, targetId } = budget;
  const [spendByDate, budgets] = await Promise.all([
    repository.getSpendByDate({ scope: { targetType, targetId }, range: getPeriodRange(budget) }),
    repository.listTargetBudgets({ targetId, today }),
  ]);
  return { budget, spendByDate, budgets };
}
