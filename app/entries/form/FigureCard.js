import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { Field } from '@/components/fields/Field';
import { Row } from '@/components/Stack';
import { RESULT_TYPES } from '@/constants/options';
import { FONTS, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';
import { useTheme } from '@/hooks/useTheme';

const FONT_SIZE_LIMITS = { maxFontSize: TEXT_VARIANTS.display.fontSize, minFontSize: 10 };
const PREFIX_SCALE = 0.6;

/** The form's figures in large type. inputRef receives the first input, which has focus. */
export function FigureCard({ form, isSpend, inputRef }) {
  const { colors } = useTheme();
  const { currencySymbol, formatAmountInput } = useFormatter();
  const revenueInputRef = useRef(null);
  const moneyProps = {
    prefix: currencySymbol,
    placeholder: formatAmountInput(0),
    inputMode: 'decimal',
  };
  const firstFieldProps = isSpend
    ? { label: 'Amount', ...moneyProps, ...form.getFieldProps('amount') }
    : {
        label: 'Quantity',
        // The open keyboard can cover the type chips.
        hint: RESULT_TYPES[form.values.type].label,
        placeholder: '0',
        inputMode: 'numeric',
        ...form.getFieldProps('quantity'),
      };

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <FigureField inputRef={inputRef} autoFocus {...firstFieldProps} />
        {form.values.type === 'sales' && (
          <>
            <View style={[styles.divider, { backgroundColor: colors.border }]} />
            <FigureField
              inputRef={revenueInputRef}
              label="Revenue"
              hint="Total, optional"
              {...moneyProps}
              {...form.getFieldProps('revenue')}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

function FigureField({ inputRef, label, prefix = '', hint, error, onChange, ...inputProps }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const text = inputProps.value || inputProps.placeholder;
  const [fontSize, handleLayout] = useFittedFontSize(prefix + text, FONT_SIZE_LIMITS);
  const validColor = isFocused ? 'primary' : 'textSecondary';

  return (
    <Field isFlexible error={error} hint={hint} align="center">
      {/* The input is as narrow as its text, so the area around it passes the focus on. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLayout={handleLayout}
        onPress={() => inputRef.current.focus()}
        style={styles.area}
      >
        <AppText variant="label" color={error ? 'danger' : validColor} align="center">
          {label}
        </AppText>
        <Row align="baseline" justify="center" style={styles.figure}>
          <AppText
            variant="display"
            color="textSecondary"
            style={[styles.prefix, { fontSize: fontSize * PREFIX_SCALE }]}
          >
            {prefix}
          </AppText>
          <View style={styles.inputBox}>
            {/* An input cannot size itself to its text, so this invisible copy sets the width. */}
            <AppText
              aria-hidden
              variant="display"
              numberOfLines={1}
              style={[styles.sizer, { fontSize }]}
            >
              {text}
            </AppText>
            <AppTextInput
              ref={inputRef}
              aria-label={label}
              autoComplete="off"
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.input, { fontSize }, error && { color: colors.danger }]}
              {...inputProps}
            />
          </View>
        </Row>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  divider: { width: 1, alignSelf: 'stretch' },
  area: { gap: SPACING.xs, paddingTop: SPACING.xs },
  figure: { gap: 2 },
  prefix: { lineHeight: TEXT_VARIANTS.title.lineHeight },
  inputBox: { flexShrink: 1 },
  sizer: { opacity: 0 },
  // The overhang holds the caret, and a typed digit until the copy has grown.
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: -SPACING.xl,
    fontFamily: FONTS.heading,
    includeFontPadding: false,
  },
});
