import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { SPACING, TONES } from '@/constants/theme';
import { describeSignal } from '@/domain/signals/describeSignal';
import { useFormatter } from '@/hooks/useEnvironment';

import { openTarget } from '../navigation/targets';

/**
 * onDismiss adds a Dismiss button. isLinked is false on the detail screen of signal's target.
 * isSwiping disables the link, so that releasing a swipe does not open the target.
 */
export function SignalCard({ signal, isLinked = true, isSwiping = false, onDismiss }) {
  const navigation = useNavigation();
  const description = describeSignal(signal, useFormatter());
  const { title, sentence, evidence, periodLabel, severityLabel, icon, tone } = description;
  const { ruleId, targetId } = signal;
  const hasScenario = ruleId === 'scale';
  const Body = isLinked ? Touchable : Column;
  const linkProps = { disabled: isSwiping, onPress: () => openTarget(navigation, signal) };

  return (
    <Card style={styles.card} testID="signal-card">
      <Body style={styles.body} {...(isLinked && linkProps)}>
        <IconTile icon={icon} tone={tone} />
        <Column gap="xs" isFlexible>
          <Row align="flex-start">
            <Column isFlexible>
              <AppText variant="captionStrong" color={TONES[tone].color}>
                {severityLabel}
                <AppText variant="caption" color="textSecondary">{` · ${periodLabel}`}</AppText>
              </AppText>
              <AppText variant="bodyStrong">{title}</AppText>
            </Column>
            {isLinked && <Icon name="chevron-forward" size={18} color="textSecondary" />}
          </Row>
          <AppText variant="footnote" color="textSecondary">
            {sentence}
          </AppText>
          <AppText variant="label">{evidence}</AppText>
        </Column>
      </Body>
      {(hasScenario || onDismiss) && (
        <Column style={styles.footer}>
          <Divider />
          <Row wraps justify={hasScenario ? 'space-between' : 'flex-end'} style={styles.actions}>
            {hasScenario && (
              <TextButton
                label="Try a scenario"
                aria-label={`Try a scenario for ${signal.targetName}`}
                icon="options-outline"
                onPress={() => navigation.navigate('Scenario', { targetId })}
              />
            )}
            {onDismiss && (
              <TextButton
                label="Dismiss"
                aria-label={`Dismiss: ${title}`}
                icon="eye-off-outline"
                color="textSecondary"
                onPress={onDismiss}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  footer: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg },
  actions: { gap: 0 },
});
