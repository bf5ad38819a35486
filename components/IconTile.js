import { StyleSheet, View } from 'react-native';

import { RADII, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

const TINT_ALPHA_HEX = '26';

/** An icon on a tinted square, coloured by a key of TONES or by a hex color. */
export function IconTile({ icon, tone = 'neutral', color, size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = color ? color + TINT_ALPHA_HEX : colors[TONES[tone].backgroundColor];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color ?? TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.icon },
});
