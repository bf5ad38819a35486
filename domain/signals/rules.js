// The thresholds of the signal rules. Ratios are cross-multiplied, so each boundary is exact.
import { isBelowBreakEven } from '../channels/channelShares';
import { getTrailingRange, shiftRangeByDays } from '../dates';
import { compareProducts } from '../metrics';

export const SHARE_WINDOW_DAY_COUNT = 30;
export const CPA_WINDOW_DAY_COUNT = 14;

const SCALE_MIN_ROAS_PCT = 125;
const SCALE_MIN_SHARE_GAP_PCT = 10n;
const WASTE_MIN_SPEND_SHARE_PCT = 20;
const CPA_RISE_MIN_PCT = 120;
const CPA_MIN_CONVERSIONS = 5;

export function getSignalRanges(today) {
  const recentRange = getTrailingRange(today, CPA_WINDOW_DAY_COUNT);
  return {
    shareRange: getTrailingRange(today, SHARE_WINDOW_DAY_COUNT),
    recentRange,
    previousRange: shiftRangeByDays(recentRange, -CPA_WINDOW_DAY_COUNT),
  };
}

/** totals is the sum over all channels. A channel that makes a loss never qualifies. */
export function meetsScaleRule(channel, totals) {
  const { spendCents, revenueCents } = channel;
  if (spendCents === 0 || isBelowBreakEven(channel)) return false;

  const hasHighRoas =
    compareProducts(
      [revenueCents, totals.spendCents, 100],
      [totals.revenueCents, spendCents, SCALE_MIN_ROAS_PCT],
    ) >= 0;
  // The spend share plus the gap, as a numerator over 100 × totals.spendCents.
  const minShareNumerator =
    100n * BigInt(spendCents) + SCALE_MIN_SHARE_GAP_PCT * BigInt(totals.spendCents);
  const hasShareGap =
    compareProducts(
      [revenueCents, totals.spendCents, 100],
      [minShareNumerator, totals.revenueCents],
    ) >= 0;
  return hasHighRoas && hasShareGap;
}

/** totals is the sum over all channels. */
export function meetsWasteRule(channel, totals) {
  return (
    isBelowBreakEven(channel) &&
    compareProducts([channel.spendCents, 100], [totals.spendCents, WASTE_MIN_SPEND_SHARE_PCT]) >= 0
  );
}

/** Without spend in previousTotals there is no CPA to rise from. */
export function canCompareCpa({ recentTotals, previousTotals }) {
  return (
    previousTotals.spendCents > 0 &&
    Math.min(recentTotals.conversions, previousTotals.conversions) >= CPA_MIN_CONVERSIONS
  );
}

export function meetsCpaRiseRule({ recentTotals, previousTotals }) {
  return (
    canCompareCpa({ recentTotals, previousTotals }) &&
    compareProducts(
      [recentTotals.spendCents, previousTotals.conversions, 100],
      [previousTotals.spendCents, recentTotals.conversions, CPA_RISE_MIN_PCT],
    ) >= 0
  );
}
