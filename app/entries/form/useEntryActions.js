import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { requestChoice, showToast } from '@/context/feedbackStore';
import { applyEntryChanges, getEntriesRange } from '@/domain/entries/entries';
import { clearTextValues } from '@/domain/entries/entryForm';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';

import { useUndoToast } from '../useUndoToast';
import { describeEntriesTotal } from './entryText';

/** The writes of the entry form. entry is the stored entry, or null for a new one. */
export function useEntryActions({
  form,
  params: { entryType, isSetup },
  entry,
  batchEntries,
  replacedEntries,
}) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const showUndoToast = useUndoToast();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const [isClosing, setIsClosing] = useState(false);

  function closeForm() {
    setIsClosing(true);
    form.close();
  }

  function submitEntries(onSaved) {
    return form.submit(async (entries) => {
      const { isSuccess } = await mutate((repository) =>
        entry
          ? repository.writeEntries({ savedEntries: [applyEntryChanges(entry, entries[0])] })
          : repository.addEntries(entries, replacedEntries),
      );
      if (!isSuccess) return;
      const suffix = entries.length > 1 ? ` over ${entries.length} days` : '';
      onSaved(`Saved ${describeEntriesTotal(entries, formatter)}${suffix}`);
    });
  }

  function saveAndClose() {
    const { campaignId, date } = form.values;
    const resultParams = { entryType: 'result', campaignId, date };
    const setupToast = {
      message: 'Saved. What came back?',
      actionLabel: 'Add result',
      // navigate would change the params of an entry form that is open by then.
      onAction: () => navigation.push('EntryForm', resultParams),
    };
    return submitEntries((message) => {
      showToast(isSetup ? setupToast : { message });
      closeForm();
    });
  }

  function saveAndReset(onReset) {
    return submitEntries((message) => {
      showToast({ message });
      form.reset(clearTextValues(entryType, form.values));
      onReset();
    });
  }

  async function deleteEntry() {
    if (isClosing) return;
    const deletedEntries =
      batchEntries.length > 1
        ? await requestDeletedEntries(entry, batchEntries, formatter)
        : [entry];
    if (!deletedEntries) return;
    const { isSuccess } = await mutate((repository) => repository.writeEntries({ deletedEntries }));
    if (!isSuccess) return;
    const subject = deletedEntries.length > 1 ? `${deletedEntries.length} entries` : 'Entry';
    showUndoToast({ message: `${subject} deleted`, deletedEntries });
    closeForm();
  }

  return { saveAndClose, saveAndReset, deleteEntry, isPending, isClosing, errorMessage };
}

/** Resolves with [entry] or with batchEntries, or with null when the user cancels. */
function requestDeletedEntries(entry, batchEntries, formatter) {
  const totalText = describeEntriesTotal(batchEntries, formatter);
  const rangeText = formatter.formatRange(getEntriesRange(batchEntries));
  return requestChoice({
    title: 'Delete one day or all?',
    message: `This entry is part of ${totalText} spread over ${rangeText}.`,
    actions: [
      { value: [entry], label: 'Delete this day only', variant: 'danger' },
      { value: batchEntries, label: `Delete all ${batchEntries.length} days`, variant: 'danger' },
    ],
  });
}
