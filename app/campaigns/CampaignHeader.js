import { useState } from 'react';

import { HeaderPill } from '@/components/HeaderPill';
import { RangeSheet } from '@/components/range/RangeSheet';
import { Column, Row } from '@/components/Stack';
import { Stat } from '@/components/Stat';
import { calculateCtr, METRICS } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';

/** A campaign's KPIs, and the switch between the shared date range and all time. */
export function CampaignHeader({ totals, quantities, isAllTime, onAllTimeChange }) {
  const { formatPercent } = useFormatter();
  return (
    <Column gap="md">
      <RangeSwitch isAllTime={isAllTime} onChange={onAllTimeChange} />
      <Row align="flex-end">
        <MetricStat metricId="spend" totals={totals} />
        <MetricStat metricId="revenue" totals={totals} />
        <MetricStat metricId="roas" totals={totals} />
      </Row>
      <Row align="flex-end">
        <MetricStat metricId="conversions" totals={totals} />
        <MetricStat metricId="cpa" totals={totals} />
        <Stat
          label="CTR"
          value={formatPercent(quantities.clicks > 0 ? calculateCtr(quantities) : null, 2)}
          variant="figure"
          isOnHeader
        />
      </Row>
    </Column>
  );
}

function MetricStat({ metricId, totals }) {
  const { formatValue, formatValueShort } = useFormatter();
  const { label, unit, getValue } = METRICS[metricId];
  const value = getValue(totals);
  return (
    <Stat
      label={label}
      value={formatValueShort(value, unit)}
      exactValue={formatValue(value, unit)}
      variant="figure"
      testID={`campaign-${metricId}`}
      isOnHeader
    />
  );
}

function RangeSwitch({ isAllTime, onChange }) {
  const { label } = useReportingPeriod();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleRangePress() {
    if (!isAllTime) setIsSheetOpen(true);
    onChange(false);
  }

  return (
    <Row role="radiogroup" aria-label="Figures for">
      <HeaderPill
        role="radio"
        aria-checked={!isAllTime}
        accessibilityHint={isAllTime ? undefined : 'Changes the date range'}
        label={label}
        isAccented={!isAllTime}
        opensMenu
        onPress={handleRangePress}
      />
      <HeaderPill
        role="radio"
        aria-checked={isAllTime}
        label="All time"
        isAccented={isAllTime}
        style={{ flexShrink: 0 }}
        onPress={() => onChange(true)}
      />
      {isSheetOpen && <RangeSheet onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
