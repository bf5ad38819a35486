import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useControlStyle } from './useControlStyle';

/**
 * One-tap chips that wrap when they do not fit. options is [{ value, label, icon? }], where icon is
 * the name of a filled Ionicon. columnCount fixes the number of chips in a row.
 */
export function ChoiceField({ options, value, onChange, columnCount, ...fieldProps }) {
  const chipStyle = columnCount && { flexBasis: `${90 / columnCount}%`, paddingHorizontal: 2 };
  return (
    <Field {...fieldProps}>
      <Row wraps align="stretch" role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={chipStyle}
          />
        ))}
      </Row>
    </Field>
  );
}

function ChoiceChip({ option: { label, icon }, isSelected, onPress, style }) {
  const { colors } = useTheme();
  const controlStyle = useControlStyle({ isFocused: isSelected });
  const color = isSelected ? 'primary' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        controlStyle,
        styles.chip,
        isSelected && { backgroundColor: colors.successBackground },
        style,
      ]}
    >
      {icon && <Icon name={isSelected ? icon : `${icon}-outline`} size={17} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 6, minWidth: 72 },
  label: { flexShrink: 1, paddingVertical: SPACING.xs },
});
