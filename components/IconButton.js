import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { backgroundColor: 'transparent', color: 'textPrimary' },
  muted: { backgroundColor: 'transparent', color: 'textSecondary' },
  danger: { backgroundColor: 'transparent', color: 'danger' },
  tonal: { backgroundColor: 'successBackground', color: 'primary' },
  header: { backgroundColor: 'headerSurface', color: 'headerText' },
  headerPlain: { backgroundColor: 'transparent', color: 'headerText' },
};

/** label is the accessibility label, and is required. */
export function IconButton({ label, icon, variant = 'plain', size = 22, ...touchableProps }) {
  const { colors } = useTheme();
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
