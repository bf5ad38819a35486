import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADII, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

/** The empty-state picture: a card holding a dotted trend, or `icon`, with a badge on its corner. */
export function Illustration({ icon, badgeIcon = 'add', tone = 'success' }) {
  const { colors } = useTheme();
  const { color, backgroundColor } = TONES[tone];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={176} height={144} style={StyleSheet.absoluteFill}>
        <Circle cx={88} cy={72} r={72} fill={colors[backgroundColor]} />
        <Rect x={24} y={30} width={128} height={86} rx={16} fill={colors.surface} />
        {!icon && (
          <Path
            d="M40 96C54 96 58 78 72 78S88 86 98 80 116 54 132 50"
            fill="none"
            stroke={colors.revenueSeries}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="1 8"
          />
        )}
      </Svg>
      <View>{icon && <Icon name={icon} size={44} color={color} />}</View>
      <View style={[styles.badge, { backgroundColor: colors.accent }]}>
        <Icon name={badgeIcon} size={20} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 176, height: 144, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 15,
    right: 11,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
