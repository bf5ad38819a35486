import { IconButton } from '@/components/IconButton';
import { requestConfirmation, showToast } from '@/context/feedbackStore';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

export function DeleteScenarioButton({ scenario: { id, name }, onDeleted }) {
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });

  async function deleteScenario() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this scenario?',
      message: `“${name}” will be deleted. Your figures stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSuccess } = await mutate((repository) => repository.deleteScenario(id));
    if (!isSuccess) return;
    showToast({ message: 'Scenario deleted' });
    onDeleted();
  }

  return (
    <IconButton
      label="Delete scenario"
      icon="trash-outline"
      variant="header"
      onPress={deleteScenario}
    />
  );
}
