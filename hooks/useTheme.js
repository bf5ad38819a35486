import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
