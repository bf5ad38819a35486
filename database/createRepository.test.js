import { addCampaign, addChannel, addSpendEntry, saveSettings } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

let repository;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  await saveSettings(repository);
});

test('rolls back a command that fails before its commit', async () => {
  repository.failNextWrite();

  await expect(addChannel(repository)).rejects.toThrow('Injected failure');

  expect(await repository.listChannels()).toEqual([]);
});

test('runs a query after the command that was enqueued before it', async () => {
  const campaignId = await addCampaign(repository);

  const [, totals] = await Promise.all([
    addSpendEntry(repository, { campaignId, amountCents: 1999 }),
    repository.getTotals({}),
  ]);

  expect(totals.spendCents).toBe(1999);
});

test('notifies a subscriber once per commit', async () => {
  const listener = jest.fn();
  repository.subscribe(listener);

  await addChannel(repository);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('resolves eraseAllRecords when compaction fails after the commit', async () => {
  const { execAsync } = repository.database;
  repository.database.execAsync = (sql) =>
    sql.includes('VACUUM') ? Promise.reject(new Error('Injected failure')) : execAsync(sql);

  await repository.eraseAllRecords();

  expect(await repository.getSettings()).toBeNull();
});
