import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { Column, Row } from './Stack';

/** children is the next step's Buttons. illustrationProps is { icon, badgeIcon, tone }. */
export function EmptyState({ title, message, children, ...illustrationProps }) {
  return (
    <Column gap="md" style={styles.container}>
      <Illustration {...illustrationProps} />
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
  actions: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
