// Both rows take totals and comparisonTotals, and keep their size while totals is undefined.
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { calculateChange, METRICS, roundChange } from '@/domain/metrics';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { Column, Row } from '../Stack';
import { ChangeLabel } from './ChangeLabel';

const BLANK_TEXT = '\u00a0';

/** Spend and revenue, for the green header. */
export function HeaderKpiTiles(props) {
  return (
    <Row align="stretch">
      <KpiTile {...props} metricId="spend" label="Total spend" isOnHeader />
      <KpiTile {...props} metricId="revenue" label="Revenue" isOnHeader />
    </Row>
  );
}

/** ROAS, conversions and CPA, for the sheet. */
export function SheetKpiTiles(props) {
  return (
    <Row align="stretch">
      <KpiTile {...props} metricId="roas" label="ROAS" background="successBackground" />
      <KpiTile {...props} metricId="conversions" label="Conversions" background="infoBackground" />
      <KpiTile {...props} metricId="cpa" label="Average CPA" background="spendBackground" />
    </Row>
  );
}

function KpiTile({ metricId, label, totals, comparisonTotals, isOnHeader, background }) {
  const { colors } = useTheme();
  const { formatPercent, formatValue, formatValueShort } = useFormatter();
  const { getValue, unit } = METRICS[metricId];
  const value = totals ? getValue(totals) : null;
  const change = totals ? roundChange(calculateChange(value, getValue(comparisonTotals))) : null;
  const changeText = change === null ? null : formatPercent(Math.abs(change), 1);
  const spokenValue = value === null ? 'not available' : formatValue(value, unit);
  const backgroundColor = colors[isOnHeader ? 'headerSurface' : background];

  return (
    <Column
      accessible
      role="group"
      aria-label={`${label} ${spokenValue}${describeChange(change, changeText)}`}
      testID={`kpi-${metricId}`}
      isFlexible
      style={[styles.tile, { backgroundColor }]}
    >
      <FittedText variant="caption" color={isOnHeader ? 'headerTextSecondary' : 'textSecondary'}>
        {label}
      </FittedText>
      <FittedText
        variant={isOnHeader ? 'figureLarge' : 'figure'}
        color={isOnHeader ? 'headerText' : 'textPrimary'}
      >
        {totals ? formatValueShort(value, unit) : BLANK_TEXT}
      </FittedText>
      {change === null ? (
        <AppText variant="caption">{BLANK_TEXT}</AppText>
      ) : (
        <ChangeLabel
          metricId={metricId}
          change={change}
          text={changeText}
          isOnHeader={isOnHeader}
        />
      )}
    </Column>
  );
}

function describeChange(change, changeText) {
  if (change === null) return '';
  if (change === 0) return ', unchanged';
  return `, ${change > 0 ? 'up' : 'down'} ${changeText}`;
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.md, borderRadius: RADII.tile },
});
