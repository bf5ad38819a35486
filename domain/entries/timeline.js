/**
 * Flattens entries, which are ordered by date, into list rows: a 'day' row with that date's
 * spendCents, followed by its 'entry' rows. isFirst and isLast mark the ends of a day.
 */
export function createTimelineRows(entries, spendCentsByDate) {
  return entries.flatMap((entry, index) => {
    const { date } = entry;
    const isFirst = entries[index - 1]?.date !== date;
    const isLast = entries[index + 1]?.date !== date;
    const entryRow = { rowType: 'entry', key: entry.id, entry, isFirst, isLast };
    const dayRow = { rowType: 'day', key: date, date, spendCents: spendCentsByDate.get(date) };
    return isFirst ? [dayRow, entryRow] : [entryRow];
  });
}
