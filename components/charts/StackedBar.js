import { StyleSheet, View } from 'react-native';

import { RADII, resolveColor } from '@/constants/theme';
import { sumBy } from '@/domain/arrays';
import { useTheme } from '@/hooks/useTheme';

/**
 * A decorative bar divided in proportion to segments, which is [{ key, value, color }]. color is a
 * colour token, or a channel's hex colour.
 */
export function StackedBar({ segments }) {
  const { colors } = useTheme();
  const total = sumBy(segments, (segment) => segment.value);
  return (
    <View
      aria-hidden
      style={[styles.bar, total === 0 && { backgroundColor: colors.progressTrack }]}
    >
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ key, value, color }) => (
          <View
            key={key}
            style={[
              styles.segment,
              { flexGrow: (100 * value) / total, backgroundColor: resolveColor(colors, color) },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { minWidth: 3 },
});
