import { compareBySpend } from '../metrics';
import { isChannel } from './planTargets';

export const DEFAULT_BASELINE_DAYS = 30;
export const LONGEST_BASELINE_DAYS = 90;
const BASELINE_DAY_COUNTS = [7, 14, DEFAULT_BASELINE_DAYS, 60, LONGEST_BASELINE_DAYS];

const PCT_STEP = 5;
const LARGE_BUDGET_CHANGE_PCT = 50;

/** Returns the offered windows in order, with savedDayCount, which a backup may set to any value. */
export function listBaselineDayCounts(savedDayCount = DEFAULT_BASELINE_DAYS) {
  return [...new Set([...BASELINE_DAY_COUNTS, savedDayCount])].sort(
    (first, second) => first - second,
  );
}

/** Returns the channel with the most spend, preferring one with conversions, or null. */
export function findDefaultTarget(targets) {
  const channels = targets.filter(isChannel).sort(compareBySpend);
  return channels.find((channel) => channel.conversions > 0) ?? channels[0] ?? null;
}

/** Returns the next multiple of PCT_STEP within limits. direction is 1 or -1. */
export function stepPct(pct, direction, { min, max }) {
  const stepIndex = direction > 0 ? Math.floor(pct / PCT_STEP) + 1 : Math.ceil(pct / PCT_STEP) - 1;
  return Math.min(Math.max(stepIndex * PCT_STEP, min), max);
}

/** Returns the position of pct within limits as a fraction from 0 to 1. */
export function convertPctToFraction(pct, { min, max }) {
  return (pct - min) / (max - min);
}

/** The inverse of convertPctToFraction, rounded to a multiple of PCT_STEP. */
export function convertFractionToPct(fraction, { min, max }) {
  return min + Math.round((fraction * (max - min)) / PCT_STEP) * PCT_STEP;
}

export function isLargeIncrease(budgetChangePct) {
  return budgetChangePct > LARGE_BUDGET_CHANGE_PCT;
}
