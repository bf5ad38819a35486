import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { EntranceView } from './EntranceView';
import { Portal } from './Portal';

// The second tap of a double tap lands within this time, on whatever has opened under the finger.
const DOUBLE_TAP_INTERVAL_MS = 400;

/** A modal layer with a scrim. A tap on the scrim, Android's back and iOS's escape call onClose. */
export function Overlay({ label, onClose, style, children }) {
  const { colors } = useTheme();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.layer, style]}
      >
        <EntranceView style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.layer} />
        </EntranceView>
        {children}
        <DoubleTapGuard />
      </View>
    </Portal>
  );
}

/** Absorbs touches on a new overlay, so that a double tap cannot confirm an unread dialog. */
function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
