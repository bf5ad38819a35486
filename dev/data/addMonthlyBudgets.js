import { countDays, getMonthRange } from '@/domain/dates';

import { getTarget } from './createDatasetBuilder';

const ROUNDING_CENTS = 5000;

/** Actual ÷ expected spend for each status, with room for the rounding of the amount. */
const PACE_RATIOS = { over: 1.24, onTrack: 1, under: 0.76 };

/** Returns a Map from each YYYY-MM to the cents that target spent through today. */
function groupSpendByMonth({ records, today }, target) {
  const campaignIds = new Set(
    records.campaigns
      .filter(({ id, channelId }) => id === target.id || channelId === target.id)
      .map(({ id }) => id),
  );
  const spendByMonth = new Map();
  for (const { campaignId, date, amountCents } of records.spendEntries) {
    if (!campaignIds.has(campaignId) || date > today) continue;
    const month = date.slice(0, 7);
    spendByMonth.set(month, (spendByMonth.get(month) ?? 0) + amountCents);
  }
  return spendByMonth;
}

/**
 * Adds a budget for each month in which target, a channel or campaign, has spend, and returns the
 * latest. Amounts derive from that spend, so that this month has `status` on any date.
 */
export function addMonthlyBudgets(builder, target, status) {
  const { today, random } = builder;
  const months = [...groupSpendByMonth(builder, target)].sort();
  const budgets = months.map(([month, spendCents]) => {
    const { startDate, endDate } = getMonthRange(`${month}-01`);
    const isRunning = endDate >= today;
    const elapsedFraction = isRunning
      ? countDays({ startDate, endDate: today }) / countDays({ startDate, endDate })
      : 1;
    const paceRatio = isRunning ? PACE_RATIOS[status] : random.addNoise(1, 0.15);
    const exactCents = spendCents / elapsedFraction / paceRatio;
    return builder.addBudget({
      ...getTarget(target),
      amountCents: Math.max(Math.round(exactCents / ROUNDING_CENTS), 1) * ROUNDING_CENTS,
      periodStart: startDate,
      periodEnd: endDate,
    });
  });
  return budgets.at(-1);
}
