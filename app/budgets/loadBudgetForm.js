/** Reads a channel or campaign, as `target`, and its budgets. */
export async function loadBudgetForm(repository, { targetType, targetId, today }) {
  const [target, budgets] = await Promise.all([
    targetType === 'channel' ? repository.getChannel(targetId) : repository.getCampaign(targetId),
    repository.listTargetBudgets({ targetId, today }),
  ]);
  return { target, budgets };
}
