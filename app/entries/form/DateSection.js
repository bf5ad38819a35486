import { useState } from 'react';

import { DatePickerDialog } from '@/components/fields/DatePickerDialog';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { addDays, getTrailingRange } from '@/domain/dates';
import { getValuesRange } from '@/domain/entries/entryForm';
import { getMaximumEntryDate } from '@/domain/fieldSchemas';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

import { ChipGrid } from './ChipGrid';
import { DistributionFields } from './DistributionFields';
import { CampaignDatesNotice } from './EntryNotices';

const INITIAL_RANGE_DAY_COUNT = 7;
const PICKED_DATE = 'picked';

/** One date, or with canDistribute a range over which the figure is distributed. */
export function DateSection({ form, campaign, canDistribute }) {
  const { date, range } = form.values;

  function toggleRange() {
    form.setValues({ range: range ? null : getTrailingRange(date, INITIAL_RANGE_DAY_COUNT) });
  }

  return (
    <Column gap="sm">
      {range ? <DistributionFields form={form} /> : <DateChips {...form.getFieldProps('date')} />}
      {campaign && <CampaignDatesNotice campaign={campaign} range={getValuesRange(form.values)} />}
      {canDistribute && (
        <Row>
          <TextButton
            label={range ? 'Use a single date' : 'Spread over dates'}
            icon={range ? 'today-outline' : 'layers-outline'}
            onPress={toggleRange}
          />
        </Row>
      )}
    </Column>
  );
}

function DateChips({ value, error, onChange }) {
  const today = useToday();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const isPicked = value !== today && value !== yesterday;
  const options = [
    { value: today, label: 'Today' },
    { value: yesterday, label: 'Yesterday' },
    { value: PICKED_DATE, label: isPicked ? formatDate(value) : 'Pick', icon: 'calendar' },
  ];

  return (
    <>
      <ChipGrid
        label="Date"
        options={options}
        value={isPicked ? PICKED_DATE : value}
        error={error}
        onChange={(choice) => (choice === PICKED_DATE ? setIsPickerOpen(true) : onChange(choice))}
      />
      {isPickerOpen && (
        <DatePickerDialog
          title="Date"
          value={value}
          maximumDate={getMaximumEntryDate(today)}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
