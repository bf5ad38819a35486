import { useState } from 'react';

import { getLaterDate } from '@/domain/dates';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

import { DatePickerDialog } from './DatePickerDialog';
import { SelectField } from './SelectField';

/**
 * value is a date or null. The picker opens on value, else on today, but not before
 * minimumInitialDate, which is the start date for an end date field.
 */
export function DateField({
  value,
  onChange,
  minimumInitialDate = '',
  maximumDate,
  ...selectProps
}) {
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
          value={getLaterDate(value ?? today, minimumInitialDate)}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
