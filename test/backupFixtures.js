import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

/** Returns a new copy of the records that backup-v1.json and database-v1.sql both hold. */
export function readFixtureRecords() {
  return JSON.parse(readFixture('records-v1.json'));
}
