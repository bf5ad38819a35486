import { StyleSheet, TextInput } from 'react-native';

import { FONTS, MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** An unboxed TextInput in the theme's font and colours. */
export function AppTextInput({ style, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
