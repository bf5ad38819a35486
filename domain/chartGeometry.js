// Pure geometry, shared by the on-screen charts and the PDF report. y grows downwards.
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { countDays } from './dates';

const AXIS_INTERVAL_COUNT = 3;
const ROUND_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_STEP_CENTS = 100;
const SMALLER_SERIES_HEADROOM = 1.6;

/**
 * Returns round ticks from 0 to at least maxCents. d3's tick count varies with the data, and two
 * axes can share gridlines only when their counts are equal.
 */
export function getAxisTicks(maxCents) {
  const minStep = Math.max(maxCents / AXIS_INTERVAL_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ROUND_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) * magnitude;
  return Array.from({ length: AXIS_INTERVAL_COUNT + 1 }, (_, index) => index * step);
}

/** Returns up to maxCount evenly spaced indexes into a list of itemCount items. */
export function getLabelIndexes(itemCount, maxCount) {
  if (itemCount === 1) return [0];
  const stride = Math.ceil((itemCount - 1) / (Math.max(maxCount, 2) - 1));
  const labelCount = Math.floor((itemCount - 1) / stride) + 1;
  const firstIndex = Math.floor((itemCount - 1 - (labelCount - 1) * stride) / 2);
  return Array.from({ length: labelCount }, (_, index) => firstIndex + index * stride);
}

/** Returns { spendTicks, revenueTicks } for buckets. An all-zero axis copies the other. */
export function getTrendTicks(buckets) {
  const maxSpendCents = Math.max(...buckets.map((bucket) => bucket.spendCents));
  const maxRevenueCents = Math.max(...buckets.map((bucket) => bucket.revenueCents));
  const maxCents = Math.max(maxSpendCents, maxRevenueCents);
  // Headroom draws the smaller series below the larger, so a profit does not look like a loss.
  const getTicks = (cents) =>
    getAxisTicks(cents === 0 ? maxCents : Math.min(cents * SMALLER_SERIES_HEADROOM, maxCents));
  return { spendTicks: getTicks(maxSpendCents), revenueTicks: getTicks(maxRevenueCents) };
}

/**
 * Lays buckets out in plot, which is { left, right, top, bottom }. Each series has `points`, a
 * `solidPath`, a `dashedPath` for the segments that touch a partial bucket, and an `areaPath`.
 */
export function createTrendGeometry(buckets, plot) {
  const { spendTicks, revenueTicks } = getTrendTicks(buckets);
  // With one bucket the domain is a single value, which d3 maps to the middle of the range.
  const getX = scaleLinear([0, buckets.length - 1], [plot.left, plot.right]);
  const getSpendY = scaleLinear([0, spendTicks.at(-1)], [plot.bottom, plot.top]);
  const getRevenueY = scaleLinear([0, revenueTicks.at(-1)], [plot.bottom, plot.top]);

  function createSeries(getY) {
    const points = buckets.map((bucket, index) => [getX(index), getY(bucket)]);
    return { points, ...createPaths(points, buckets, plot.bottom) };
  }

  return {
    gridlines: spendTicks.map((spendCents, index) => ({
      y: getSpendY(spendCents),
      spendCents,
      revenueCents: revenueTicks[index],
    })),
    spend: createSeries((bucket) => getSpendY(bucket.spendCents)),
    revenue: createSeries((bucket) => getRevenueY(bucket.revenueCents)),
    findBucketIndex: (x) => Math.min(Math.max(Math.round(getX.invert(x)), 0), buckets.length - 1),
  };
}

function createPaths(points, buckets, baselineY) {
  // A monotone curve never overshoots its points, and has one C or L command per segment.
  const segments =
    line()
      .curve(curveMonotoneX)
      .digits(1)(points)
      .match(/[CL][^CL]+/g) ?? [];
  const isDashed = (index) => buckets[index].isPartial || buckets[index + 1].isPartial;

  function joinSegments(isIncluded) {
    return segments
      .map((segment, index) => {
        if (!isIncluded(index)) return '';
        return index > 0 && isIncluded(index - 1) ? segment : `M${points[index]}${segment}`;
      })
      .join('');
  }

  return {
    solidPath: joinSegments((index) => !isDashed(index)),
    dashedPath: joinSegments(isDashed),
    areaPath: area().curve(curveMonotoneX).y0(baselineY).digits(1)(points),
  };
}

/** Returns the x-axis label of buckets[index]: its month and year when buckets span over a year. */
export function formatBucketTick({ formatDateAs }, buckets, index, granularity) {
  const isMultiYear = countDays({ startDate: buckets[0].key, endDate: buckets.at(-1).key }) > 366;
  const singleYearStyle = granularity === 'month' ? 'month' : 'monthDay';
  return formatDateAs(buckets[index].startDate, isMultiYear ? 'monthYear' : singleYearStyle);
}
