import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { RESULT_TYPES } from '@/constants/options';
import { RADII, SPACING, TONES } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

// Steps differ by orders of magnitude, so each narrows by a fixed inset instead of in proportion.
const STEP_INSET = 10;

/** steps are those of createFunnelSteps. */
export function FunnelCard({ steps }) {
  return (
    <Card>
      <AppText variant="section" role="heading">
        Funnel
      </AppText>
      <Column gap="xs">
        {steps.map((step, index) => (
          <FunnelStep key={step.type} step={step} inset={index * STEP_INSET} />
        ))}
      </Column>
    </Card>
  );
}

function FunnelStep({ step: { type, quantity, baseType, rate }, inset }) {
  const { colors } = useTheme();
  const { formatCount, formatPercent } = useFormatter();
  const { label, icon, tone } = RESULT_TYPES[type];
  const { color, backgroundColor } = TONES[tone];
  const rateLabel = type === 'clicks' ? 'CTR' : `of ${baseType}`;

  return (
    <View accessible style={[styles.container, { marginHorizontal: inset }]}>
      {baseType && (
        <Row gap="xs" justify="center">
          <Icon name="arrow-down" size={12} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {`${formatPercent(rate, 2)} ${rateLabel}`}
          </AppText>
        </Row>
      )}
      <Row
        wraps
        justify="space-between"
        style={[styles.step, { backgroundColor: colors[backgroundColor] }]}
      >
        <Row>
          <Icon name={icon} size={16} color={color} />
          <AppText variant="bodyMedium">{label}</AppText>
        </Row>
        <AppText variant="number">{formatCount(quantity)}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  step: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.icon },
});
