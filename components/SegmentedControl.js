import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * options is [{ value, label }], and label is the group's accessibility label. fitsContent keeps
 * the segments from growing, which in Yoga would stretch the control across a whole Row.
 */
export function SegmentedControl({ label, options, value, onChange, fitsContent = false, style }) {
  const { colors, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.background : colors.surface,
    boxShadow: SHADOWS.card,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.progressTrack }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !fitsContent && styles.growingSegment,
              isSelected && selectedStyle,
            ]}
          >
            <AppText variant="labelStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.icon },
  segment: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.icon - 3,
  },
  growingSegment: { flexGrow: 1 },
});
