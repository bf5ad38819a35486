// A signal is { key, ruleId, targetType, targetId, targetName, channelId, channelName, spendCents,
// figures }. spendCents is the spend in the rule's window, and figures is the rule's evidence.
import { SIGNAL_RULE_IDS } from '@/constants/options';

import { compareBySpend, sumTotals, ZERO_TOTALS } from '../metrics';
import { canCompareCpa, meetsCpaRiseRule, meetsScaleRule, meetsWasteRule } from './rules';

/**
 * Returns { signals, hasEnoughData }, with signals in priority order. The input covers all channels:
 *   mix                                 calculateChannelMix for shareRange
 *   recentCampaigns, previousCampaigns  campaign totals for recentRange and previousRange
 *   budgets                             the running budgets, with pacing
 * channelId restricts the result to one channel and its campaigns.
 */
export function evaluateSignals(input, channelId = null) {
  const { mix, budgets } = input;
  const isInScope = (id) => channelId === null || id === channelId;
  const channels = mix.channels.filter((channel) => isInScope(channel.id));
  const scopedBudgets = budgets.filter((budget) => isInScope(budget.channelId));
  const cpaTrends = channels.map((channel) => getCpaTrend(channel, input));

  const signals = [
    ...findPacingSignals(scopedBudgets),
    ...channels.flatMap((channel) => findShareSignals(channel, mix)),
    ...cpaTrends.flatMap(findCpaRiseSignals),
  ].sort(compareByPriority);
  const hasEnoughData =
    signals.length > 0 ||
    channels.some((channel) => channel.spendCents > 0 && channel.revenueCents > 0) ||
    cpaTrends.some(canCompareCpa) ||
    scopedBudgets.some((budget) => budget.pacing.actualCents > 0);
  return { signals, hasEnoughData };
}

function createSignal(ruleId, target, spendCents, figures) {
  return { key: `${ruleId} ${target.targetId}`, ruleId, ...target, spendCents, figures };
}

function getChannelTarget({ id, name }) {
  return {
    targetType: 'channel',
    targetId: id,
    targetName: name,
    channelId: id,
    channelName: name,
  };
}

function getCampaignTarget({ id, name, channelId, channelName }) {
  return { targetType: 'campaign', targetId: id, targetName: name, channelId, channelName };
}

function findPacingSignals(budgets) {
  return budgets
    .filter((budget) => budget.pacing.status === 'over')
    .map(({ targetType, targetId, targetName, channelId, channelName, amountCents, pacing }) => {
      const target = { targetType, targetId, targetName, channelId, channelName };
      return createSignal('pacing', target, pacing.actualCents, { amountCents, pacing });
    });
}

function findShareSignals(channel, { totals, isLeadsOnly }) {
  const createShareSignal = (ruleId) =>
    createSignal(ruleId, getChannelTarget(channel), channel.spendCents, { channel, totals });
  if (!isLeadsOnly && meetsWasteRule(channel, totals)) return [createShareSignal('waste')];
  return meetsScaleRule(channel, totals) ? [createShareSignal('scale')] : [];
}

/** Returns a channel's totals in both CPA windows, with the same for each of its campaigns. */
function getCpaTrend(channel, { recentCampaigns, previousCampaigns }) {
  const isInChannel = (campaign) => campaign.channelId === channel.id;
  const recentList = recentCampaigns.filter(isInChannel);
  const previousList = previousCampaigns.filter(isInChannel);
  const previousById = new Map(previousList.map((campaign) => [campaign.id, campaign]));
  return {
    target: getChannelTarget(channel),
    recentTotals: sumTotals(recentList),
    previousTotals: sumTotals(previousList),
    campaignTrends: recentList.map((campaign) => ({
      target: getCampaignTarget(campaign),
      recentTotals: campaign,
      previousTotals: previousById.get(campaign.id) ?? ZERO_TOTALS,
    })),
  };
}

/** A channel's signal replaces those of its campaigns, which would repeat it. */
function findCpaRiseSignals(channelTrend) {
  const risingTrends = meetsCpaRiseRule(channelTrend)
    ? [channelTrend]
    : channelTrend.campaignTrends.filter(meetsCpaRiseRule);
  return risingTrends.map(({ target, recentTotals, previousTotals }) =>
    createSignal('cpaRise', target, recentTotals.spendCents, { recentTotals, previousTotals }),
  );
}

function compareByPriority(first, second) {
  return (
    SIGNAL_RULE_IDS.indexOf(first.ruleId) - SIGNAL_RULE_IDS.indexOf(second.ruleId) ||
    compareBySpend(first, second)
  );
}
