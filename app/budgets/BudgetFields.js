import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { AmountField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Row } from '@/components/Stack';
import { listOptions } from '@/constants/options';
import { getMonthPeriod } from '@/domain/budgets/budgetForm';
import { findPeriodPreset } from '@/domain/budgets/budgets';
import { useToday } from '@/hooks/useEnvironment';

const PERIOD_PRESETS = {
  thisMonth: { label: 'This month', getPeriod: (today) => getMonthPeriod(today, 0) },
  nextMonth: { label: 'Next month', getPeriod: (today) => getMonthPeriod(today, 1) },
};

/** The amount and period of a budget. budgetFields is the result of useBudgetFields. */
export function BudgetFields({ form, budgetFields, autoFocus }) {
  const today = useToday();
  const { isOptional, shownBudget, getNotice } = budgetFields;
  const values = form.values.budget;
  const notice = getNotice(values);
  const optionalHint = shownBudget
    ? 'Clear the amount to remove this budget.'
    : 'Leave empty for no budget.';

  const setValues = (changes) =>
    form.setValues(({ budget }) => ({ budget: { ...budget, ...changes } }));
  const getFieldProps = (name) => ({
    value: values[name],
    error: form.errors[`budget.${name}`],
    onChange: (value) => setValues({ [name]: value }),
  });

  return (
    <>
      {isOptional && <SectionHeader title="Budget (optional)" />}
      <AmountField
        label="Budget amount"
        hint={isOptional ? optionalHint : 'The total for the whole period.'}
        autoFocus={autoFocus}
        {...getFieldProps('amount')}
      />
      <ChoiceField
        label="Budget period"
        options={listOptions(PERIOD_PRESETS)}
        value={findPeriodPreset(PERIOD_PRESETS, values, today)}
        onChange={(presetKey) => setValues(PERIOD_PRESETS[presetKey].getPeriod(today))}
        columnCount={2}
      />
      <Row align="flex-start">
        <DateField label="Budget start" isFlexible {...getFieldProps('periodStart')} />
        <DateField
          label="Budget end"
          minimumInitialDate={values.periodStart}
          isFlexible
          {...getFieldProps('periodEnd')}
        />
      </Row>
      {notice && <Notice {...notice} />}
    </>
  );
}
