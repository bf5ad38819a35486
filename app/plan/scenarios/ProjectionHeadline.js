import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChangeLabel } from '@/components/figures/ChangeLabel';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { METRICS } from '@/domain/metrics';
import { compareMetric, getHeadlineMetricId } from '@/domain/plans/projection';
import { getVisibleDifference } from '@/domain/plans/scenarioText';
import { useFormatter } from '@/hooks/useEnvironment';

/** Projected revenue, or conversions where there is no revenue, with its difference. */
export function ProjectionHeadline({ baseline, projection, isOnHeader = false }) {
  const formatter = useFormatter();
  const { formatSigned, formatValue, formatValueShort } = formatter;
  const metricId = getHeadlineMetricId(baseline);
  const { label, unit } = METRICS[metricId];
  const { projectedValue, difference } = compareMetric(metricId, baseline, projection);
  const change = getVisibleDifference(metricId, difference, formatter);
  const title = `Projected ${label.toLowerCase()}`;
  const spokenChange = formatSigned(change, (value) => formatValue(value, unit));

  return (
    <Column
      accessible
      role="group"
      aria-label={`${title} ${formatValue(projectedValue, unit)}, change ${spokenChange}`}
    >
      <AppText variant="footnote" color={isOnHeader ? 'headerTextSecondary' : 'textSecondary'}>
        {title}
      </AppText>
      <Row wraps style={styles.figures}>
        <AppText
          variant={isOnHeader ? 'display' : 'figureLarge'}
          color={isOnHeader ? 'headerText' : 'textPrimary'}
          maxFontSizeMultiplier={1.2}
        >
          {formatValueShort(projectedValue, unit)}
        </AppText>
        <ChangeLabel
          metricId={metricId}
          change={change}
          text={change === 0 ? 'No change' : formatValueShort(Math.abs(change), unit)}
          isOnHeader={isOnHeader}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.md, rowGap: 0 },
});
