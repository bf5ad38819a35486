import { createLogRows } from '@/domain/entries/dailyLog';

/** Reads the log rows of date, and the dates of stripRange that have entries. */
export async function loadDailyLog(repository, { date, stripRange }) {
  const [campaigns, entries, entryDates] = await Promise.all([
    repository.listCampaigns(),
    repository.listEntries({ range: { startDate: date, endDate: date } }),
    repository.listEntryDates({ range: stripRange }),
  ]);
  return {
    rows: createLogRows({ campaigns, entries, date }),
    entryDates,
    hasCampaigns: campaigns.length > 0,
  };
}
