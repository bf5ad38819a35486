import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { getChangeColor } from '@/components/figures/ChangeLabel';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { METRICS } from '@/domain/metrics';
import { compareMetric, listRelevantMetricIds } from '@/domain/plans/projection';
import { getVisibleDifference } from '@/domain/plans/scenarioText';
import { useFormatter } from '@/hooks/useEnvironment';

const COLUMN_TITLES = ['Baseline', 'Projected', 'Change'];

export function ProjectionTable({ baseline, projection }) {
  return (
    <Card isList>
      <Row gap="xs" aria-hidden style={styles.titles}>
        <Column style={styles.labelCell} />
        {COLUMN_TITLES.map((title) => (
          <Cell key={title} variant="caption" color="textSecondary" text={title} />
        ))}
      </Row>
      {listRelevantMetricIds(baseline).map((metricId, index) => (
        <Fragment key={metricId}>
          {index > 0 && <Divider />}
          <MetricRow metricId={metricId} {...compareMetric(metricId, baseline, projection)} />
        </Fragment>
      ))}
    </Card>
  );
}

function MetricRow({ metricId, baselineValue, projectedValue, difference }) {
  const formatter = useFormatter();
  const { label, unit } = METRICS[metricId];
  const formatExact = (value) => formatter.formatValue(value, unit);
  const formatShort = (value) => formatter.formatValueShort(value, unit);
  const spokenValues = [
    `baseline ${formatExact(baselineValue)}`,
    `projected ${formatExact(projectedValue)}`,
    `change ${formatter.formatSigned(difference, formatExact)}`,
  ].join(', ');

  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={`${label}: ${spokenValues}`}
      testID={`projection-${metricId}`}
      style={styles.row}
    >
      <Column style={styles.labelCell}>
        <FittedText variant="bodyMedium">{label}</FittedText>
      </Column>
      <Cell variant="body" color="textSecondary" text={formatShort(baselineValue)} />
      <Cell text={formatShort(projectedValue)} />
      <Cell
        variant="numberSmall"
        color={getChangeColor(metricId, getVisibleDifference(metricId, difference, formatter))}
        text={formatter.formatSigned(difference, formatShort)}
      />
    </Row>
  );
}

function Cell({ text, ...textProps }) {
  return (
    <Column isFlexible>
      <FittedText align="right" {...textProps}>
        {text}
      </FittedText>
    </Column>
  );
}

const styles = StyleSheet.create({
  titles: { paddingTop: SPACING.sm },
  row: { paddingVertical: SPACING.sm + 2 },
  labelCell: { flex: 1.4 },
});
