import { useNavigation } from '@react-navigation/native';

import { hideToast, requestChoice, showToast } from '@/context/feedbackStore';
import { resetViewState } from '@/context/viewStore';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useServices } from '@/hooks/useServices';

import { hasRecords, listRecordCounts } from './recordCounts';

const EXPORT_ACTION = { value: 'export', label: 'Export a backup first', variant: 'secondary' };
const ERASE_ACTION = { value: 'erase', label: 'Erase everything', variant: 'danger' };

/** requestErasure confirms, erases and returns to onboarding. exportBackup is useBackupExport's. */
export function useDataErasure({ counts, exportBackup }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { files } = useServices();
  const { mutate, isPending } = useRepositoryMutation({ showsErrorToast: true });

  async function confirmErasure() {
    const countTexts = listRecordCounts(counts, formatter);
    const lossText = [countTexts.join(', '), 'your settings'].filter(Boolean).join(' and ');
    const choice = await requestChoice({
      title: 'Erase all data?',
      message: `This deletes ${lossText} from this phone. It cannot be undone.`,
      actions: hasRecords(counts) ? [EXPORT_ACTION, ERASE_ACTION] : [ERASE_ACTION],
    });
    if (choice !== 'export') return choice === 'erase';
    if (!(await exportBackup())) return false;

    // The share may have been cancelled, or its upload may still be reading the cached file.
    const choiceAfterExport = await requestChoice({
      title: 'Is your backup safe?',
      message:
        'Check that the file has arrived where you sent it. Erasing also removes the copy that Spendlight made.',
      actions: [ERASE_ACTION],
    });
    return choiceAfterExport === 'erase';
  }

  async function requestErasure() {
    if (!(await confirmErasure())) return;
    const { isSuccess } = await mutate((repository) => repository.eraseAllRecords());
    if (!isSuccess) return;
    resetViewState();
    // A pending Undo refers to erased records.
    hideToast();
    navigation.getParent().reset({ index: 0, routes: [{ name: 'Onboarding' }] });
    await files.clearCache().catch(() => {
      showToast({ message: 'Data erased, but some exported files could not be removed' });
    });
  }

  return { requestErasure, isErasing: isPending };
}
