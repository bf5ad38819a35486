import { MetricStat } from '@/components/figures/MetricStat';
import { Row } from '@/components/Stack';
import { getEfficiencyMetricId } from '@/domain/plans/projection';

/** Conversions, revenue and ROAS, or conversions and CPA where totals has no revenue. */
export function ResultStats({ totals }) {
  return (
    <Row align="flex-end">
      <MetricStat metricId="conversions" totals={totals} variant="figure" flex={5} />
      {totals.revenueCents > 0 && (
        <MetricStat metricId="revenue" totals={totals} variant="figure" flex={5} />
      )}
      <MetricStat
        metricId={getEfficiencyMetricId(totals)}
        totals={totals}
        variant="figure"
        flex={3}
        align="right"
      />
    </Row>
  );
}
