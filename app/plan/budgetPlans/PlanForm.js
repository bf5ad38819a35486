import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { FormFrame } from '@/components/screen/FormFrame';
import { showToast } from '@/context/feedbackStore';
import {
  countEmptyRows,
  createInitialValues,
  createPlanFormSchema,
  parseRows,
} from '@/domain/plans/planForm';
import { hasAmount } from '@/domain/plans/planRows';
import { useFormatter, useLocale, useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

import { AllocationList } from './AllocationList';
import { ApplyPlanSheet } from './ApplyPlanSheet';
import { PlanFormFooter } from './PlanFormFooter';
import { useDeletePlan } from './useDeletePlan';

/** data is the result of loadPlanEditor. */
export function PlanForm({ title, data }) {
  const navigation = useNavigation();
  const today = useToday();
  const formatter = useFormatter();
  const { decimalSeparator } = useLocale();
  const { mutate, errorMessage } = useRepositoryMutation();
  const deletePlan = useDeletePlan();
  const [storedPlan] = useState(data.plan);
  const [planToApply, setPlanToApply] = useState(null);
  const [wasApplyRefused, setWasApplyRefused] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const { targets } = data;
  const form = useForm({
    initialValues: createInitialValues(data, today, formatter),
    schema: createPlanFormSchema({ targets, today, decimalSeparator }),
  });
  const rows = parseRows(form.values.amountTexts, targets, decimalSeparator);
  const isAmountMissing = wasApplyRefused && !rows.some(hasAmount);

  async function saveDraft(plan) {
    const { isSuccess } = await mutate((repository) =>
      repository.saveBudgetPlan({ ...plan, id: storedPlan?.id, status: 'draft' }),
    );
    if (!isSuccess) return;
    showToast({ message: 'Draft saved' });
    form.close();
  }

  async function previewPlan(plan) {
    const isApplicable = plan.allocations.some(hasAmount);
    setWasApplyRefused(!isApplicable);
    if (isApplicable) setPlanToApply({ ...plan, id: storedPlan?.id });
  }

  function handleApplied(id) {
    setPlanToApply(null);
    showToast({ message: 'Plan applied' });
    form.close(() => navigation.replace('AppliedPlan', { id }));
  }

  async function handleDelete() {
    if (await deletePlan(storedPlan)) form.close();
  }

  return (
    <FormFrame
      title={title}
      action={
        storedPlan && (
          <IconButton
            label="Delete plan"
            icon="trash-outline"
            variant="danger"
            onPress={handleDelete}
          />
        )
      }
      errorMessage={errorMessage ?? (isAmountMissing ? 'Enter at least one amount to apply' : null)}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      footer={
        <PlanFormFooter
          rows={rows}
          emptyRowCount={countEmptyRows(form.values.amountTexts)}
          onSave={() => form.submit(saveDraft)}
          onApply={() => form.submit(previewPlan)}
        />
      }
    >
      <AllocationList form={form} rows={rows} data={data} footerHeight={footerHeight} />
      {planToApply && (
        <ApplyPlanSheet
          plan={planToApply}
          rows={rows}
          onApplied={handleApplied}
          onClose={() => setPlanToApply(null)}
        />
      )}
    </FormFrame>
  );
}
