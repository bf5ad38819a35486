import * as z from 'zod';

import { Button } from '@/components/Button';
import { FormScreen, LoadingFormScreen } from '@/components/screen/FormScreen';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { showToast } from '@/context/feedbackStore';
import { getBudgetFieldValues } from '@/domain/budgets/budgetForm';
import { describeBudget } from '@/domain/budgets/budgetText';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { BudgetFields } from './BudgetFields';
import { loadBudgetForm } from './loadBudgetForm';
import { TargetRow } from './TargetRow';
import { useBudgetFields } from './useBudgetFields';

/** params is { targetType, targetId, id?, draft? }. draft prefills a new budget. */
export function BudgetFormScreen({ route: { params } }) {
  const { id, targetType, targetId } = params;
  const query = useRepositoryQuery(loadBudgetForm, { targetType, targetId, today: useToday() });
  const title = id ? 'Edit budget' : 'New budget';

  if (!query.data) return <LoadingFormScreen title={title} query={query} />;
  if (!query.data.target) return <MissingRecordScreen recordName="Budget" />;
  return <BudgetForm title={title} {...params} {...query.data} />;
}

function BudgetForm({ title, id, targetType, draft, target, budgets }) {
  const formatter = useFormatter();
  const today = useToday();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const shownBudget = budgets.find((budget) => budget.id === id) ?? null;
  const budgetFields = useBudgetFields(
    { budgets, shownBudget, movesShownBudget: true },
    { isOptional: false },
  );
  const form = useForm({
    initialValues: {
      budget: draft ? getBudgetFieldValues(draft, today, formatter) : budgetFields.initialValues,
    },
    schema: z.object({ budget: budgetFields.schema }),
  });

  async function saveBudget({ budget }) {
    const change = await budgetFields.confirmChange(budget);
    if (!change) return;
    const { isSuccess } = await mutate((repository) =>
      repository.saveBudget({ ...change.budget, targetType, targetId: target.id }),
    );
    if (!isSuccess) return;
    // The previous screen may be showing another period.
    if (!change.budget.id) showToast({ message: `Added ${describeBudget(budget, formatter)}` });
    form.close();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      errorMessage={errorMessage}
      footer={<Button label="Save" isPending={isPending} onPress={() => form.submit(saveBudget)} />}
    >
      <TargetRow targetType={targetType} name={target.name} source={target} />
      <BudgetFields form={form} budgetFields={budgetFields} autoFocus={!id && !draft} />
    </FormScreen>
  );
}
