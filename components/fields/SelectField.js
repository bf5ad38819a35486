import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useControlStyle } from './useControlStyle';

/** A field that shows its value as text and opens a sheet or picker through onPress. */
export function SelectField({
  text,
  description,
  placeholder,
  leading,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}) {
  const controlStyle = useControlStyle({ hasError: Boolean(fieldProps.error) });
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        onPress={onPress}
        style={[controlStyle, styles.control]}
      >
        {leading}
        <Column isFlexible>
          <AppText
            variant={description ? 'bodyMedium' : 'body'}
            color={text ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
          >
            {text ?? placeholder}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {description}
            </AppText>
          ) : null}
        </Column>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: { paddingVertical: SPACING.sm },
});
