import { useSettings } from '@/hooks/useEnvironment';
import { useServices } from '@/hooks/useServices';

/** The platform's date picker, open while it is mounted. It closes before calling onSelect. */
export function DatePickerDialog({ title, value, maximumDate, onSelect, onClose }) {
  const { DatePicker } = useServices();
  const { weekStart } = useSettings();

  function handleSelect(date) {
    onClose();
    onSelect(date);
  }

  return (
    <DatePicker
      title={title}
      value={value}
      maximumDate={maximumDate}
      weekStart={weekStart}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
