import { useState } from 'react';

import { useFormatter, useToday } from '@/hooks/useEnvironment';

import { DatePickerDialog } from './DatePickerDialog';
import { SelectField } from './SelectField';

/** value is a date or null. The picker opens on value, else on initialDate, else on today. */
export function DateField({ value, onChange, initialDate, maximumDate, ...selectProps }) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        text={value && formatDate(value)}
        placeholder="Choose"
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        {...selectProps}
      />
      {isOpen && (
        <DatePickerDialog
          title={selectProps.label}
          value={value ?? initialDate ?? today}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
