import { calculateChange, calculateCpaCents, calculateRoas } from '../metrics';
import { CPA_WINDOW_DAY_COUNT, SHARE_WINDOW_DAY_COUNT } from './rules';

const HIGH_SEVERITY = { severityLabel: 'High priority', tone: 'danger' };
const MEDIUM_SEVERITY = { severityLabel: 'Medium priority', tone: 'warning' };
const OPPORTUNITY = { severityLabel: 'Opportunity', tone: 'success' };

const SHARE_WINDOW_LABEL = `Last ${SHARE_WINDOW_DAY_COUNT} days`;

const DESCRIBERS = {
  pacing: describePacing,
  waste: describeWaste,
  cpaRise: describeCpaRise,
  scale: describeScale,
};

/** Returns { title, sentence, evidence, periodLabel, severityLabel, icon, tone }. */
export function describeSignal(signal, formatter) {
  return DESCRIBERS[signal.ruleId](signal, formatter);
}

function describePacing({ targetName, figures }, { formatMoneyShort }) {
  const { amountCents, pacing } = figures;
  const { actualCents, expectedCents, overspendCents, projectedCents } = pacing;
  const budgetText = `its ${formatMoneyShort(amountCents)} budget`;
  return {
    ...HIGH_SEVERITY,
    icon: 'speedometer',
    periodLabel: `Day ${pacing.elapsedDayCount} of ${pacing.dayCount}`,
    title: `${targetName} is spending too fast`,
    sentence:
      overspendCents > 0
        ? `It is already ${formatMoneyShort(overspendCents)} over ${budgetText}.`
        : `At this pace it ends ${formatMoneyShort(projectedCents - amountCents)} over ${budgetText}.`,
    evidence: `${formatMoneyShort(actualCents)} spent, against ${formatMoneyShort(expectedCents)} expected`,
  };
}

function describeWaste({ targetName, figures }, { formatMoneyShort, formatPercent, formatRatio }) {
  const { channel } = figures;
  const lossText = formatMoneyShort(channel.spendCents - channel.revenueCents);
  return {
    ...HIGH_SEVERITY,
    icon: 'flame',
    periodLabel: SHARE_WINDOW_LABEL,
    title: `${targetName} is losing money`,
    sentence: `It earned ${lossText} less than it cost, on a large share of spend — consider a cut.`,
    evidence: `ROAS ${formatRatio(calculateRoas(channel))} on ${formatPercent(channel.spendShare)} of spend`,
  };
}

function describeCpaRise(signal, { formatMoney, formatPercent }) {
  const { targetType, targetName, channelName, figures } = signal;
  const channelSuffix = targetType === 'campaign' ? ` (${channelName})` : '';
  const recentCents = calculateCpaCents(figures.recentTotals);
  const previousCents = calculateCpaCents(figures.previousTotals);
  const changeText = formatPercent(calculateChange(recentCents, previousCents));
  return {
    ...MEDIUM_SEVERITY,
    icon: 'pricetag',
    periodLabel: `Last ${CPA_WINDOW_DAY_COUNT} days`,
    title: `CPA is rising on ${targetName}${channelSuffix}`,
    sentence: `Each conversion costs more than in the ${CPA_WINDOW_DAY_COUNT} days before — review its ads and targeting.`,
    evidence: `CPA rose ${changeText}, from ${formatMoney(previousCents)} to ${formatMoney(recentCents)}`,
  };
}

function describeScale({ targetName, figures }, { formatPercent, formatRatio }) {
  const { channel, totals } = figures;
  const roasText = `ROAS ${formatRatio(calculateRoas(channel))} against ${formatRatio(calculateRoas(totals))} overall`;
  const shareText = `${formatPercent(channel.revenueShare)} of revenue from ${formatPercent(channel.spendShare)} of spend`;
  return {
    ...OPPORTUNITY,
    icon: 'trending-up',
    periodLabel: SHARE_WINDOW_LABEL,
    title: `Room to scale ${targetName}`,
    sentence: `${targetName} ROAS is above average but it gets a small share of spend — consider scaling.`,
    evidence: `${roasText}, with ${shareText}`,
  };
}
