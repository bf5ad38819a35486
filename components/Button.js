import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: 'primary', color: 'onPrimary' },
  secondary: { backgroundColor: 'successBackground', color: 'primary' },
  danger: { backgroundColor: 'dangerBackground', color: 'danger' },
  neutral: { backgroundColor: 'progressTrack', color: 'textPrimary' },
};

/** A pill button. isFlexible shares a Row's width between buttons. */
export function Button({ label, icon, variant = 'primary', isFlexible, isPending, ...props }) {
  const { colors } = useTheme();
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        { backgroundColor: colors[backgroundColor] },
      ]}
      {...props}
    >
      {icon && <Icon name={icon} color={isPending ? 'transparent' : color} />}
      <AppText
        variant="button"
        color={isPending ? 'transparent' : color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {isPending && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
