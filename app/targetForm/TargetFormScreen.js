import { Button } from '@/components/Button';
import { ProgressDialog } from '@/components/overlay/ProgressDialog';
import { FormScreen } from '@/components/screen/FormScreen';
import { SetupProgress } from '@/components/SetupProgress';

import { BudgetFields } from '../budgets/BudgetFields';

/**
 * A FormScreen whose children precede the budget fields. targetForm is the result of
 * useTargetForm, and setupStep is a SetupProgress step during first use.
 */
export function TargetFormScreen({ targetForm, setupStep, children, ...frameProps }) {
  const { form, budgetFields, isPending, isDeleting, errorMessage, submitForm } = targetForm;
  const saveLabel = setupStep ? 'Save and continue' : 'Save';
  return (
    <FormScreen
      {...frameProps}
      form={form}
      errorMessage={errorMessage}
      footer={
        <Button label={saveLabel} isPending={isPending && !isDeleting} onPress={submitForm} />
      }
    >
      {setupStep && <SetupProgress step={setupStep} />}
      {children}
      <BudgetFields form={form} budgetFields={budgetFields} />
      {isDeleting && <ProgressDialog label="Deleting" />}
    </FormScreen>
  );
}
