import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { listOptions } from '@/constants/options';
import { findPeriodPreset } from '@/domain/budgets/budgets';
import { changePeriod, rescaleTemplateAmounts } from '@/domain/plans/planForm';
import { isPeriodExpired, PLAN_PERIOD_PRESETS } from '@/domain/plans/planPeriods';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

const DATE_LABELS = { periodStart: 'Start date', periodEnd: 'End date' };

/** A plan's name and period. data is the result of loadPlanEditor. */
export function PlanDetailFields({ form, data }) {
  const today = useToday();
  const formatter = useFormatter();

  function setPeriod(changes) {
    const periodValues = changePeriod(form.values, changes, formatter);
    const amountValues = rescaleTemplateAmounts(form.values, periodValues, data, formatter);
    form.setValues({ ...periodValues, ...amountValues });
  }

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
        value={findPeriodPreset(PLAN_PERIOD_PRESETS, form.values, today)}
        onChange={(presetKey) => setPeriod(PLAN_PERIOD_PRESETS[presetKey].getPeriod(today))}
      />
      <Row align="flex-start">
        {Object.entries(DATE_LABELS).map(([name, label]) => (
          <DateField
            key={name}
            label={label}
            isFlexible
            minimumInitialDate={form.values.periodStart}
            {...form.getFieldProps(name)}
            onChange={(date) => setPeriod({ [name]: date })}
          />
        ))}
      </Row>
    </Column>
  );
}
