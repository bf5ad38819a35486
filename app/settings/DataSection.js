import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressDialog } from '@/components/overlay/ProgressDialog';
import { SectionHeader } from '@/components/SectionHeader';

import { RowGroup } from './RowGroup';
import { useBackupExport } from './useBackupExport';
import { useDataErasure } from './useDataErasure';

export function DataSection({ counts }) {
  const navigation = useNavigation();
  const { exportBackup, isPreparing, progress } = useBackupExport();
  const { requestErasure, isErasing } = useDataErasure({ counts, exportBackup });

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <ListRow
          aria-label="Export all data"
          leading={<IconTile icon="share-outline" tone="success" />}
          title="Export all data"
          subtitle="One backup file with everything"
          onPress={exportBackup}
        />
        <ListRow
          aria-label="Import a backup"
          leading={<IconTile icon="download-outline" tone="info" />}
          title="Import a backup"
          subtitle="Replaces your current data"
          hasChevron
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          aria-label="Erase all data"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Erase all data"
          titleColor="danger"
          subtitle="Start again from nothing"
          onPress={requestErasure}
        />
      </RowGroup>
      <Notice message="There is no account to restore from. Export regularly and keep the file somewhere safe." />
      {isPreparing && <ProgressDialog label="Preparing your backup" progress={progress} />}
      {isErasing && <ProgressDialog label="Erasing your data" />}
    </>
  );
}
