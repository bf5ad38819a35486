import { METRICS } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';

import { Stat } from '../Stat';

/** A Stat of one metric of totals, labelled with the metric's name by default. */
export function MetricStat({ metricId, totals, ...statProps }) {
  const { formatValue, formatValueShort } = useFormatter();
  const { label, unit, getValue } = METRICS[metricId];
  return (
    <Stat
      label={label}
      value={formatValueShort(getValue(totals), unit)}
      exactValue={formatValue(getValue(totals), unit)}
      {...statProps}
    />
  );
}
