import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/context/feedbackStore';
import { describeDependents } from '@/domain/campaigns/deletionText';
import { useFormatter } from '@/hooks/useEnvironment';

/** Says what goes with the campaign, then calls onDelete, the deleteTarget of useTargetForm. */
export function DeleteCampaignButton({ campaign, budgets, entryCount, onDelete }) {
  const formatter = useFormatter();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${campaign.name}?`,
      message: describeDependents({ entryCount, budgetCount: budgets.length }, formatter),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete({
      writeDeletion: (repository) => repository.deleteCampaign(campaign.id),
      deletedRecords: [campaign, ...budgets],
      toastMessage: 'Campaign deleted',
    });
  }

  return (
    <IconButton
      label="Delete campaign"
      icon="trash-outline"
      variant="danger"
      onPress={confirmDeletion}
    />
  );
}
