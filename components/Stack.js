import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** A vertical stack. gap is a key of SPACING, and isFlexible fills the remaining row width. */
export function Column({ gap, isFlexible = false, style, ...viewProps }) {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

/** A horizontal stack. align and justify are flexbox values. */
export function Row({ gap = 'sm', align = 'center', justify, wraps = false, style, ...props }) {
  const layout = {
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };
  return <Column gap={gap} style={[styles.row, layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
});
