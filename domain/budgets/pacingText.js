// Sentences about a budget that carries `pacing`, shared by the cards and the report.
import { getPeriodRange } from '../dates';

/** Returns "Day 18 of 31" for a running budget, and its dates otherwise. */
export function describeBudgetProgress(budget, { formatCount, formatRange }) {
  const { phase, elapsedDayCount, dayCount } = budget.pacing;
  if (phase === 'running') return `Day ${formatCount(elapsedDayCount)} of ${formatCount(dayCount)}`;
  return formatRange(getPeriodRange(budget));
}

/** Returns the most useful sentence about what is left of the budget. */
export function describeBudgetOutlook({ amountCents, pacing }, { formatMoneyShort }) {
  const { phase, actualCents, overspendCents, dailyAllowanceCents, dayCount } = pacing;
  if (overspendCents > 0) return `${formatMoneyShort(overspendCents)} over budget`;
  if (phase === 'upcoming') {
    return `${formatMoneyShort(Math.floor(amountCents / dayCount))} a day planned`;
  }
  if (dailyAllowanceCents === null) return `${formatMoneyShort(amountCents - actualCents)} unspent`;
  if (dailyAllowanceCents === 0) return 'Nothing left to spend';
  return `Spend ${formatMoneyShort(dailyAllowanceCents)} a day to finish on budget`;
}

/** Returns the short facts that qualify the forecast, possibly none. */
export function listBudgetCaveats({ pacing }, { formatMoneyShort }) {
  return [
    pacing.scheduledCents > 0 && `${formatMoneyShort(pacing.scheduledCents)} scheduled`,
    pacing.isTodayMissing && 'Today not entered yet',
  ].filter(Boolean);
}
