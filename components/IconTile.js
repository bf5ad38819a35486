import { StyleSheet, View } from 'react-native';

import { CHANNEL_KINDS } from '@/constants/options';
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

/** source is any record with a channel's kind and color: a channel, a campaign or a budget. */
export function ChannelIcon({ source, size }) {
  return <IconTile icon={CHANNEL_KINDS[source.kind].icon} color={source.color} size={size} />;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.icon },
});
