/** Reads the channels and, for an existing campaign `id`, the campaign and what belongs to it. */
export async function loadCampaignForm(repository, { id }) {
  const channels = await repository.listChannels();
  if (!id) return { channels, campaign: null, budgets: [], entryCount: 0 };

  const scope = { targetType: 'campaign', targetId: id };
  const [campaign, budgets, entryCount] = await Promise.all([
    repository.getCampaign(id),
    repository.listBudgetsInScope(scope),
    repository.countEntries({ scope, range: null }),
  ]);
  return { channels, campaign, budgets, entryCount };
}
