import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { InvalidFieldsContext } from '../fields/Field';
import { QueryStatus } from '../QueryStatus';
import { Column } from '../Stack';
import { FormFrame } from './FormFrame';

/** A FormFrame with scrolling fields. After an invalid submit of form it shows the first error. */
export function FormScreen({ form, children, ...frameProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [invalidFields] = useState(() => new Set());
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    let firstOffset = Infinity;
    for (const field of invalidFields) {
      field.measureLayout(contentRef.current, (x, y) => {
        firstOffset = Math.min(firstOffset, y);
        scrollViewRef.current?.scrollTo({ y: firstOffset - SPACING.lg });
      });
    }
  }, [form.invalidSubmitCount, invalidFields]);

  return (
    <FormFrame
      {...frameProps}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
      >
        <Column ref={contentRef} gap="lg" style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </Column>
      </KeyboardAwareScrollView>
    </FormFrame>
  );
}

/** Stands in for a FormScreen until query, which loads its initial values, has data. */
export function LoadingFormScreen({ title, query }) {
  return (
    <FormFrame title={title}>
      <Column style={styles.content}>
        <QueryStatus query={query} />
      </Column>
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
