import { sumBy } from '../arrays';

// The fields that make up an entry's figure. A spend or a result entry has only some of them.
const FIGURE_FIELDS = ['category', 'amountCents', 'type', 'quantity', 'revenueCents'];

function hasSameFigure(firstEntry, secondEntry) {
  return FIGURE_FIELDS.every((field) => firstEntry[field] === secondEntry[field]);
}

/**
 * Tests whether each of entries has the campaign, date and figure of another of storedEntries.
 * Notes are ignored, because a figure that is entered twice rarely gets the same note.
 */
export function hasIdenticalEntries(entries, storedEntries) {
  return entries.every((entry) =>
    storedEntries.some(
      (storedEntry) =>
        storedEntry.date === entry.date &&
        storedEntry.campaignId === entry.campaignId &&
        storedEntry.id !== entry.id &&
        hasSameFigure(storedEntry, entry),
    ),
  );
}

/** An entry leaves its batch when its campaign or result type changes, which a batch shares. */
export function applyEntryChanges(entry, changes) {
  const nextEntry = { ...entry, ...changes };
  const staysInBatch = nextEntry.campaignId === entry.campaignId && nextEntry.type === entry.type;
  return staysInBatch ? nextEntry : { ...nextEntry, batchId: null };
}

/** Returns the first of entries, which have one category or type, with their summed figure. */
export function sumEntries(entries) {
  const [firstEntry] = entries;
  const sumField = (field) => sumBy(entries, (entry) => entry[field] ?? 0);
  if (firstEntry.entryType === 'spend')
    return { ...firstEntry, amountCents: sumField('amountCents') };
  const hasRevenue = entries.some((entry) => entry.revenueCents !== null);
  const revenueCents = hasRevenue ? sumField('revenueCents') : null;
  return { ...firstEntry, quantity: sumField('quantity'), revenueCents };
}

/** Returns the range from the first to the last of entries, which are in date order. */
export function getEntriesRange(entries) {
  return { startDate: entries[0].date, endDate: entries.at(-1).date };
}

/** Splits entries into arrays of consecutive entries that have the same figure. */
export function groupEntriesByFigure(entries) {
  const groups = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup && hasSameFigure(lastGroup[0], entry)) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}
