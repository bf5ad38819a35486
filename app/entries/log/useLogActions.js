import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { requestChoice, showToast } from '@/context/feedbackStore';
import { getLogChanges, hasLogChanges } from '@/domain/entries/dailyLogChanges';
import { useFormatter } from '@/hooks/useEnvironment';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

import { useUndoToast } from '../useUndoToast';

const UNSAVED_DAY_ACTIONS = [
  { value: 'save', label: 'Save and switch day', variant: 'primary' },
  { value: 'discard', label: 'Discard', variant: 'danger' },
];

/** Saves the edits of date, and guards them when the user leaves or changes the date. */
export function useLogActions({ store, rows, schemas, date, onDateChange, onInvalidField }) {
  const { formatCountOf, formatDateWithWeekday } = useFormatter();
  const showUndoToast = useUndoToast();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const getChanges = ({ editsByCampaignId }) => getLogChanges({ rows, editsByCampaignId, schemas });
  const isDirty = useStore(store, (state) => hasLogChanges(getChanges(state)));
  const { leaveScreen } = useLeaveGuard(isDirty);
  // Until rows reload, a second save would insert the new entries again.
  const isClosedRef = useRef(false);
  const dateText = formatDateWithWeekday(date);

  /** Resolves with whether the stored entries now match the fields. */
  async function saveEdits() {
    const changes = getChanges(store.getState());
    const { invalidFields, savedEntries, deletedEntries } = changes;
    if (!hasLogChanges(changes)) return true;
    if (invalidFields.length > 0) {
      store.setState({ showsErrors: true });
      onInvalidField(invalidFields[0]);
      return false;
    }

    const { isSuccess } = await mutate((repository) =>
      repository.writeEntries({ savedEntries, deletedEntries }),
    );
    if (isSuccess) showSavedToast(deletedEntries);
    return isSuccess;
  }

  function showSavedToast(deletedEntries) {
    if (deletedEntries.length === 0) {
      showToast({ message: `Saved ${dateText}` });
      return;
    }
    const countText = formatCountOf(deletedEntries.length, 'entry', 'entries');
    showUndoToast({ message: `Saved. ${countText} deleted`, deletedEntries });
  }

  async function saveAndClose() {
    if (isClosedRef.current || !(await saveEdits())) return;
    isClosedRef.current = true;
    leaveScreen();
  }

  /** Resolves with whether the edits were saved or discarded. */
  async function resolveEdits() {
    const choice = await requestChoice({
      title: `Save ${dateText} first?`,
      message: 'What you typed for this day has not been saved.',
      actions: UNSAVED_DAY_ACTIONS,
      cancelLabel: 'Keep editing',
    });
    return choice === 'save' ? saveEdits() : choice === 'discard';
  }

  async function selectDate(nextDate) {
    if (nextDate === date || isPending) return;
    if (isDirty && !(await resolveEdits())) return;
    Keyboard.dismiss();
    store.getState().resetEdits();
    onDateChange(nextDate);
  }

  return { saveAndClose, selectDate, isPending, errorMessage };
}
