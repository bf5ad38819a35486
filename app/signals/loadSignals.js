import { applyDismissals } from '@/domain/signals/dismissals';
import { evaluateSignals } from '@/domain/signals/evaluateSignals';
import { getSignalRanges } from '@/domain/signals/rules';

import { loadChannelMix } from '../channels/loadChannelMix';

/**
 * Returns { signals, dismissedSignals, hasEnoughData }. channelId restricts them to one channel and
 * its campaigns, whose shares are still measured against all channels.
 */
export async function loadSignals(repository, { today, channelId = null }) {
  const { shareRange, recentRange, previousRange } = getSignalRanges(today);
  const scope = channelId && { targetType: 'channel', targetId: channelId };
  const [mix, recentCampaigns, previousCampaigns, budgets, dismissals] = await Promise.all([
    loadChannelMix(repository, { range: shareRange }),
    repository.listCampaignTotals({ scope, range: recentRange }),
    repository.listCampaignTotals({ scope, range: previousRange }),
    repository.listRunningBudgets({ today, channelId }),
    repository.listSignalDismissals({ today }),
  ]);
  const input = { mix, recentCampaigns, previousCampaigns, budgets };
  const { signals, hasEnoughData } = evaluateSignals(input, channelId);
  return { ...applyDismissals(signals, dismissals), hasEnoughData };
}
