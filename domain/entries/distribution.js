import { sumBy } from '../arrays';
import { listDates } from '../dates';

/**
 * Splits the integer total in proportion to weights, which are positive integers. The shares sum to
 * total, because the units that rounding down leaves over go to the first shares.
 */
function allocateByWeight(total, weights) {
  const weightSum = BigInt(sumBy(weights, Number));
  // total × weight can exceed Number.MAX_SAFE_INTEGER.
  const shares = weights.map((weight) => Number((BigInt(total) * BigInt(weight)) / weightSum));
  const remainder = total - sumBy(shares, Number);
  return shares.map((share, index) => (index < remainder ? share + 1 : share));
}

/** Returns { date, share } for each date of range whose share of total is above 0. */
function allocateByDate(total, range) {
  const dates = listDates(range);
  const shares = allocateByWeight(total, Array(dates.length).fill(1));
  return dates
    .map((date, index) => ({ date, share: shares[index] }))
    .filter(({ share }) => share > 0);
}

/** Returns [{ date, amountCents }] that sum to amountCents, without the dates that would get 0. */
export function distributeAmount({ amountCents, range }) {
  return allocateByDate(amountCents, range).map(({ date, share }) => ({
    date,
    amountCents: share,
  }));
}

/**
 * Returns [{ date, quantity, revenueCents }] that sum to quantity and revenueCents, without the
 * dates that would get a quantity of 0. Revenue follows each date's quantity, and null stays null.
 */
export function distributeQuantity({ quantity, revenueCents, range }) {
  const days = allocateByDate(quantity, range);
  const quantities = days.map(({ share }) => share);
  const revenueShares = revenueCents === null ? null : allocateByWeight(revenueCents, quantities);
  return days.map(({ date, share }, index) => ({
    date,
    quantity: share,
    revenueCents: revenueShares && revenueShares[index],
  }));
}
