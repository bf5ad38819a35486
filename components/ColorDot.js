import { View } from 'react-native';

import { resolveColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** color is a colour token, or a channel's hex colour. */
export function ColorDot({ color, size = 8 }) {
  const { colors } = useTheme();
  const backgroundColor = resolveColor(colors, color);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
