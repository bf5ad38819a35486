import { PickerTrigger } from '@/components/fields/PickerTrigger';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { CONVERSION_EVENTS, listOptions } from '@/constants/options';
import { requestConfirmation } from '@/context/feedbackStore';
import { listCurrencyOptions } from '@/domain/currencies';
import { useSettings } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

import { hasAmounts } from './recordCounts';
import { RowGroup } from './RowGroup';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const WEEK_START_OPTIONS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));

export function PreferencesCard({ counts }) {
  const settings = useSettings();
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });

  function saveChanges(changes) {
    return mutate((repository) => repository.saveSettings({ ...settings, ...changes }));
  }

  function confirmCurrency(currency) {
    return requestConfirmation({
      title: `Change currency to ${currency}?`,
      message: `Your amounts keep their numbers and are not converted: 100 ${settings.currency} becomes 100 ${currency}.`,
      confirmLabel: 'Change currency',
    });
  }

  async function changeCurrency(currency) {
    if (hasAmounts(counts) && !(await confirmCurrency(currency))) return;
    await saveChanges({ currency });
  }

  return (
    <RowGroup>
      <PickerRow
        label="Currency"
        icon="cash"
        tone="spend"
        options={listCurrencyOptions(settings.currency)}
        value={settings.currency}
        onChange={changeCurrency}
      />
      <PickerRow
        label="Conversion event"
        icon={CONVERSION_EVENTS[settings.conversionEvent].icon}
        tone="success"
        options={listOptions(CONVERSION_EVENTS)}
        value={settings.conversionEvent}
        onChange={(conversionEvent) => saveChanges({ conversionEvent })}
      />
      <PickerRow
        label="Week starts on"
        icon="calendar"
        tone="info"
        options={WEEK_START_OPTIONS}
        value={settings.weekStart}
        onChange={(weekStart) => saveChanges({ weekStart })}
      />
    </RowGroup>
  );
}

function PickerRow({ icon, tone, ...pickerProps }) {
  const { label, options, value } = pickerProps;
  return (
    <PickerTrigger {...pickerProps}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        subtitle={options.find((option) => option.value === value).label}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
      />
    </PickerTrigger>
  );
}
