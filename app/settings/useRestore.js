import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from '@/context/feedbackStore';
import { resetViewState } from '@/context/viewStore';
import { assertBackupSize, parseBackup } from '@/domain/backup/parseBackup';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryTask } from '@/hooks/useRepositoryTask';
import { useServices } from '@/hooks/useServices';

/**
 * The steps of an import. After chooseFile, either `backup` is { fileName, records, currentCounts }
 * or `fileError` is set. `activity` is the { label, progress } of the running step, or null.
 */
export function useRestore() {
  const navigation = useNavigation();
  const { files } = useServices();
  const { runTask, progress: checkProgress } = useRepositoryTask();
  const { mutate, isPending: isImporting, errorMessage } = useRepositoryMutation();
  const [{ backup, fileError, isChecking }, setSelection] = useState({});
  const [importProgress, setImportProgress] = useState(0);

  async function chooseFile() {
    const { value, error } = await runTask(async (repository, onProgress) => {
      const file = await files.pickFile();
      if (!file) return null;
      // This also releases the previous file's records before the next are parsed.
      setSelection({ isChecking: true });
      assertBackupSize(file.byteCount);
      const records = await parseBackup(await file.readBytes(), { onProgress });
      return { fileName: file.name, records, currentCounts: await repository.countRecords() };
    });
    if (value || error) setSelection({ backup: value, fileError: error });
  }

  async function importBackup() {
    const { isSuccess } = await mutate((repository) => {
      setImportProgress(0);
      return repository.replaceAllRecords(backup.records, { onProgress: setImportProgress });
    });
    if (!isSuccess) return;
    resetViewState();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    showToast({ message: 'Backup imported' });
  }

  function getActivity() {
    if (isImporting) return { label: 'Importing your data', progress: importProgress };
    return isChecking ? { label: 'Checking the file', progress: checkProgress ?? 1 } : null;
  }

  return { backup, fileError, errorMessage, activity: getActivity(), chooseFile, importBackup };
}
