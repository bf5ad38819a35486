import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { Column, Row } from './Stack';

/** children is the next step's Buttons. illustrationProps is { icon, badgeIcon, tone }. */
export function EmptyState({ title, message, children, ...illustrationProps }) {
  const isShort = useIsShortWindow();
  return (
    <Column gap="md" style={[styles.container, isShort && styles.shortContainer]}>
      <View style={isShort && styles.shortIllustration}>
        <Illustration {...illustrationProps} />
      </View>
      <AppText variant="figure" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {children && (
        <Row wraps justify="center" style={styles.actions}>
          {children}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxl },
  shortContainer: { paddingVertical: 0 },
  shortIllustration: { marginVertical: -SPACING.xxl, transform: [{ scale: 0.55 }] },
  actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
