import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/fields/TextField';
import { MetricStat } from '@/components/figures/MetricStat';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { estimateTextWidth } from '@/domain/formatting/textWidth';
import { isChannel } from '@/domain/plans/planTargets';
import { describeUnassigned } from '@/domain/plans/planText';
import { getEfficiencyMetricId } from '@/domain/plans/projection';
import { useFormatter, useSettings } from '@/hooks/useEnvironment';
import { useFontScale } from '@/hooks/useFontScale';

import { TargetHeading } from './TargetHeading';

const BASELINE_WIDTH = 120;
// Each in multiples of the input's font size. The frame is the currency symbol and the padding.
const MIN_TEXT_WIDTH = 5.2;
const FRAME_WIDTH = 3;
const INPUT_FONT_SIZE = 16;

/** target carries its totals over the last 30 days. Both callbacks take its targetId first. */
export function AllocationRow({ target, text, error, unassignedCents, onChange, onRemove }) {
  const formatter = useFormatter();
  const fontScale = useFontScale();
  const { conversionEvent } = useSettings();
  const { targetId, name, channelName } = target;
  const fullName = isChannel(target) ? name : `${name} in ${channelName}`;
  const metricId = conversionEvent === 'sales' ? 'roas' : getEfficiencyMetricId(target);
  // A long amount moves to its own line instead of being clipped.
  const amountWidth =
    (Math.max(estimateTextWidth(text), MIN_TEXT_WIDTH) + FRAME_WIDTH) * INPUT_FONT_SIZE * fontScale;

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
      <Row wraps align="flex-start">
        <Row
          gap="xs"
          align="flex-end"
          style={[styles.baseline, { flexBasis: BASELINE_WIDTH * fontScale }]}
        >
          <MetricStat metricId="spend" label="30d spend" totals={target} flex={4} />
          <MetricStat metricId={metricId} totals={target} flex={3} />
        </Row>
        <Column style={[styles.amount, { flexBasis: amountWidth }]}>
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
  baseline: { flexGrow: 1, paddingTop: SPACING.sm },
  amount: { flexGrow: 1, flexShrink: 1 },
});
