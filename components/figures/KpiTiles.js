// Both rows take totals and comparisonTotals, and keep their size while totals is undefined.
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import {
  calculateChange,
  isLeadsOnly,
  KPI_LABELS,
  METRICS,
  roundChange,
  ZERO_TOTALS,
} from '@/domain/metrics';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { FittedText } from '../FittedText';
import { Column, Row } from '../Stack';
import { ChangeLabel } from './ChangeLabel';

const BLANK_TEXT = '\u00a0';

const SHEET_TILE_BACKGROUNDS = ['successBackground', 'infoBackground', 'spendBackground'];
const DEFAULT_LAYOUT = { header: ['spend', 'revenue'], sheet: ['roas', 'conversions', 'cpa'] };
// Without revenue, the figures that judge a leads business come first.
const LEADS_LAYOUT = { header: ['spend', 'conversions'], sheet: ['cpa', 'revenue', 'roas'] };

function useTileLayout(totals = ZERO_TOTALS) {
  return isLeadsOnly(totals, useSettings().conversionEvent) ? LEADS_LAYOUT : DEFAULT_LAYOUT;
}

/** The two large tiles, for the green header. */
export function HeaderKpiTiles(props) {
  const { header: metricIds } = useTileLayout(props.totals);
  return (
    <Row align="stretch">
      {metricIds.map((metricId) => (
        <KpiTile key={metricId} {...props} metricId={metricId} isOnHeader />
      ))}
    </Row>
  );
}

/** The three small tiles, for the sheet. */
export function SheetKpiTiles(props) {
  const { sheet: metricIds } = useTileLayout(props.totals);
  return (
    <Row align="stretch">
      {metricIds.map((metricId, index) => (
        <KpiTile
          key={metricId}
          {...props}
          metricId={metricId}
          background={SHEET_TILE_BACKGROUNDS[index]}
        />
      ))}
    </Row>
  );
}

function KpiTile({ metricId, totals, comparisonTotals, isOnHeader, background }) {
  const { colors } = useTheme();
  const { formatPercent, formatValue, formatValueShort } = useFormatter();
  const { getValue, unit } = METRICS[metricId];
  const label = KPI_LABELS[metricId];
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
