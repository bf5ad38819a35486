import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { hideToast, useFeedbackStore } from '@/context/feedbackStore';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { TextButton } from '../TextButton';
import { EntranceView } from './EntranceView';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

/** Renders the toast of showToast, clear of the tab bar, a footer and the floating button. */
export function Toast() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const toast = useFeedbackStore((state) => state.toast);
  const footerHeight = useFeedbackStore((state) => state.footerHeight);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(hideToast, duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleAction() {
    hideToast();
    toast.onAction();
  }

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: Math.max(footerHeight, bottom + SIZES.tabBar) + SPACING.lg },
      ]}
    >
      <EntranceView
        distance={12}
        style={[
          styles.toast,
          !toast.onAction && styles.passive,
          { backgroundColor: colors.headerSurface },
        ]}
      >
        <AppText variant="label" color="headerText" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.onAction && (
          <TextButton label={toast.actionLabel} color="accent" onPress={handleAction} />
        )}
      </EntranceView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SIZES.floatingButton + SPACING.xl,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.tile,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
