import {
  addCampaign,
  addResultEntry,
  addSpendEntry,
  getDateDaysAgo,
  saveSettings,
  TODAY,
} from '@/test/builders';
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

  await expect(repository.writeEntries({ savedEntries, deletedEntries })).rejects.toThrow(
    'constraint failed',
  );

  expect(await repository.listEntries({})).toEqual(deletedEntries);
});

test('lists each date of the range that has spend or results once', async () => {
  await addSpendEntry(repository, { campaignId, date: getDateDaysAgo(9) });
  await addResultEntry(repository, { campaignId, date: getDateDaysAgo(2) });
  await addSpendEntry(repository, { campaignId });
  await addResultEntry(repository, { campaignId });

  const range = { startDate: getDateDaysAgo(6), endDate: TODAY };

  expect(await repository.listEntryDates({ range })).toEqual([getDateDaysAgo(2), TODAY]);
});

describe('addEntries', () => {
  function addClicksOn(...dates) {
    const fields = { entryType: 'result', campaignId, type: 'clicks', quantity: 5 };
    return repository.addEntries(dates.map((date) => ({ ...fields, date })));
  }

  test('stores a single entry without a batchId', async () => {
    await addClicksOn(TODAY);

    expect(await repository.listEntries({})).toMatchObject([{ batchId: null }]);
  });

  test('stores the entries of each call as a batch of their own', async () => {
    await addClicksOn(getDateDaysAgo(3), getDateDaysAgo(2));
    await addClicksOn(getDateDaysAgo(1), TODAY);
    const [latestEntry] = await repository.listEntries({});

    expect(await repository.listBatchEntries(latestEntry)).toMatchObject([
      { date: getDateDaysAgo(1) },
      { date: TODAY },
    ]);
  });

  test('records the last campaign, which a later saveSettings keeps', async () => {
    await saveSettings(repository);
    await addClicksOn(TODAY);

    await saveSettings(repository, { currency: 'EUR' });

    expect(await repository.getLastCampaignId()).toBe(campaignId);
  });
});

test('getLastCampaignId falls back to the campaign with the latest spend', async () => {
  const otherId = await addCampaign(repository, { name: 'Other' });
  await addSpendEntry(repository, { campaignId });
  await addSpendEntry(repository, { campaignId: otherId, date: getDateDaysAgo(1) });

  expect(await repository.getLastCampaignId()).toBe(campaignId);
});
