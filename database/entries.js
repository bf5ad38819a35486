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

  /** Returns the entries that share batchId, earliest date first. */
  listBatchEntries(connection, { entryType, batchId }) {
    return selectEntries(connection, entryType, 'WHERE batch_id = :batchId ORDER BY date', {
      batchId,
    });
  },

  /** Returns the dates that have an entry matching filter, in ascending order. */
  async listEntryDates(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const rows = await connection.selectAll(
      `SELECT date FROM spend_entries WHERE ${condition}
       UNION SELECT date FROM result_entries WHERE ${ANY_RESULT_TYPE} AND ${condition}
       ORDER BY date`,
      values,
    );
    return rows.map((row) => row.date);
  },

  /**
   * Returns the campaign of the last addEntries call. A backup does not hold that id, so the
   * fallback is the campaign with the latest spend, and then null.
   */
  async getLastCampaignId(connection) {
    const { campaignId } = await connection.selectFirst(
      `SELECT ifnull(
         (SELECT last_campaign_id FROM settings),
         (SELECT campaign_id FROM spend_entries ORDER BY date DESC LIMIT 1)
       ) AS campaignId`,
    );
    return campaignId;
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

  /**
   * Inserts one campaign's entries, as a batch if there are several, in place of replacedEntries,
   * and marks the campaign as last used.
   */
  async addEntries(connection, entries, replacedEntries = []) {
    const batchId = entries.length > 1 ? connection.createId() : null;
    const savedEntries = entries.map((entry) => ({ ...entry, batchId }));
    await entryCommands.writeEntries(connection, { savedEntries, deletedEntries: replacedEntries });
    await connection.execute('UPDATE settings SET last_campaign_id = :campaignId', entries[0]);
  },
};
