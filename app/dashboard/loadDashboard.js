import { loadOverview } from './loadOverview';
import { loadChannelScope } from '../channels/loadChannelScope';

/** params are those of useOverviewParams, with channelId, which is null for all channels. */
export async function loadDashboard(repository, params) {
  const filter = await loadChannelScope(repository, params);
  const [overview, budgets, channels] = await Promise.all([
    loadOverview(repository, { ...params, scope: filter.scope }),
    repository.listBudgetsForRange({ ...params, channelId: filter.channelId }),
    repository.listChannels(),
  ]);
  return { ...overview, ...filter, budgets, channels };
}
