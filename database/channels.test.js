import { addCampaign, addChannel, addSpendEntry } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

let repository;
let channelId;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  channelId = await addChannel(repository, { name: 'café' });
});

test('refuses a name that differs from another only in case', async () => {
  await expect(addChannel(repository, { name: 'CAFÉ' })).rejects.toThrow('UNIQUE');
});

test("accepts a case change of a channel's own name", async () => {
  await addChannel(repository, { id: channelId, name: 'CAFÉ' });

  expect(await repository.listChannels()).toMatchObject([{ id: channelId, name: 'CAFÉ' }]);
});

test('refuses to delete a channel that has campaigns', async () => {
  await addCampaign(repository, { channelId });

  await expect(repository.deleteChannel(channelId)).rejects.toThrow('FOREIGN KEY');
});

test('moves campaigns with their entries to the destination channel', async () => {
  const campaignId = await addCampaign(repository, { channelId });
  await addSpendEntry(repository, { campaignId, amountCents: 500 });
  const destinationId = await addChannel(repository);

  await repository.reassignCampaignsAndDeleteChannel(channelId, destinationId);

  expect(await repository.listChannelTotals({})).toMatchObject([
    { id: destinationId, spendCents: 500 },
  ]);
});
