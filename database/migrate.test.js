import { NewerSchemaError } from '@/domain/errors';
import { addChannel } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import { openInMemoryDatabase } from '@/test/fakes/openInMemoryDatabase';

import { createConnection } from './connection';
import { migrateDatabase } from './migrate';

let database;
let connection;

beforeEach(async () => {
  database = await openInMemoryDatabase();
  connection = createConnection({ database });
});

test('keeps the records of a database that is reopened', async () => {
  const repository = await createInMemoryRepository();
  const id = await addChannel(repository);

  const reopenedRepository = await createInMemoryRepository({
    bytes: repository.database.exportBytes(),
  });

  expect(await reopenedRepository.listChannels()).toMatchObject([{ id }]);
});

test('enables foreign keys on a database with no pending migration', async () => {
  await migrateDatabase(connection);
  await database.execAsync('PRAGMA foreign_keys = OFF');

  await migrateDatabase(connection);

  expect(await database.getAllAsync('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('rolls back the schema and its version when a migration fails', async () => {
  database.failNextCommit();

  await expect(migrateDatabase(connection)).rejects.toThrow('Injected failure');

  expect(await database.getAllAsync('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await database.getAllAsync('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('refuses a newer database and leaves it byte-identical', async () => {
  await database.execAsync('CREATE TABLE future (id); PRAGMA user_version = 999;');
  const originalBytes = database.exportBytes();

  await expect(migrateDatabase(connection)).rejects.toThrow(NewerSchemaError);

  expect(database.exportBytes()).toEqual(originalBytes);
});

test('refuses a file that is not a database', async () => {
  const bytes = new Uint8Array(4096).fill(1);

  await expect(createInMemoryRepository({ bytes })).rejects.toThrow('not a database');
});
