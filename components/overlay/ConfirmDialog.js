import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { useFeedbackStore } from '@/context/feedbackStore';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Stack';
import { EntranceView } from './EntranceView';
import { Overlay } from './Overlay';

/** Renders the dialog of requestChoice and requestConfirmation. */
export function ConfirmDialog() {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useFeedbackStore((state) => state.dialog);
  if (!dialog) return null;

  const { title, message, actions, cancelLabel, close } = dialog;
  return (
    <Overlay
      label={title}
      onClose={() => close(null)}
      style={[styles.overlay, { paddingVertical: Math.max(top, bottom, SPACING.lg) }]}
    >
      <EntranceView distance={12} style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText variant="figure" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <Column gap="sm">
          {actions.map(({ value, label, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
          ))}
          <Button label={cancelLabel} variant="neutral" onPress={() => close(null)} />
        </Column>
      </EntranceView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: { flexShrink: 1, gap: SPACING.xl, padding: SPACING.xl, borderRadius: RADII.sheet },
  text: { gap: SPACING.sm },
});
