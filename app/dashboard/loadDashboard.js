import { loadOverview } from './loadOverview';

/** params are those of useOverviewParams, with channelId, which is null for all channels. */
export async function loadDashboard(repository, { channelId, ...params }) {
  const channels = await repository.listChannels();
  // The filtered channel may have been deleted, in which case the filter no longer applies.
  const channel = channels.find(({ id }) => id === channelId) ?? null;
  const scope = channel && { targetType: 'channel', targetId: channel.id };
  const [overview, budgets] = await Promise.all([
    loadOverview(repository, { ...params, scope }),
    repository.listBudgetsForRange({ ...params, channelId: channel?.id }),
  ]);
  return { ...overview, budgets, channels, channel, channelId: channel?.id ?? null, scope };
}
