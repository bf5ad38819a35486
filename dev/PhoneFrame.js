import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 430;

/** Keeps the browser preview at phone size in a wide window. */
export function PhoneFrame({ children }) {
  const isFramed = useWindowDimensions().width > MAX_PHONE_WIDTH && Platform.OS === 'web';
  return (
    <View style={[styles.fill, isFramed && styles.backdrop]}>
      <View style={[styles.fill, styles.clip, isFramed && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: { overflow: 'hidden' },
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#DFE4DF' },
  phone: { width: 390, maxHeight: 844, borderRadius: 24 },
});
