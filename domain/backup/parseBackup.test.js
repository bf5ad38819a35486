import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { readFixture, readFixtureRecords } from '@/test/backupFixtures';

import { CHUNK_SIZE } from './forEachChunk';
import { InvalidBackupError } from './InvalidBackupError';
import { parseBackup } from './parseBackup';

const BACKUP_TEXT = readFixture('backup-v1.json');
const { channels, campaigns, budgets, spendEntries } = JSON.parse(BACKUP_TEXT);

const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
const UNKNOWN_ID = createId(0);

/** Returns the fixture's bytes with the value at a dotted path replaced. undefined removes it. */
function createBackupWith(path, value) {
  const backup = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return Buffer.from(JSON.stringify(backup));
}

function createSpendRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...spendEntries[0],
    id: createId(index),
  }));
}

function transformObjects(transform) {
  const isObject = (value) => value?.constructor === Object;
  return JSON.stringify(JSON.parse(BACKUP_TEXT), (_, value) =>
    isObject(value) ? transform(value) : value,
  );
}

test('reads every record of a version 1 backup', async () => {
  expect(await parseBackup(Buffer.from(BACKUP_TEXT))).toEqual(readFixtureRecords());
});

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  ['reordered keys', transformObjects((row) => Object.fromEntries(Object.entries(row).reverse()))],
  ['a UTC offset', BACKUP_TEXT.replaceAll('T00:00:00.000Z', 'T05:30:00+05:30')],
  ['unknown keys', transformObjects((row) => ({ ...row, comment: 'Ignored' }))],
])('reads the same records from a file with %s', async (_, text) => {
  expect(await parseBackup(Buffer.from(text))).toEqual(readFixtureRecords());
});

test('sets onboarded to true', async () => {
  const { settings } = await parseBackup(createBackupWith('settings.onboarded', false));

  expect(settings.onboarded).toBe(true);
});

test('throws InvalidBackupError', async () => {
  await expect(parseBackup(Buffer.from('{}'))).rejects.toBeInstanceOf(InvalidBackupError);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'the file is empty'],
  ['a truncated file', Buffer.from(BACKUP_TEXT.slice(0, -40)), 'the file is incomplete or damaged'],
  ['a CSV file', Buffer.from('date,amount\n2027-03-18,100\n'), 'not a Spendlight backup'],
  ['foreign JSON', Buffer.from('{"version":1}'), 'not a Spendlight backup'],
  ['JSON null', Buffer.from('null'), 'not a Spendlight backup'],
  ['a Latin-1 file', Buffer.from(BACKUP_TEXT, 'latin1'), 'not a UTF-8 text file'],
  ['a file over MAX_BACKUP_BYTES', Buffer.alloc(MAX_BACKUP_BYTES + 1), 'larger than 100 MB'],
])('rejects %s', async (_, bytes, reason) => {
  await expect(parseBackup(bytes)).rejects.toMatchObject({ reason });
});

test.each([
  ['version', 2, 'made by a newer version'],
  ['version', undefined, 'made by an unknown version'],
  ['settings', undefined, 'the settings are missing'],
  ['settings.currency', 'euro', 'the settings section has an invalid currency'],
  ['scenarios', undefined, 'the scenario list is missing'],
  ['channels.0', null, 'channel 1 is damaged'],
  ['channels.0.id', '7', 'channel 1 has an invalid ID'],
  ['channels.0.name', 'CAFE\u0301 NEWSLETTER ', 'channel 2 has the same name as another'],
  ['channels.0.name', 'x'.repeat(41), 'channel 1 has a name that is too long'],
  ['channels.0.name', '', 'channel 1 has no name'],
  ['channels.0.name', '\0Meta', 'channel 1 has an invalid name'],
  ['campaigns.0.id', channels[0].id, 'campaign 1 has the same ID as a channel'],
  ['campaigns.1.channelId', UNKNOWN_ID, 'campaign 2 has no channel'],
  ['campaigns.0.endDate', '2025-02-28', 'campaign 1 ends before it starts'],
  ['campaigns.0.startDate', '31/01/2025', 'campaign 1 has an invalid start date'],
  ['budgets.0.targetId', campaigns[0].id, 'budget 1 has no channel'],
  ['budgets.0.periodEnd', '2025-02-28', 'budget 1 ends before it starts'],
  ['budgets.0.periodEnd', undefined, 'budget 1 has no end date'],
  [
    'budgets.2',
    { ...budgets[0], id: UNKNOWN_ID, periodStart: '2025-03-31', periodEnd: '2025-04-30' },
    'budget 3 overlaps another budget of the same channel',
  ],
  ['spendEntries.1.id', spendEntries[0].id, 'spend entry 2 has the same ID as another'],
  ['spendEntries.2.campaignId', UNKNOWN_ID, 'spend entry 3 has no campaign'],
  ['spendEntries.0.date', '2025-02-29', 'spend entry 1 has an invalid date'],
  ['spendEntries.0.amount', 19.999, 'spend entry 1 has an amount with more than 2 decimals'],
  ['spendEntries.0.amount', 0, 'spend entry 1 has an invalid amount'],
  ['spendEntries.0.amount', 999_999_999.01, 'spend entry 1 has an invalid amount'],
  ['spendEntries.0.amount', '19.99', 'spend entry 1 has an invalid amount'],
  ['spendEntries.0.amount', null, 'spend entry 1 has no amount'],
  ['resultEntries.0.quantity', 1.5, 'result entry 1 has an invalid quantity'],
  ['resultEntries.0.type', 'clicks', 'result entry 1 has revenue but no sales'],
  ['budgetPlans.0.allocations.0', null, 'budget plan 1 has no allocation'],
  [
    'budgetPlans.0.allocations.0.targetId',
    UNKNOWN_ID,
    'budget plan 1 has an allocation with no channel',
  ],
  [
    'budgetPlans.1.allocations.1',
    { targetType: 'channel', targetId: channels[0].id, amount: 1 },
    'budget plan 2 lists the same channel twice',
  ],
  ['scenarios.0.targetId', UNKNOWN_ID, 'scenario 1 has no campaign'],
  ['scenarios.0.budgetChangePct', 501, 'scenario 1 has an invalid budget change'],
  ['signalDismissals.0.targetId', UNKNOWN_ID, 'dismissed signal 1 has no channel or campaign'],
])('rejects %s set to %j', async (path, value, reason) => {
  await expect(parseBackup(createBackupWith(path, value))).rejects.toMatchObject({ reason });
});

test('names the first invalid row by its position in the whole collection', async () => {
  const rows = [...createSpendRows(CHUNK_SIZE + 1), null, null];

  await expect(parseBackup(createBackupWith('spendEntries', rows))).rejects.toMatchObject({
    reason: `spend entry ${CHUNK_SIZE + 2} is damaged`,
  });
});

test('yields to the event loop between chunks', async () => {
  const bytes = createBackupWith('spendEntries', createSpendRows(CHUNK_SIZE + 1));
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await parseBackup(bytes);

  expect(handleTimeout).toHaveBeenCalled();
});
