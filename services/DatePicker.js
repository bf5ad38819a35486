import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { getLocalDate, getLocalNoon } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';

/**
 * Takes { title, value, maximumDate, weekStart, onSelect, onClose }, with dates as YYYY-MM-DD, and
 * is open while it is mounted.
 */
export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

function DialogDatePicker({ value, maximumDate, weekStart, onSelect, onClose }) {
  const openDialog = useEffectEvent(() => {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(value),
      maximumDate: maximumDate && getLocalNoon(maximumDate),
      firstDayOfWeek: weekStart,
      onValueChange: (_, instant) => onSelect(getLocalDate(instant)),
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/** The inline calendar also reports a value when its month changes, so Done commits the date. */
function InlineDatePicker({ title, value, maximumDate, onSelect, onClose }) {
  const { colors } = useTheme();
  const [draftDate, setDraftDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" onPress={() => onSelect(draftDate)} />}
      hasOwnScrollView
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={getLocalNoon(draftDate)}
        maximumDate={maximumDate && getLocalNoon(maximumDate)}
        accentColor={colors.primary}
        onValueChange={(_, instant) => setDraftDate(getLocalDate(instant))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
