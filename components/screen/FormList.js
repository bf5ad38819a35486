import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

// The space below a focused input's caret, for the rest of its card and its error.
const FIELD_CLEARANCE = 64;

/** A FlatList of inputs for a FormFrame. It keeps the focused one above the keyboard and footer. */
export function FormList({ footerHeight, ...listProps }) {
  return (
    <FlatList
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + FIELD_CLEARANCE} />
      )}
      initialNumToRender={6}
      windowSize={5}
      // Android cannot focus an input that clipping has detached.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
