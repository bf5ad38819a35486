import { NewerSchemaError } from '@/domain/errors';

import { initialSchema } from './migrations/001-initialSchema';

// Append-only. PRAGMA user_version holds the number of migrations that have been applied.
const MIGRATIONS = [initialSchema];

// A negative cache_size is in KiB, and 32 MiB holds the date indexes of 300,000 entries.
// journal_size_limit shrinks the WAL again after an import has grown it to the database's size.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -32768;`;

/** Configures a newly opened connection and applies each pending migration in a transaction. */
export async function migrateDatabase(connection) {
  // The version is read before any write, so that a newer database is left untouched.
  const { user_version: schemaVersion } = await connection.selectFirst('PRAGMA user_version');
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion, MIGRATIONS.length);
  }

  await connection.executeScript(CONNECTION_PRAGMAS);

  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await connection.runInTransaction(() =>
      connection.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
