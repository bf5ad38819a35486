import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Column } from '../Stack';

/** Collects the views of invalid fields, so that FormScreen can scroll to the first. */
export const InvalidFieldsContext = createContext(null);

/** A control's label above it, and its error or hint below it. isFlexible shares a Row's width. */
export function Field({ label, error, hint, align, isFlexible, children }) {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!error) return undefined;
    const view = viewRef.current;
    AccessibilityInfo.announceForAccessibility(error);
    invalidFields?.add(view);
    return () => invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <Column ref={viewRef} collapsable={false} isFlexible={isFlexible} style={styles.field}>
      {label && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error || hint ? (
        <AppText
          variant={error ? 'label' : 'footnote'}
          color={error ? 'danger' : 'textSecondary'}
          align={align}
        >
          {error || hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
