import { METRICS } from '../metrics';

/**
 * Returns the totals that baseline projects to, unrounded, or null when it has no conversions.
 * New spend is assumed to convert at the baseline's CPA, and each conversion to earn the same.
 */
export function projectTotals(baseline, { budgetChangePct, ctrChangePct }) {
  if (baseline.conversions === 0) return null;
  // Dividing last keeps whole percentages exact: 50 * 1.2 * 1.1 is not 66 in floating point.
  const scaleResult = (value) => (value * (100 + budgetChangePct) * (100 + ctrChangePct)) / 10_000;
  return {
    spendCents: (baseline.spendCents * (100 + budgetChangePct)) / 100,
    conversions: scaleResult(baseline.conversions),
    revenueCents: scaleResult(baseline.revenueCents),
  };
}

/** Returns the ids of the metrics that describe totals: without revenue, no revenue or ROAS. */
export function listRelevantMetricIds({ revenueCents }) {
  return revenueCents > 0
    ? ['spend', 'conversions', 'revenue', 'roas', 'cpa']
    : ['spend', 'conversions', 'cpa'];
}

export function getHeadlineMetricId({ revenueCents }) {
  return revenueCents > 0 ? 'revenue' : 'conversions';
}

export function getEfficiencyMetricId({ revenueCents }) {
  return revenueCents > 0 ? 'roas' : 'cpa';
}

/** Returns { baselineValue, projectedValue, difference }. Each is null where it is undefined. */
export function compareMetric(metricId, baseline, projection) {
  const baselineValue = METRICS[metricId].getValue(baseline);
  const projectedValue = METRICS[metricId].getValue(projection);
  const isComparable = baselineValue !== null && projectedValue !== null;
  return {
    baselineValue,
    projectedValue,
    difference: isComparable ? projectedValue - baselineValue : null,
  };
}
