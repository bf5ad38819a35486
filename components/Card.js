import { StyleSheet, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

/** A surface, which is a button when it has onPress. isList suits ListRow children. */
export function Card({ gap = 'md', isList = false, style, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const spacing = isList ? styles.list : { gap: SPACING[gap] };
  return (
    <Container
      style={[styles.card, spacing, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card, boxShadow: SHADOWS.card },
  list: { paddingVertical: SPACING.sm },
});
