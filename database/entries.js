// An entry is a spend or result record with an entryType of 'spend' or 'result'.
import { compareDates } from '@/domain/dates';

import { ANY_RESULT_TYPE, compileEntryFilter } from './entryFilter';
import {
  deleteRecords,
  RESULT_ENTRIES,
  selectRecord,
  SPEND_ENTRIES,
  upsertRecords,
} from './tables';

const ENTRY_TABLES = { spend: SPEND_ENTRIES, result: RESULT_ENTRIES };

async function selectEntries(connection, entryType, clauses, values) {
  const table = ENTRY_TABLES[entryType];
  return connection.selectAll(
    `SELECT '${entryType}' AS entryType, ${table.selectList} FROM ${table.name} ${clauses}`,
    values,
  );
}

export const entryQueries = {
  async getEntry(connection, { entryType, id }) {
    const record = await selectRecord(connection, ENTRY_TABLES[entryType], id);
    return record && { ...record, entryType };
  },

  /**
   * Returns the latest `limit` entries that match filter: latest date first, then spend before
   * results, then in insertion order. Without limit it returns all of them.
   */
  async listEntries(connection, { limit = Number.MAX_SAFE_INTEGER, ...filter }) {
    const { condition, values } = compileEntryFilter(filter);
    const suffix = `${condition} ORDER BY date DESC, rowid LIMIT :limit`;
    const parameters = { ...values, limit };
    const entries = [
      ...(await selectEntries(connection, 'spend', `WHERE ${suffix}`, parameters)),
      ...(await selectEntries(
        connection,
        'result',
        `WHERE ${ANY_RESULT_TYPE} AND ${suffix}`,
        parameters,
      )),
    ];
    return entries.sort((first, second) => compareDates(second.date, first.date)).slice(0, limit);
  },
};

export const entryCommands = {
  /** Upserts savedEntries, which get an id if they have none, and deletes deletedEntries. */
  async writeEntries(connection, { savedEntries = [], deletedEntries = [] }) {
    for (const [entryType, table] of Object.entries(ENTRY_TABLES)) {
      const hasType = (entry) => entry.entryType === entryType;
      const deletedIds = deletedEntries.filter(hasType).map((entry) => entry.id);
      const records = savedEntries
        .filter(hasType)
        .map((entry) => ({ ...entry, id: entry.id ?? connection.createId() }));
      if (deletedIds.length > 0) await deleteRecords(connection, table, deletedIds);
      await upsertRecords(connection, table, records);
    }
  },
};
