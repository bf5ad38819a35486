import { calculateRatio, compareProducts, isLeadsOnly, sumTotals } from '../metrics';

export const CHANNEL_LABELS = {
  profitEngine: { label: 'Profit engine', icon: 'flash', tone: 'success' },
  costCentre: { label: 'Cost centre', icon: 'wallet', tone: 'warning' },
  noActivity: { label: 'No activity', icon: 'moon', tone: 'neutral' },
};

/**
 * channels is every channel with its totals for one range. Returns { channels, totals,
 * isLeadsOnly }, where each channel gains its shares of totals, which are null for a total of 0.
 * isLeadsOnly is that function's result for totals.
 */
export function calculateChannelMix(channels, conversionEvent) {
  const totals = sumTotals(channels);
  return {
    totals,
    isLeadsOnly: isLeadsOnly(totals, conversionEvent),
    channels: channels.map((channel) => ({
      ...channel,
      spendShare: calculateRatio(channel.spendCents, totals.spendCents),
      revenueShare: calculateRatio(channel.revenueCents, totals.revenueCents),
      conversionShare: calculateRatio(channel.conversions, totals.conversions),
    })),
  };
}

export function isBelowBreakEven({ spendCents, revenueCents }) {
  return revenueCents < spendCents;
}

/** Returns the key of CHANNEL_LABELS for a channel of a mix, or null if it is leads-only. */
export function getChannelLabelId(channel, mix) {
  const { totals } = mix;
  const { spendCents, revenueCents, conversions } = channel;
  if (mix.isLeadsOnly) return spendCents === 0 && conversions === 0 ? 'noActivity' : null;
  if (spendCents === 0) return revenueCents === 0 ? 'noActivity' : 'profitEngine';

  const isRevenueShareGreater =
    compareProducts([revenueCents, totals.spendCents], [spendCents, totals.revenueCents]) > 0;
  return isRevenueShareGreater ? 'profitEngine' : 'costCentre';
}
