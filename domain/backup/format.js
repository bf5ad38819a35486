// The file format is described in docs/backup-format.md. A row is an object in the file, with
// amounts in currency units. A record is its stored form, with amounts in cents.

export const BACKUP_FORMAT = 'spendlight-backup';
export const BACKUP_VERSION = 1;

/** The arrays of a backup. Each refers only to earlier ones. */
export const COLLECTION_NAMES = [
  'channels',
  'campaigns',
  'budgets',
  'spendEntries',
  'resultEntries',
  'budgetPlans',
  'scenarios',
  'signalDismissals',
];

export function getBackupFileName(today) {
  return `${BACKUP_FORMAT}-${today}.json`;
}

/** Returns the length of each collection in records, as repository.countRecords() does. */
export function countCollections(records) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, records[name].length]));
}
