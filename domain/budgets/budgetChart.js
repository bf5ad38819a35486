// A series point is [dayOffset, cents]: the cumulative spend after dayOffset days of the period.
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { getAxisTicks } from '../chartGeometry';
import { addDays, compareDates, countDays, getPeriodRange } from '../dates';

/**
 * Returns the planned, actual and projected points of a budget with pacing, and the y-axis ticks
 * that hold them. A series that does not apply is empty. spendByDate covers the budget's period.
 */
export function createBudgetSeries(budget, spendByDate) {
  const { dayCount, actualCents, projectedCents } = budget.pacing;
  const actual = listActualPoints(budget, spendByDate);
  const hasProjection = projectedCents !== null && actual.at(-1)[0] < dayCount;
  return {
    planned: [
      [0, 0],
      [dayCount, budget.amountCents],
    ],
    actual,
    projected: hasProjection ? [actual.at(-1), [dayCount, projectedCents]] : [],
    ticks: getAxisTicks(Math.max(budget.amountCents, actualCents, projectedCents ?? 0)),
  };
}

// Only dates with spend add points, so the cost does not grow with the length of the period.
function listActualPoints({ periodStart, periodEnd, pacing }, spendByDate) {
  if (pacing.phase === 'upcoming') return [];
  const lastDate = pacing.forecastCutoffDate ?? periodEnd;
  const getDayOffset = (endDate) => countDays({ startDate: periodStart, endDate });
  const dates = [...spendByDate.keys()].filter((date) => date <= lastDate).sort(compareDates);
  const points = [[0, 0]];

  function extendTo(dayOffset) {
    const [lastOffset, cents] = points.at(-1);
    if (lastOffset < dayOffset) points.push([dayOffset, cents]);
  }

  for (const date of dates) {
    const dayOffset = getDayOffset(date);
    extendTo(dayOffset - 1);
    points.push([dayOffset, points.at(-1)[1] + spendByDate.get(date)]);
  }
  extendTo(getDayOffset(lastDate));
  return points;
}

/** Lays the result of createBudgetSeries out in plot, which is { left, right, top, bottom }. */
export function createBudgetGeometry({ planned, actual, projected, ticks }, plot) {
  const getX = scaleLinear([0, planned.at(-1)[0]], [plot.left, plot.right]);
  const getY = scaleLinear([0, ticks.at(-1)], [plot.bottom, plot.top]);
  const scalePoints = (points) =>
    points.map(([dayOffset, cents]) => [getX(dayOffset), getY(cents)]);
  const createPath = line().digits(1);
  const actualPoints = scalePoints(actual);

  return {
    gridlines: ticks.map((cents) => ({ y: getY(cents), cents })),
    paths: {
      planned: createPath(scalePoints(planned)),
      actual: createPath(actualPoints),
      projected: createPath(scalePoints(projected)),
    },
    actualAreaPath: area().y0(plot.bottom).digits(1)(actualPoints),
    lastActualPoint: actualPoints.at(-1) ?? null,
  };
}

/** Returns the x-axis labels as { text, fraction, anchor }: the first, middle and last days. */
export function listBudgetAxisLabels(budget, { formatDateAs }) {
  const { periodStart, periodEnd } = budget;
  const dayCount = countDays(getPeriodRange(budget));
  const formatTick = (date) => formatDateAs(date, dayCount > 366 ? 'monthYear' : 'monthDay');
  const middleIndex = Math.floor(dayCount / 2);
  const first = { text: formatTick(periodStart), fraction: 0, anchor: 'start' };
  const last = { text: formatTick(periodEnd), fraction: 1, anchor: 'end' };
  const middle = {
    text: formatTick(addDays(periodStart, middleIndex)),
    fraction: (middleIndex + 0.5) / dayCount,
    anchor: 'middle',
  };
  if (dayCount === 1) return [middle];
  return dayCount < 7 ? [first, last] : [first, middle, last];
}
