const NO_DEPENDENTS = { campaigns: [], ownBudgets: [], allBudgets: [], entryCount: 0 };

/**
 * Reads the other channels and, for an existing channel `id`, the channel and what belongs to it.
 * allBudgets includes the budgets of its campaigns.
 */
export async function loadChannelForm(repository, { id }) {
  const channels = await repository.listChannels();
  const channel = channels.find((candidate) => candidate.id === id) ?? null;
  const otherChannels = channels.filter((candidate) => candidate !== channel);
  if (!channel) return { channel, otherChannels, dependents: NO_DEPENDENTS };

  const scope = { targetType: 'channel', targetId: id };
  const [campaigns, allBudgets, entryCount] = await Promise.all([
    repository.listCampaigns({ scope }),
    repository.listBudgetsInScope(scope),
    repository.countEntries({ scope, range: null }),
  ]);
  const ownBudgets = allBudgets.filter(({ targetId }) => targetId === id);
  return { channel, otherChannels, dependents: { campaigns, ownBudgets, allBudgets, entryCount } };
}
