import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { listOptions } from '@/constants/options';
import { changePeriod } from '@/domain/plans/planForm';
import { findPeriodPreset, isPeriodExpired, PLAN_PERIOD_PRESETS } from '@/domain/plans/planPeriods';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

const DATE_LABELS = { periodStart: 'Start date', periodEnd: 'End date' };

/** A plan's name and period. */
export function PlanDetailFields({ form }) {
  const today = useToday();
  const formatter = useFormatter();
  const setPeriod = (changes) => form.setValues(changePeriod(form.values, changes, formatter));

  return (
    <Column gap="md">
      {isPeriodExpired(form.values, today) && (
        <Notice
          tone="warning"
          message="This plan’s period has run out. To save or apply it, choose a period that ends after today."
        />
      )}
      <TextField label="Name" enterKeyHint="done" {...form.getFieldProps('name')} />
      <ChoiceField
        label="Period"
        options={listOptions(PLAN_PERIOD_PRESETS)}
        columnCount={2}
        value={findPeriodPreset(form.values, today)}
        onChange={(presetKey) => setPeriod(PLAN_PERIOD_PRESETS[presetKey].getPeriod(today))}
      />
      <Row align="flex-start">
        {Object.entries(DATE_LABELS).map(([name, label]) => (
          <DateField
            key={name}
            label={label}
            isFlexible
            {...form.getFieldProps(name)}
            onChange={(date) => setPeriod({ [name]: date })}
          />
        ))}
      </Row>
    </Column>
  );
}
