import { addCampaign, addChannel, addResultEntry, addSpendEntry, TODAY } from './builders';

/** Stores one spend entry and one sales entry for campaignId. */
export async function addDayTotals(
  repository,
  { campaignId, date = TODAY, spendCents, revenueCents, quantity = 1 },
) {
  await addSpendEntry(repository, { campaignId, date, amountCents: spendCents });
  await addResultEntry(repository, { campaignId, date, quantity, revenueCents });
}

/** Stores a channel with one campaign and its totals. Returns { channelId, campaignId }. */
export async function addChannelWithTotals(repository, name, totals) {
  const channelId = await addChannel(repository, { name });
  const campaignId = await addCampaign(repository, { channelId, name: `${name} campaign` });
  await addDayTotals(repository, { campaignId, ...totals });
  return { channelId, campaignId };
}
