import { addCampaign, addResultEntry, addSpendEntry, getDateDaysAgo } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

let repository;
let campaignId;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  campaignId = await addCampaign(repository);
});

test('lists the latest entries up to limit, with spend before results on a date', async () => {
  await addSpendEntry(repository, { campaignId, id: 'oldest', date: getDateDaysAgo(2) });
  await addSpendEntry(repository, { campaignId, id: 'yesterday', date: getDateDaysAgo(1) });
  await addResultEntry(repository, { campaignId, id: 'result' });
  await addSpendEntry(repository, { campaignId, id: 'spend' });

  const entries = await repository.listEntries({ limit: 3 });

  expect(entries.map((entry) => entry.id)).toEqual(['spend', 'result', 'yesterday']);
});

test('updates an entry that is saved with its id', async () => {
  await addSpendEntry(repository, { campaignId, id: 'entry', amountCents: 100 });

  await addSpendEntry(repository, { campaignId, id: 'entry', amountCents: 250 });

  expect(await repository.listEntries({})).toMatchObject([{ amountCents: 250 }]);
});

test.each(['123', 'null', '["a"]', `it's "50%" :off 🎯\n`])(
  'stores the note %p verbatim',
  async (note) => {
    await addSpendEntry(repository, { campaignId, note });

    expect(await repository.listEntries({})).toMatchObject([{ note }]);
  },
);

test('rolls back a deletion when another entry of the write is invalid', async () => {
  await addSpendEntry(repository, { campaignId });
  const deletedEntries = await repository.listEntries({});
  const savedEntries = [{ entryType: 'result', campaignId, quantity: 0 }];

  await expect(repository.writeEntries({ savedEntries, deletedEntries })).rejects.toThrow();

  expect(await repository.listEntries({})).toEqual(deletedEntries);
});
