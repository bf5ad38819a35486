import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Stack';

/** children is an optional trailing control, such as a TextButton. */
export function SectionHeader({ title, children }) {
  return (
    <Row style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.sm },
  title: { flex: 1 },
});
