import { useState } from 'react';

import { listOptions } from '@/constants/options';
import { customRangeSchema, getFieldErrors } from '@/domain/fieldSchemas';
import { RANGE_PRESETS } from '@/domain/reportingPeriod';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';

import { Button } from '../Button';
import { ChoiceField } from '../fields/ChoiceField';
import { DateField } from '../fields/DateField';
import { Sheet } from '../overlay/Sheet';
import { Row } from '../Stack';

/** Changes the shared date range to a preset, or to dates that the user picks. */
export function RangeSheet({ onClose }) {
  const { range, preset, selectPreset, selectCustomRange } = useReportingPeriod();
  const [draftRange, setDraftRange] = useState(range);
  const [errors, setErrors] = useState({});

  function handlePresetChange(nextPreset) {
    selectPreset(nextPreset);
    onClose();
  }

  function updateDraftRange(changes) {
    setDraftRange({ ...draftRange, ...changes });
    setErrors({});
  }

  function handleApply() {
    const { error } = customRangeSchema.safeParse(draftRange);
    if (error) {
      setErrors(getFieldErrors(error));
      return;
    }
    selectCustomRange(draftRange);
    onClose();
  }

  return (
    <Sheet
      title="Date range"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={handleApply} />}
    >
      <ChoiceField
        label="Quick ranges"
        options={listOptions(RANGE_PRESETS)}
        value={preset}
        onChange={handlePresetChange}
        columnCount={3}
      />
      <Row align="flex-start">
        <DateField
          label="From"
          value={draftRange.startDate}
          onChange={(startDate) => updateDraftRange({ startDate })}
          isFlexible
        />
        <DateField
          label="To"
          minimumInitialDate={draftRange.startDate}
          value={draftRange.endDate}
          error={errors.endDate}
          onChange={(endDate) => updateDraftRange({ endDate })}
          isFlexible
        />
      </Row>
    </Sheet>
  );
}
