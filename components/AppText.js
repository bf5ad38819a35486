import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** variant is a key of TEXT_VARIANTS and color is a colour token. */
export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
