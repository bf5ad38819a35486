import { useState } from 'react';

import { MetricStat } from '@/components/figures/MetricStat';
import { HeaderPill } from '@/components/HeaderPill';
import { RangeSheet } from '@/components/range/RangeSheet';
import { Column, Row } from '@/components/Stack';
import { Stat } from '@/components/Stat';
import { calculateCtr } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';
import { useScaledWindowWidth } from '@/hooks/useScaledWindowWidth';

// Below this width the label "Conversions" does not fit a third of the header.
const MIN_THREE_COLUMN_WIDTH = 280;
const THREE_COLUMN_LAYOUT = [
  ['spend', 'revenue', 'roas'],
  ['conversions', 'cpa', 'ctr'],
];
const TWO_COLUMN_LAYOUT = [
  ['spend', 'revenue'],
  ['roas', 'conversions'],
  ['cpa', 'ctr'],
];

/** A campaign's KPIs, and the switch between the shared date range and all time. */
export function CampaignHeader({ totals, quantities, isAllTime, onAllTimeChange }) {
  const { formatPercent } = useFormatter();
  const isNarrow = useScaledWindowWidth() < MIN_THREE_COLUMN_WIDTH;
  // Impressions without any click entry mean that clicks are not recorded, not a CTR of 0.
  const ctr = quantities.clicks > 0 ? calculateCtr(quantities) : null;

  function renderStat(metricId) {
    const statProps = { variant: 'figure', isOnHeader: true, testID: `campaign-${metricId}` };
    if (metricId === 'ctr') {
      return <Stat key={metricId} label="CTR" value={formatPercent(ctr, 2)} {...statProps} />;
    }
    return <MetricStat key={metricId} metricId={metricId} totals={totals} {...statProps} />;
  }

  return (
    <Column gap="md">
      <RangeSwitch isAllTime={isAllTime} onChange={onAllTimeChange} />
      {(isNarrow ? TWO_COLUMN_LAYOUT : THREE_COLUMN_LAYOUT).map((metricIds) => (
        <Row key={metricIds[0]}>{metricIds.map(renderStat)}</Row>
      ))}
    </Column>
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
