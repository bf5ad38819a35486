import { MAX_BACKUP_BYTES } from '@/constants/limits';

import { createConsistencyChecker } from './createConsistencyChecker';
import { describeIssue } from './describeIssue';
import { forEachChunk } from './forEachChunk';
import { BACKUP_FORMAT, BACKUP_VERSION, COLLECTION_NAMES } from './format';
import { InvalidBackupError } from './InvalidBackupError';
import { ROW_SCHEMAS, settingsSchema } from './rowSchemas';

const ROW_LABELS = {
  channels: 'channel',
  campaigns: 'campaign',
  budgets: 'budget',
  spendEntries: 'spend entry',
  resultEntries: 'result entry',
  budgetPlans: 'budget plan',
  scenarios: 'scenario',
  signalDismissals: 'dismissed signal',
};

/** Throws InvalidBackupError for a file over MAX_BACKUP_BYTES. Call it before reading the file. */
export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new InvalidBackupError(`larger than ${MAX_BACKUP_BYTES / 1_000_000} MB`);
  }
}

/**
 * Returns the records in bytes, a Uint8Array, or throws InvalidBackupError at the first problem.
 * onProgress receives the validated fraction.
 */
export async function parseBackup(bytes, { onProgress } = {}) {
  assertBackupSize(bytes.length);
  const backup = parseJson(decodeText(bytes));
  assertStructure(backup);

  const records = {
    settings: parseSettings(backup.settings),
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
  };
  const checker = createConsistencyChecker();

  function parseRows(name, rows, startIndex) {
    rows.forEach((row, index) => {
      const { data: record, error } = ROW_SCHEMAS[name].safeParse(row);
      const problem = error
        ? describeIssue(error.issues[0], row)
        : checker.checkRecord(name, record);
      if (problem) {
        throw new InvalidBackupError(`${ROW_LABELS[name]} ${startIndex + index + 1} ${problem}`);
      }
      records[name].push(record);
    });
  }
  await forEachChunk(backup, parseRows, onProgress);

  const signalDismissals = records.signalDismissals.map((dismissal) => ({
    ...dismissal,
    targetType: checker.getTargetType(dismissal.targetId),
  }));
  return { ...records, signalDismissals };
}

function decodeText(bytes) {
  try {
    // Without `fatal`, another encoding would restore names with replacement characters.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InvalidBackupError('not a UTF-8 text file', { cause });
  }
}

function parseJson(text) {
  if (text.trim() === '') throw new InvalidBackupError('the file is empty');
  try {
    return JSON.parse(text);
  } catch (cause) {
    const isBackup = text.includes(`"${BACKUP_FORMAT}"`);
    const reason = isBackup ? 'the file is incomplete or damaged' : 'not a Spendlight backup';
    throw new InvalidBackupError(reason, { cause });
  }
}

function assertStructure(backup) {
  if (backup?.format !== BACKUP_FORMAT) throw new InvalidBackupError('not a Spendlight backup');
  if (backup.version > BACKUP_VERSION) throw new InvalidBackupError('made by a newer version');
  if (backup.version !== BACKUP_VERSION) throw new InvalidBackupError('made by an unknown version');
  const missingName = COLLECTION_NAMES.find((name) => !Array.isArray(backup[name]));
  if (missingName) throw new InvalidBackupError(`the ${ROW_LABELS[missingName]} list is missing`);
}

function parseSettings(row) {
  if (!row) throw new InvalidBackupError('the settings are missing');
  const { data: settings, error } = settingsSchema.safeParse(row);
  if (error) {
    throw new InvalidBackupError(`the settings section ${describeIssue(error.issues[0], row)}`);
  }
  // A restore always continues on the dashboard.
  return { ...settings, onboarded: true };
}
