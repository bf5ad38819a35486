import { requestConfirmation, showToast } from '@/context/feedbackStore';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

/** Returns deletePlan(plan), which asks first and resolves with whether the plan was deleted. */
export function useDeletePlan() {
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });

  return async function deletePlan({ id, name, status }) {
    const consequence =
      status === 'applied' ? 'The budgets that it set stay in place.' : 'No budget will change.';
    const isConfirmed = await requestConfirmation({
      title: 'Delete this plan?',
      message: `“${name}” will be deleted. ${consequence}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { isSuccess } = await mutate((repository) => repository.deleteBudgetPlan(id));
    if (isSuccess) showToast({ message: 'Plan deleted' });
    return isSuccess;
  };
}
