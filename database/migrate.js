import { NewerSchemaError } from '@/domain/errors';

import { initialSchema } from './migrations/001-initialSchema';

// Append-only. PRAGMA user_version holds the number of migrations that have been applied.
const MIGRATIONS = [initialSchema];

/** Configures a newly opened connection and applies each pending migration in a transaction. */
export async function migrateDatabase(connection) {
  // The version is read before any write, so that a newer database is left untouched.
  const { user_version: schemaVersion } = await connection.selectFirst('PRAGMA user_version');
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion, MIGRATIONS.length);
  }

  // A negative cache_size is in KiB. 32 MiB holds the date indexes of 300,000 entries.
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32768;',
  );

  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await connection.runInTransaction(() =>
      connection.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
