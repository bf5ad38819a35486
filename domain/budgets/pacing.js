import { addDays, countDays, getPeriodRange } from '../dates';
import { compareProducts } from '../metrics';

/** Statuses in the order of the dashboard's pacing strip. */
export const PACING_STATUSES = {
  over: { label: 'Over', tone: 'danger', icon: 'arrow-up' },
  under: { label: 'Under', tone: 'warning', icon: 'arrow-down' },
  onTrack: { label: 'On Track', tone: 'success', icon: 'checkmark' },
  notStarted: { label: 'Not started', tone: 'neutral', icon: 'time-outline' },
};

/** Returns 'upcoming', 'running' or 'ended'. */
export function getBudgetPhase({ periodStart, periodEnd }, today) {
  if (today < periodStart) return 'upcoming';
  return today > periodEnd ? 'ended' : 'running';
}

/**
 * spend is { actualCents, scheduledCents, hasSpendToday }: actualCents is dated through today and
 * scheduledCents after it. projectedCents and dailyAllowanceCents are null where undefined.
 */
export function calculatePacing(budget, spend, today) {
  const { amountCents, periodStart } = budget;
  const { actualCents, scheduledCents } = spend;
  const phase = getBudgetPhase(budget, today);
  const dayCount = countDays(getPeriodRange(budget));
  const elapsedDayCount = Math.min(
    Math.max(countDays({ startDate: periodStart, endDate: today }), 0),
    dayCount,
  );
  return {
    phase,
    status: getPacingStatus({ amountCents, actualCents, dayCount, elapsedDayCount }),
    dayCount,
    elapsedDayCount,
    actualCents,
    scheduledCents,
    expectedCents: (amountCents * elapsedDayCount) / dayCount,
    utilisation: actualCents / amountCents,
    overspendCents: Math.max(actualCents - amountCents, 0),
    ...(phase === 'running' ? calculateForecast(budget, spend, today) : NO_FORECAST),
  };
}

const NO_FORECAST = {
  forecastCutoffDate: null,
  isTodayMissing: false,
  projectedCents: null,
  dailyAllowanceCents: null,
};

function getPacingStatus({ amountCents, actualCents, dayCount, elapsedDayCount }) {
  if (elapsedDayCount === 0) return 'notStarted';
  const compareWithExpected = (percent) =>
    compareProducts([actualCents, dayCount, 100], [amountCents, elapsedDayCount, percent]);
  if (compareWithExpected(110) > 0) return 'over';
  return compareWithExpected(90) < 0 ? 'under' : 'onTrack';
}

function calculateForecast(budget, { actualCents, scheduledCents, hasSpendToday }, today) {
  const forecastCutoffDate = hasSpendToday ? today : addDays(today, -1);
  const dayCount = countDays(getPeriodRange(budget));
  const pastDayCount = countDays({ startDate: budget.periodStart, endDate: forecastCutoffDate });
  const remainingDayCount = dayCount - pastDayCount;
  const remainingCents = Math.max(budget.amountCents - actualCents - scheduledCents, 0);
  return {
    forecastCutoffDate,
    isTodayMissing: !hasSpendToday,
    projectedCents: pastDayCount === 0 ? null : (actualCents * dayCount) / pastDayCount,
    dailyAllowanceCents:
      remainingDayCount === 0 ? null : Math.floor(remainingCents / remainingDayCount),
  };
}

/** Orders budgets that carry `pacing` by status, then by amount, largest first. */
export function compareByPacingStatus(first, second) {
  const statuses = Object.keys(PACING_STATUSES);
  return (
    statuses.indexOf(first.pacing.status) - statuses.indexOf(second.pacing.status) ||
    second.amountCents - first.amountCents
  );
}
