import { getCampaignState } from '@/domain/campaigns/campaigns';

/** Reads the campaigns in scope as CampaignCard takes them, ordered by name. */
export async function loadCampaignCards(repository, { scope, range, today }) {
  const channelId = scope?.targetType === 'channel' ? scope.targetId : null;
  const [campaigns, budgets] = await Promise.all([
    repository.listCampaignTotals({ scope, range }),
    repository.listRunningBudgets({ today, channelId }),
  ]);
  const statusByTargetId = new Map(
    budgets.map(({ targetId, pacing }) => [targetId, pacing.status]),
  );
  return campaigns.map((campaign) => ({
    ...campaign,
    state: getCampaignState(campaign, today),
    pacingStatus: statusByTargetId.get(campaign.id),
  }));
}
