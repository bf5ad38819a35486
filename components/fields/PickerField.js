import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field } from './Field';
import { PickerTrigger } from './PickerTrigger';
import { useControlStyle } from './useControlStyle';

/** A field that opens the platform's picker. options is [{ value, label }]. */
export function PickerField({ options, value, onChange, leading, ...fieldProps }) {
  const controlStyle = useControlStyle({ hasError: Boolean(fieldProps.error) });
  return (
    <Field {...fieldProps}>
      <PickerTrigger label={fieldProps.label} options={options} value={value} onChange={onChange}>
        <View style={controlStyle}>
          {leading}
          <AppText style={styles.text}>
            {options.find((option) => option.value === value).label}
          </AppText>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </View>
      </PickerTrigger>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
