import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ProgressDialog } from '@/components/overlay/ProgressDialog';
import { Screen } from '@/components/screen/Screen';
import { InvalidBackupError } from '@/domain/backup/InvalidBackupError';

import { BackupSummary } from './BackupSummary';
import { useRestore } from './useRestore';

export function RestoreScreen() {
  const { backup, fileError, errorMessage, activity, chooseFile, importBackup } = useRestore();

  const footer = backup ? (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label="Import" onPress={importBackup} />
    </>
  ) : (
    <Button label={fileError ? 'Choose another file' : 'Choose file'} onPress={chooseFile} />
  );

  return (
    <Screen title="Import a backup" footer={footer}>
      {backup && <BackupSummary {...backup} onChangeFile={chooseFile} />}
      {fileError && <FileErrorState error={fileError} />}
      {!backup && !fileError && (
        <EmptyState
          icon="document-text-outline"
          badgeIcon="arrow-down"
          title="Bring your data back"
          message="Choose a file exported from Spendlight. You will see what it holds before anything changes."
        />
      )}
      {activity && <ProgressDialog {...activity} />}
    </Screen>
  );
}

function FileErrorState({ error }) {
  const isInvalid = error instanceof InvalidBackupError;
  const cause = isInvalid
    ? error.reason[0].toUpperCase() + error.reason.slice(1)
    : 'If it is in cloud storage, download it to this phone first';
  const title = isInvalid ? 'File not recognised' : 'Could not open the file';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${cause}`);
  }, [title, cause]);

  return (
    <EmptyState
      icon="document-text-outline"
      badgeIcon="alert"
      tone="danger"
      title={title}
      message={`${cause}.\nNothing was changed.`}
    />
  );
}
