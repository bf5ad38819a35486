import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useEnvironment';

import { AppText } from '../AppText';
import { AppTextInput } from './AppTextInput';
import { Field } from './Field';
import { useControlStyle } from './useControlStyle';

/** Takes no maxLength, which would truncate pasted text silently: the schema reports the limit. */
export function TextField({ label, error, hint, prefix, onChange, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError: Boolean(error), isFocused });
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={controlStyle}>
        {prefix && <AppText color="textSecondary">{prefix}</AppText>}
        <AppTextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

/** A TextField with the currency symbol and the decimal keypad. */
export function AmountField(props) {
  const { currencySymbol } = useFormatter();
  return <TextField prefix={currencySymbol} inputMode="decimal" autoComplete="off" {...props} />;
}

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
