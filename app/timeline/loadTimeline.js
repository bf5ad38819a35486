import { createTimelineRows } from '@/domain/entries/timeline';

/** Reads the latest `limit` entries that match filter as timeline rows. */
export async function loadTimeline(repository, { limit, ...filter }) {
  const entries = await repository.listEntries({ ...filter, limit });
  if (entries.length === 0) return { rows: [], hasMore: false };

  // Day totals come from SQL, because the page may end part of the way through a day.
  const range = { startDate: entries.at(-1).date, endDate: entries[0].date };
  const [spendCentsByDate, campaigns] = await Promise.all([
    repository.getSpendByDate({ scope: filter.scope, range }),
    repository.listCampaigns(filter),
  ]);
  const campaignNames = new Map(campaigns.map(({ id, name }) => [id, name]));
  const namedEntries = entries.map((entry) => ({
    ...entry,
    campaignName: campaignNames.get(entry.campaignId),
  }));
  return {
    rows: createTimelineRows(namedEntries, spendCentsByDate),
    hasMore: entries.length === limit,
  };
}
