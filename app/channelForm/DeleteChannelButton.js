import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { requestChoice, requestConfirmation } from '@/context/feedbackStore';
import { describeDependents } from '@/domain/campaigns/deletionText';
import { useFormatter } from '@/hooks/useEnvironment';

import { getChannelOption } from './getChannelOption';

const MOVE_ACTION = { value: 'move', label: 'Move campaigns', variant: 'primary' };
const DELETE_ACTION = { value: 'delete', label: 'Delete campaigns too', variant: 'danger' };

/**
 * Asks what becomes of the channel's campaigns, then calls onDelete, the deleteTarget of
 * useTargetForm. dependents is that of loadChannelForm.
 */
export function DeleteChannelButton({ channel, otherChannels, dependents, onDelete }) {
  const { campaigns, ownBudgets, allBudgets, entryCount } = dependents;
  const formatter = useFormatter();
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const title = `Delete ${channel.name}?`;
  const campaignsText = formatter.formatCountOf(campaigns.length, 'campaign');
  const ownDependentsText = describeDependents({ budgetCount: ownBudgets.length }, formatter);

  const deleteChannel = (deletion) => onDelete({ ...deletion, toastMessage: 'Channel deleted' });

  async function deleteEmptyChannel() {
    const dialog = { title, message: ownDependentsText, confirmLabel: 'Delete' };
    if (!(await requestConfirmation({ ...dialog, isDestructive: true }))) return;
    deleteChannel({
      writeDeletion: (repository) => repository.deleteChannel(channel.id),
      deletedRecords: [channel, ...ownBudgets],
    });
  }

  async function chooseCampaignOutcome() {
    const canMove = otherChannels.length > 0;
    const counts = { campaignCount: campaigns.length, entryCount, budgetCount: allBudgets.length };
    const advice = canMove
      ? 'To keep campaigns and their entries, move them to another channel.'
      : 'To keep campaigns and their entries, first add another channel to move them to.';
    const choice = await requestChoice({
      title,
      message: `${describeDependents(counts, formatter)}\n\n${advice}`,
      actions: canMove ? [MOVE_ACTION, DELETE_ACTION] : [DELETE_ACTION],
    });
    if (choice === 'move') setIsChoosingDestination(true);
    if (choice !== 'delete') return;
    deleteChannel({
      writeDeletion: (repository) => repository.deleteChannelWithCampaigns(channel.id),
      deletedRecords: [channel, ...campaigns, ...allBudgets],
    });
  }

  async function moveCampaignsAndDelete(destinationId) {
    const destination = otherChannels.find(({ id }) => id === destinationId);
    const isConfirmed = await requestConfirmation({
      title: `Move ${campaignsText} to ${destination.name}?`,
      message: `Every entry and campaign budget moves too.\n\n${channel.name} is then deleted. ${ownDependentsText}`,
      confirmLabel: 'Move and delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteChannel({
      writeDeletion: (repository) =>
        repository.reassignCampaignsAndDeleteChannel(channel.id, destinationId),
      deletedRecords: [channel, ...ownBudgets],
    });
  }

  return (
    <>
      <IconButton
        label="Delete channel"
        icon="trash-outline"
        variant="danger"
        onPress={campaigns.length === 0 ? deleteEmptyChannel : chooseCampaignOutcome}
      />
      {isChoosingDestination && (
        <OptionSheet
          title={`Move ${campaignsText} to`}
          options={otherChannels.map(getChannelOption)}
          onSelect={moveCampaignsAndDelete}
          onClose={() => setIsChoosingDestination(false)}
        />
      )}
    </>
  );
}
