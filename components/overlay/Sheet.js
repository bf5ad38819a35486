import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { EntranceView } from './EntranceView';
import { Overlay } from './Overlay';

/**
 * A bottom sheet, open while it is mounted. children scroll above the fixed footer; with
 * hasOwnScrollView, children supply their own list.
 */
export function Sheet({ title, onClose, footer, hasOwnScrollView = false, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const sheetStyle = {
    backgroundColor: colors.surface,
    marginTop: top + SPACING.xl,
    paddingBottom: bottom + SPACING.lg,
  };

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <EntranceView distance={64} style={[styles.sheet, sheetStyle]}>
          <Row style={styles.titleBar}>
            <AppText variant="section" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" variant="muted" onPress={onClose} />
          </Row>
          {hasOwnScrollView ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </EntranceView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  titleBar: { padding: SPACING.sm, paddingTop: SPACING.md, paddingLeft: SPACING.lg },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
