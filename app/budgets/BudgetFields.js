import { ChoiceField } from '@/components/fields/ChoiceField';
import { DateField } from '@/components/fields/DateField';
import { AmountField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Row } from '@/components/Stack';
import { getMonthPeriod } from '@/domain/budgets/budgetForm';
import { useToday } from '@/hooks/useEnvironment';

// Each value is a month offset from today.
const MONTH_OPTIONS = [
  { value: 0, label: 'This month' },
  { value: 1, label: 'Next month' },
];

/** The amount and period of a budget. budgetFields is the result of useBudgetFields. */
export function BudgetFields({ form, budgetFields, autoFocus }) {
  const today = useToday();
  const { isOptional, shownBudget, getNotice } = budgetFields;
  const values = form.values.budget;
  const notice = getNotice(values);
  const optionalHint = shownBudget
    ? 'Clear the amount to remove this budget.'
    : 'Leave empty for no budget.';
  const selectedMonth = MONTH_OPTIONS.find(({ value }) => {
    const { periodStart, periodEnd } = getMonthPeriod(today, value);
    return periodStart === values.periodStart && periodEnd === values.periodEnd;
  });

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
        options={MONTH_OPTIONS}
        value={selectedMonth?.value}
        onChange={(monthOffset) => setValues(getMonthPeriod(today, monthOffset))}
        columnCount={2}
      />
      <Row align="flex-start">
        <DateField label="Budget start" isFlexible {...getFieldProps('periodStart')} />
        <DateField label="Budget end" isFlexible {...getFieldProps('periodEnd')} />
      </Row>
      {notice && <Notice {...notice} />}
    </>
  );
}
