import { showToast } from '@/context/feedbackStore';
import { getBackupFileName } from '@/domain/backup/format';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryTask } from '@/hooks/useRepositoryTask';
import { useServices } from '@/hooks/useServices';

/**
 * exportBackup resolves with whether the share sheet was shown. There is no success message,
 * because the share sheet does not report whether the user kept the file.
 */
export function useBackupExport() {
  const { clock, files } = useServices();
  const today = useToday();
  const { runTask, progress } = useRepositoryTask();

  async function exportBackup() {
    const { value: isShown = false, error } = await runTask(async (repository, onProgress) => {
      const records = await repository.readAllRecords();
      const text = await serializeBackup(records, { exportedAt: clock.getNow(), onProgress });
      const fileName = getBackupFileName(today);
      await files.shareText({ fileName, mimeType: 'application/json', text });
      return true;
    });
    if (error) showToast({ message: 'Could not export — try again' });
    return isShown;
  }

  // The task continues at progress 1 for as long as the share sheet is open.
  return { exportBackup, progress, isPreparing: progress !== null && progress < 1 };
}
