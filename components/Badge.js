import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** A status chip. tone is a key of TONES. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
