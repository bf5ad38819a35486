import { containsDate } from '@/domain/dates';
import { compareBySpend, hasActivity } from '@/domain/metrics';

import { loadChannelScope } from '../channels/loadChannelScope';
import { loadOverview } from '../dashboard/loadOverview';
import { loadSignals } from '../signals/loadSignals';

/**
 * Reads what buildReportHtml takes. params are those of useOverviewParams, with channelId. With a
 * channel, the result holds no record of another channel.
 */
export async function loadReport(repository, params) {
  const { range, comparisonRange, today } = params;
  const { channel, channelId, scope } = await loadChannelScope(repository, params);
  const [overview, channels, campaigns, budgets, signalResult] = await Promise.all([
    loadOverview(repository, { ...params, scope }),
    channel ? [] : repository.listChannelTotals({ range }),
    repository.listCampaignTotals({ scope, range }),
    repository.listBudgetsForRange({ range, today, channelId, excludesLaterBudgets: true }),
    // Signals describe today, so they would mislead in a report on another period.
    containsDate(range, today) ? loadSignals(repository, { today, channelId }) : { signals: [] },
  ]);
  return {
    ...overview,
    range,
    comparisonRange,
    today,
    channel,
    channels: rankBySpend(channels),
    campaigns: rankBySpend(campaigns),
    budgets,
    signals: signalResult.signals,
  };
}

function rankBySpend(records) {
  return records.filter(hasActivity).sort(compareBySpend);
}
