import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useFeedbackStore } from '@/context/feedbackStore';
import { useTheme } from '@/hooks/useTheme';

import { Column } from '../Stack';

/** The bar that holds a screen's primary actions, above the bottom safe area. */
export function Footer({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    useFeedbackStore.setState({ footerHeight: height });
    return () => useFeedbackStore.setState({ footerHeight: 0 });
  }, [isFocused, height]);

  const dynamicStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: bottom + SPACING.md,
  };
  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, dynamicStyle]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
