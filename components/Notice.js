import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

const ICONS = {
  danger: 'alert-circle',
  warning: 'warning-outline',
};

/** An inline message. Without tone it is a plain footnote; children is a trailing control. */
export function Notice({ message, tone, children }) {
  const { colors } = useTheme();
  const color = TONES[tone]?.color ?? 'textSecondary';
  const boxStyle = tone && [styles.box, { backgroundColor: colors[TONES[tone].backgroundColor] }];
  return (
    <Row align={children ? 'center' : 'flex-start'} style={boxStyle}>
      <Icon name={ICONS[tone] ?? 'information-circle-outline'} size={17} color={color} />
      <AppText
        variant={tone ? 'label' : 'footnote'}
        color={color}
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACING.md, borderRadius: RADII.tile },
  message: { flex: 1 },
});
