import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { isChannel } from '@/domain/planTargets';
import { describeUnassigned } from '@/domain/planText';
import { getEfficiencyMetricId } from '@/domain/projection';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';

import { MetricStat } from './MetricStat';
import { TargetHeading } from './TargetHeading';

/** target carries its totals over the last 30 days. Both callbacks take its targetId first. */
export function AllocationRow({ target, text, error, unassignedCents, onChange, onRemove }) {
  const formatter = useFormatter();
  const { conversionEvent } = useSettings();
  const { targetId, name, channelName } = target;
  const fullName = isChannel(target) ? name : `${name} in ${channelName}`;
  const metricId = conversionEvent === 'sales' ? 'roas' : getEfficiencyMetricId(target);

  return (
    <Card gap="sm" testID="allocation-row" style={styles.card}>
      <TargetHeading target={target}>
        <View style={styles.removeButton}>
          <IconButton
            label={`Remove ${fullName}`}
            icon="remove-circle-outline"
            variant="muted"
            onPress={() => onRemove(targetId)}
          />
        </View>
      </TargetHeading>
      <Row align="flex-start">
        <Row gap="xs" align="flex-end" style={styles.baseline}>
          <MetricStat metricId="spend" label="Last 30 days" totals={target} flex={3} />
          <MetricStat metricId={metricId} totals={target} flex={2} />
        </Row>
        <Column isFlexible>
          <AmountField
            aria-label={`Amount for ${fullName}`}
            placeholder="Amount"
            value={text}
            error={error}
            onChange={(nextText) => onChange(targetId, nextText)}
          />
        </Column>
      </Row>
      {unassignedCents !== null && (
        <AppText variant="label" color={unassignedCents < 0 ? 'warning' : 'textSecondary'}>
          {describeUnassigned(unassignedCents, formatter)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, padding: SPACING.md },
  removeButton: { margin: -SPACING.sm },
  baseline: { flex: 1, paddingTop: SPACING.sm },
});
