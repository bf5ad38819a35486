import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { SIZES, SPACING } from '@/constants/theme';
import { convertFractionToPct, convertPctToFraction, stepPct } from '@/domain/plans/scenarios';
import { formatPctChange } from '@/domain/plans/scenarioText';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { PctBadge } from './PctBadge';

// Every native slider runs from 1 to 2, whatever its limits. The library drops a value of 0, and
// on iOS a recycled view clamps a new value to its previous range and step.
const MIN_POSITION = 1;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider with step buttons for a percentage within limits, which is { min, max }. */
export function PctSlider({ label, limits, value, onChange }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const stepValue = (direction) => onChange(stepPct(value, direction, limits));

  return (
    <Column>
      <Row>
        <AppText variant="bodyMedium" style={styles.flexible}>
          {label}
        </AppText>
        <PctBadge pct={value} />
      </Row>
      <Row align="flex-start" style={styles.controls}>
        <IconButton
          label={`Decrease ${label}`}
          icon="remove"
          variant="tonal"
          disabled={value <= limits.min}
          onPress={() => stepValue(-1)}
        />
        {/* A screen reader would read the native slider's position, so this view replaces it. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={limits.min}
          aria-valuemax={limits.max}
          aria-valuenow={Math.round(value)}
          aria-valuetext={formatPctChange(value, formatter)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.flexible}
        >
          <View aria-hidden>
            <Slider
              testID={`slider-${label}`}
              minimumValue={MIN_POSITION}
              maximumValue={MIN_POSITION + 1}
              value={MIN_POSITION + convertPctToFraction(value, limits)}
              onValueChange={(position) =>
                onChange(convertFractionToPct(position - MIN_POSITION, limits))
              }
              tapToSeek
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.primary}
              style={styles.slider}
            />
            <Row justify="space-between" style={styles.limits}>
              {[limits.min, limits.max].map((pct) => (
                <AppText key={pct} variant="caption" color="textSecondary">
                  {formatPctChange(pct, formatter)}
                </AppText>
              ))}
            </Row>
          </View>
        </View>
        <IconButton
          label={`Increase ${label}`}
          icon="add"
          variant="tonal"
          disabled={value >= limits.max}
          onPress={() => stepValue(1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  controls: { marginTop: SPACING.xs },
  slider: { height: SIZES.touchTarget },
  limits: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
