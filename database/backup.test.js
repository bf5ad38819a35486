import fc from 'fast-check';

import { CHUNK_SIZE } from '@/domain/backup/forEachChunk';
import { countCollections } from '@/domain/backup/format';
import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { readFixture, readFixtureRecords } from '@/test/backupFixtures';
import { addCampaign } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';
import { openInMemoryDatabase } from '@/test/fakes/openInMemoryDatabase';
import { recordsArbitrary } from '@/test/recordsArbitrary';

let repository;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  await repository.replaceAllRecords(readFixtureRecords());
});

async function exportBackup() {
  const records = await repository.readAllRecords();
  return serializeBackup(records, { exportedAt: '2027-03-18T12:00:00.000Z' });
}

/** Returns the fixture's records with more than two chunks of result entries. */
function createLargeRecords() {
  const records = readFixtureRecords();
  const resultEntries = Array.from({ length: 2 * CHUNK_SIZE + 1 }, (_, index) => ({
    ...records.resultEntries[0],
    id: `entry-${index}`,
  }));
  return { ...records, resultEntries };
}

test('opens a version 1 database with every record', async () => {
  const database = await openInMemoryDatabase();
  await database.execAsync(readFixture('database-v1.sql'));

  const migratedRepository = await createInMemoryRepository({ bytes: database.exportBytes() });

  expect(await migratedRepository.readAllRecords()).toEqual(readFixtureRecords());
});

test('counts the records of each collection', async () => {
  expect(await repository.countRecords()).toEqual(countCollections(readFixtureRecords()));
});

describe('replaceAllRecords', () => {
  test('removes records that the replacement lacks', async () => {
    await addCampaign(repository, { name: 'Added later' });

    await repository.replaceAllRecords(readFixtureRecords());

    expect(await repository.readAllRecords()).toEqual(readFixtureRecords());
  });

  test('keeps the order of entries across chunks', async () => {
    const records = createLargeRecords();

    await repository.replaceAllRecords(records);

    expect((await repository.readAllRecords()).resultEntries).toEqual(records.resultEntries);
  });

  test('rolls back when the last chunk fails', async () => {
    const records = createLargeRecords();
    records.signalDismissals.at(-1).ruleId = 'unknown';

    await expect(repository.replaceAllRecords(records)).rejects.toThrow('CHECK');

    expect(await repository.readAllRecords()).toEqual(readFixtureRecords());
  });

  test('reports increasing progress from 0 to 1', async () => {
    const fractions = [];

    await repository.replaceAllRecords(createLargeRecords(), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    const nonIncreasingFractions = fractions
      .slice(1)
      .filter((next, index) => next <= fractions[index]);
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
    expect(nonIncreasingFractions).toEqual([]);
  });
});

describe('eraseAllRecords', () => {
  test('leaves the records of a new database', async () => {
    const newRepository = await createInMemoryRepository();

    await repository.eraseAllRecords();

    expect(await repository.readAllRecords()).toEqual(await newRepository.readAllRecords());
  });

  test('leaves no erased text in the database file', async () => {
    await repository.eraseAllRecords();

    expect(Buffer.from(repository.database.exportBytes()).includes('Weekly offers')).toBe(false);
  });

  test('keeps every record when the commit fails', async () => {
    repository.failNextWrite();

    await expect(repository.eraseAllRecords()).rejects.toThrow('Injected failure');

    expect(await repository.readAllRecords()).toEqual(readFixtureRecords());
  });
});

test('export, erase, import and export preserve every field of every entity', async () => {
  const indexPlansById = (records) => ({
    ...records,
    budgetPlans: Object.fromEntries(records.budgetPlans.map((plan) => [plan.id, plan])),
  });

  const property = fc.asyncProperty(recordsArbitrary, async (records) => {
    await repository.replaceAllRecords(records);
    const backupText = await exportBackup();

    await repository.eraseAllRecords();
    await repository.replaceAllRecords(await parseBackup(Buffer.from(backupText)));

    expect(indexPlansById(await repository.readAllRecords())).toEqual(indexPlansById(records));
    expect(await exportBackup()).toBe(backupText);
  });
  await fc.assert(property, { seed: 1 });
});
