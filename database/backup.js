// `records` holds `settings` and one array per name in COLLECTION_NAMES, in stored units.
import { CHUNK_SIZE, forEachChunk } from '@/domain/backup/forEachChunk';
import { COLLECTION_NAMES } from '@/domain/backup/format';
import { getNameKey } from '@/domain/names';

import { budgetPlanCommands, budgetPlanQueries } from './budgetPlans';
import { settingsCommands, settingsQueries } from './settings';
import {
  BUDGET_PLANS,
  BUDGETS,
  CAMPAIGNS,
  CHANNELS,
  insertRecords,
  RESULT_ENTRIES,
  SCENARIOS,
  SETTINGS,
  SIGNAL_DISMISSALS,
  SPEND_ENTRIES,
} from './tables';

const COLLECTION_TABLES = {
  channels: CHANNELS,
  campaigns: CAMPAIGNS,
  budgets: BUDGETS,
  spendEntries: SPEND_ENTRIES,
  resultEntries: RESULT_ENTRIES,
  budgetPlans: BUDGET_PLANS,
  scenarios: SCENARIOS,
  signalDismissals: SIGNAL_DISMISSALS,
};

/** Reads in pages, so that no single result blocks the UI. The timeline depends on rowid order. */
async function selectAllRecords(connection, table) {
  const pages = [];
  do {
    pages.push(
      await connection.selectAll(
        `SELECT ${table.selectList} FROM ${table.name} ORDER BY rowid LIMIT :limit OFFSET :offset`,
        { limit: CHUNK_SIZE, offset: pages.length * CHUNK_SIZE },
      ),
    );
  } while (pages.at(-1).length === CHUNK_SIZE);
  return pages.flat();
}

async function selectCollection(connection, name) {
  if (name === 'budgetPlans') return budgetPlanQueries.listBudgetPlans(connection);
  const records = await selectAllRecords(connection, COLLECTION_TABLES[name]);
  return name === 'channels' ? records.map(({ nameKey, ...channel }) => channel) : records;
}

async function insertChunk(connection, name, records) {
  if (name === 'budgetPlans') {
    for (const plan of records) await budgetPlanCommands.saveBudgetPlan(connection, plan);
  } else if (name === 'channels') {
    const channels = records.map((channel) => ({ ...channel, nameKey: getNameKey(channel.name) }));
    await insertRecords(connection, CHANNELS, channels);
  } else {
    await insertRecords(connection, COLLECTION_TABLES[name], records);
  }
}

/** Deletes referring tables first. Allocations cascade from their plans. */
export function deleteAllRecords(connection) {
  const tables = [...COLLECTION_NAMES.map((name) => COLLECTION_TABLES[name]), SETTINGS].reverse();
  return connection.executeScript(tables.map((table) => `DELETE FROM ${table.name};`).join(''));
}

/** Removes deleted content from free pages and the WAL. It cannot run inside a transaction. */
export function compactDatabase(connection) {
  return connection.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

export const backupQueries = {
  /** Returns `records`. The read is consistent, because the repository runs one call at a time. */
  async readAllRecords(connection) {
    const records = { settings: await settingsQueries.getSettings(connection) };
    for (const name of COLLECTION_NAMES) records[name] = await selectCollection(connection, name);
    return records;
  },

  /** Returns the number of records under each name in COLLECTION_NAMES. */
  countRecords(connection) {
    const counts = COLLECTION_NAMES.map(
      (name) => `(SELECT count(*) FROM ${COLLECTION_TABLES[name].name}) AS ${name}`,
    );
    return connection.selectFirst(`SELECT ${counts.join()}`);
  },
};

export const backupCommands = {
  /** onProgress receives the inserted fraction. */
  async replaceAllRecords(connection, records, { onProgress } = {}) {
    await deleteAllRecords(connection);
    await settingsCommands.saveSettings(connection, records.settings);
    await forEachChunk(records, (name, chunk) => insertChunk(connection, name, chunk), onProgress);
  },
};
