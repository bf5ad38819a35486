import { showToast } from '@/context/feedbackStore';
import { SAVE_ERROR_MESSAGE, useRepositoryMutation } from '@/hooks/useRepositoryMutation';

function showUndoToast(mutate, { message, deletedEntries }) {
  async function restoreEntries() {
    const { isSuccess } = await mutate((repository) =>
      repository.writeEntries({ savedEntries: deletedEntries }),
    );
    // The toast holds the only copy of the entries, so a failure offers Undo again.
    if (!isSuccess) showUndoToast(mutate, { message: SAVE_ERROR_MESSAGE, deletedEntries });
  }
  showToast({ message, actionLabel: 'Undo', onAction: restoreEntries });
}

/** Returns showUndoToast({ message, deletedEntries }), whose Undo outlives the calling screen. */
export function useUndoToast() {
  const { mutate } = useRepositoryMutation();
  return (options) => showUndoToast(mutate, options);
}
