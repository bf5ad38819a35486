import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function TextButton({ label, icon, trailingIcon, color = 'primary', ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
