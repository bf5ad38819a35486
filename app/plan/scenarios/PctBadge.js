import { Badge } from '@/components/Badge';
import { formatPctChange } from '@/domain/plans/scenarioText';
import { useFormatter } from '@/hooks/useEnvironment';

const TONES_BY_SIGN = { '-1': 'warning', 0: 'neutral', 1: 'success' };

/** A signed percentage, after an optional label. */
export function PctBadge({ label, pct }) {
  const pctText = formatPctChange(pct, useFormatter());
  return (
    <Badge label={label ? `${label} ${pctText}` : pctText} tone={TONES_BY_SIGN[Math.sign(pct)]} />
  );
}
