import { showToast } from '@/context/feedbackStore';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

/** Returns showUndoToast({ message, deletedEntries }), whose Undo outlives the calling screen. */
export function useUndoToast() {
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });

  function restoreEntries(savedEntries) {
    return mutate((repository) => repository.writeEntries({ savedEntries }));
  }

  return ({ message, deletedEntries }) =>
    showToast({ message, actionLabel: 'Undo', onAction: () => restoreEntries(deletedEntries) });
}
