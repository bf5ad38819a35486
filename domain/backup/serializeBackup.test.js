import { readFixture, readFixtureRecords } from '@/test/backupFixtures';

import { getBackupFileName } from './format';
import { serializeBackup } from './serializeBackup';

test('writes the version 1 format', async () => {
  const expectedBackup = JSON.parse(readFixture('backup-v1.json'));
  const { exportedAt } = expectedBackup;

  const text = await serializeBackup(readFixtureRecords(), { exportedAt });

  expect(JSON.parse(text)).toEqual(expectedBackup);
});

test('names the file after the date', () => {
  expect(getBackupFileName('2027-03-18')).toBe('spendlight-backup-2027-03-18.json');
});
