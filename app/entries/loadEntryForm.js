/** entry is null without id, and batchEntries is empty unless entry belongs to a batch. */
export async function loadEntryForm(repository, { entryType, id }) {
  const [campaigns, lastCampaignId, entry] = await Promise.all([
    repository.listCampaigns(),
    repository.getLastCampaignId(),
    id ? repository.getEntry({ entryType, id }) : null,
  ]);
  const batchEntries = entry?.batchId ? await repository.listBatchEntries(entry) : [];
  return { campaigns, lastCampaignId, entry, batchEntries };
}
