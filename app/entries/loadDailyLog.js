import { createLogRows } from '@/domain/entries/dailyLog';

/** Reads the log rows of date, and the dates of stripRange that have entries. */
export async function loadDailyLog(repository, { date, stripRange, showsAllCampaigns }) {
  const [campaigns, entries, entryDates] = await Promise.all([
    repository.listCampaigns(),
    repository.listEntries({ range: { startDate: date, endDate: date } }),
    repository.listEntryDates({ range: stripRange }),
  ]);
  const rows = createLogRows({ campaigns, entries, date, showsAllCampaigns });
  return { rows, entryDates, hiddenCampaignCount: campaigns.length - rows.length };
}
