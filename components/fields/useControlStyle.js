import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Returns the bordered box style that every input and select control shares. */
export function useControlStyle({ hasError = false, isFocused = false } = {}) {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.border;
  const borderColor = hasError ? colors.danger : validColor;
  return [styles.control, { backgroundColor: colors.surface, borderColor }];
}

const styles = StyleSheet.create({
  control: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.tile,
  },
});
