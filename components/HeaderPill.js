import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A control on the green header. opensMenu adds a chevron. */
export function HeaderPill({ label, icon, isAccented, opensMenu, style, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isAccented ? 'onAccent' : 'headerText';
  const backgroundColor = isAccented ? colors.accent : colors.headerSurface;
  return (
    <Touchable
      aria-label={label}
      hitSlop={{ top: 2, bottom: 2 }}
      style={[styles.pill, { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant={isAccented ? 'labelStrong' : 'label'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {opensMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 40,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
