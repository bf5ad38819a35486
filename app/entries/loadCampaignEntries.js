/** Reads the entries that a form's figure could repeat. campaignId is null until one is chosen. */
export async function loadCampaignEntries(repository, { campaignId, range }) {
  if (campaignId === null) return [];
  return repository.listEntries({ scope: { targetType: 'campaign', targetId: campaignId }, range });
}
