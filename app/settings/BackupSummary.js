import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FittedText } from '@/components/FittedText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { countCollections } from '@/domain/backup/format';
import { getLaterDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useEnvironment';

import { hasRecords, RECORD_TYPES } from './recordCounts';

/** Shows what a validated backup holds, beside the currentCounts that it replaces. */
export function BackupSummary({ fileName, records, currentCounts, onChangeFile }) {
  const { formatCount, formatDateAs } = useFormatter();
  const fileCounts = countCollections(records);
  const replacesData = hasRecords(currentCounts);
  const lastDate = findLastEntryDate(records);
  const entriesText = lastDate
    ? `Last entry ${formatDateAs(lastDate, 'monthDayYear')}`
    : 'No entries';

  return (
    <>
      {replacesData && (
        <Notice
          tone="warning"
          message="Importing replaces everything on this phone, including your settings. It cannot be undone."
        />
      )}
      <Card>
        <ListRow
          leading={<IconTile icon="document-text" tone="success" />}
          title={fileName}
          subtitle={`${records.settings.currency} · ${entriesText}`}
        />
        <Divider />
        {replacesData && (
          <Row aria-hidden align="flex-end">
            <Column style={{ flex: 3 }} />
            <ColumnTitle title="On phone" />
            <ColumnTitle title="In file" />
          </Row>
        )}
        {RECORD_TYPES.map(({ name, label }) => (
          <CountRow
            key={name}
            label={label}
            currentText={replacesData ? formatCount(currentCounts[name]) : null}
            fileText={formatCount(fileCounts[name])}
          />
        ))}
      </Card>
      <TextButton label="Choose another file" onPress={onChangeFile} />
    </>
  );
}

/** Returns '' when records has no entries. */
function findLastEntryDate({ spendEntries, resultEntries }) {
  const findLastDate = (entries) =>
    entries.reduce((last, { date }) => getLaterDate(last, date), '');
  return getLaterDate(findLastDate(spendEntries), findLastDate(resultEntries));
}

function ColumnTitle({ title }) {
  return (
    <AppText variant="caption" color="textSecondary" align="right" style={{ flex: 2 }}>
      {title}
    </AppText>
  );
}

function CountRow({ label, currentText, fileText }) {
  const currentLabel = currentText === null ? '' : `, ${currentText} on this phone`;
  return (
    <Row accessible role="group" aria-label={`${label}: ${fileText} in the file${currentLabel}`}>
      <AppText style={{ flex: 3 }}>{label}</AppText>
      {currentText !== null && (
        <Column style={{ flex: 2 }}>
          <FittedText variant="body" color="textSecondary" align="right">
            {currentText}
          </FittedText>
        </Column>
      )}
      <Column style={{ flex: 2 }}>
        <FittedText align="right">{fileText}</FittedText>
      </Column>
    </Row>
  );
}
