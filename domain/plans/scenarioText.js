import { METRICS } from '../metrics';

/** Formats 20 as "+20%" and 12.5 as "+12.5%". */
export function formatPctChange(pct, { formatPercent, formatSigned }) {
  const decimalCount = Number.isInteger(pct) ? 0 : 1;
  return formatSigned(pct / 100, (fraction) => formatPercent(fraction, decimalCount));
}

export function describeBaseline(baselineDays) {
  return baselineDays === 1 ? 'Today' : `Last ${baselineDays} days`;
}

/** Returns difference, or 0 when it is null or displays as zero and so takes no colour or arrow. */
export function getVisibleDifference(metricId, difference, { formatValueShort }) {
  const formatMagnitude = (value) => formatValueShort(Math.abs(value), METRICS[metricId].unit);
  return formatMagnitude(difference ?? 0) === formatMagnitude(0) ? 0 : difference;
}
