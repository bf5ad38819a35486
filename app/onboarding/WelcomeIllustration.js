import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS as colors } from '@/constants/theme';

const BARS = [
  { x: 24, height: 48, fill: colors.successBackground },
  { x: 86, height: 78, fill: colors.surface },
  { x: 148, height: 106, fill: colors.primary },
  { x: 210, height: 150, fill: colors.headerBackground },
];

/** Fills the free height. It sits on the accent colour, so it is the same in both themes. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 286 192" style={StyleSheet.absoluteFill}>
        <Circle cx={212} cy={74} r={70} fill={colors.accentSurface} />
        {BARS.map((bar) => (
          <Rect key={bar.x} {...bar} y={190 - bar.height} width={48} rx={13} />
        ))}
        <Path
          d="M4 126C54 122 58 86 96 84S190 18 236 14"
          fill="none"
          stroke={colors.spendSeries}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle
          cx={236}
          cy={14}
          r={9}
          fill={colors.surface}
          stroke={colors.spendSeries}
          strokeWidth={5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
