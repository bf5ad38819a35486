import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { resolveColor } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const BAR_HEIGHT = 10;
const MARKER_OVERHANG = 3;
// The narrowest fill that still shows a small, non-zero fraction.
const MIN_VISIBLE_FRACTION = 0.025;

/**
 * A decorative bar filled to `fraction`, capped at 1, with an optional marker at markerFraction.
 * color is a colour token, or a channel's hex colour.
 */
export function ProgressBar({ fraction, color, markerFraction = null }) {
  const { colors } = useTheme();
  const overhang = markerFraction === null ? 0 : MARKER_OVERHANG;
  const height = BAR_HEIGHT + 2 * overhang;
  const barProps = { y: overhang, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height}>
        <Rect {...barProps} width="100%" fill={colors.progressTrack} />
        {fraction > 0 && (
          <Rect
            {...barProps}
            width={formatClampedPercent(fraction, MIN_VISIBLE_FRACTION, 1)}
            fill={resolveColor(colors, color)}
          />
        )}
        {markerFraction !== null && (
          <Rect
            x={formatClampedPercent(markerFraction, 0, 0.99)}
            width={2}
            height={height}
            rx={1}
            fill={colors.textPrimary}
          />
        )}
      </Svg>
    </View>
  );
}

function formatClampedPercent(fraction, min, max) {
  return `${(Math.min(Math.max(fraction, min), max) * 100).toFixed(2)}%`;
}
