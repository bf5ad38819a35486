import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { Touchable } from '../Touchable';

/**
 * Makes children, which display the value, open the platform's picker. options is
 * [{ value, label }] and must contain value. onChange is called once per changed choice.
 */
export function PickerTrigger({ onChange, ...props }) {
  const Trigger = Platform.OS === 'ios' ? WheelTrigger : DialogTrigger;

  // Both pickers also report a choice of the current value.
  function handleChange(nextValue) {
    if (nextValue !== props.value) onChange(nextValue);
  }

  return <Trigger {...props} onChange={handleChange} />;
}

function OptionPicker({ options, value, onChange, ...pickerProps }) {
  return (
    <Picker
      selectedValue={value}
      onValueChange={(_, index) => onChange(options[index].value)}
      {...pickerProps}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** The native control cannot take the theme's style, so it lies transparently over children. */
function DialogTrigger({ label, children, ...pickerProps }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <OptionPicker
        {...pickerProps}
        accessibilityLabel={label}
        prompt={label}
        style={styles.cover}
      />
    </View>
  );
}

function WheelTrigger({ label, options, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Touchable aria-label={`${label}, ${selectedOption.label}`} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <WheelSheet {...{ label, options, value, onChange }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function WheelSheet({ label, options, value, onChange, onClose }) {
  const { colors } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  function handleDone() {
    onClose();
    onChange(draftValue);
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label="Done" onPress={handleDone} />}
      hasOwnScrollView
    >
      <OptionPicker
        accessibilityLabel={label}
        options={options}
        value={draftValue}
        onChange={setDraftValue}
        itemStyle={[styles.wheelItem, { color: colors.textPrimary }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Android's screen reader skips a view whose opacity is exactly 0.
  cover: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { fontFamily: FONTS.regular, fontSize: 18 },
});
