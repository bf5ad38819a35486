import Ionicons from '@expo/vector-icons/Ionicons';

import { resolveColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A decorative Ionicon. color is a colour token, or a channel's hex colour. */
export function Icon({ name, size = 20, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={resolveColor(colors, color)} aria-hidden />;
}
