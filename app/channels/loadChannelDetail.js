import { compareBySpend } from '@/domain/metrics';

import { loadChannelMix } from './loadChannelMix';
import { loadCampaignCards } from '../campaigns/loadCampaignCards';
import { loadOverview } from '../dashboard/loadOverview';
import { loadSignals } from '../signals/loadSignals';

/** params are those of useOverviewParams, with the channel's id. Returns null for a deleted one. */
export async function loadChannelDetail(repository, { id, ...params }) {
  const { range, today } = params;
  const scope = { targetType: 'channel', targetId: id };
  const [mix, overview, campaigns, budgets, signalData] = await Promise.all([
    loadChannelMix(repository, { range }),
    loadOverview(repository, { ...params, scope }),
    loadCampaignCards(repository, { scope, range, today }),
    repository.listTargetBudgets({ targetId: id, today }),
    loadSignals(repository, { today, channelId: id }),
  ]);
  const channel = mix.channels.find((candidate) => candidate.id === id);
  if (!channel) return null;

  campaigns.sort(compareBySpend);
  return { ...overview, channel, mix, scope, campaigns, budgets, signalData };
}
