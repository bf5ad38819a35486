// Maps camelCase record fields to snake_case columns, so that each table's columns are listed once.

const INSERT_CHUNK_SIZE = 2000;

function defineTable(name, fieldList) {
  const fields = fieldList.split(' ');
  const columns = fields.map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const selectList = fields.map((field, index) => `${name}.${columns[index]} AS ${field}`).join();
  return { name, fields, columns, selectList };
}

export const SETTINGS = defineTable('settings', 'id currency conversionEvent weekStart onboarded');
export const CHANNELS = defineTable('channels', 'id name nameKey kind color createdAt updatedAt');
export const CAMPAIGNS = defineTable(
  'campaigns',
  'id channelId name startDate endDate notes createdAt updatedAt',
);
export const SPEND_ENTRIES = defineTable(
  'spend_entries',
  'id campaignId date category amountCents note batchId',
);
export const RESULT_ENTRIES = defineTable(
  'result_entries',
  'id campaignId date type quantity revenueCents batchId',
);
export const BUDGETS = defineTable(
  'budgets',
  'id targetType targetId amountCents periodStart periodEnd',
);
export const BUDGET_PLANS = defineTable('budget_plans', 'id name periodStart periodEnd status');
export const PLAN_ALLOCATIONS = defineTable(
  'plan_allocations',
  'planId rowIndex targetType targetId amountCents',
);
export const SCENARIOS = defineTable(
  'scenarios',
  'id name targetType targetId baselineDays budgetChangePct ctrChangePct createdAt',
);
export const SIGNAL_DISMISSALS = defineTable(
  'signal_dismissals',
  'id ruleId targetType targetId dismissedUntil',
);

/** Inserts records in chunks, because each async call crosses to native code. */
export async function insertRecords(connection, table, records, conflictClause = '') {
  // "WHERE true" resolves SQLite's parsing ambiguity between a join and ON CONFLICT.
  const sql = `
    INSERT INTO ${table.name} (${table.columns.join()})
    SELECT ${table.columns.map((_, index) => `value ->> ${index}`).join()}
    FROM json_each(:rows) WHERE true ${conflictClause}`;
  for (let index = 0; index < records.length; index += INSERT_CHUNK_SIZE) {
    const rows = records
      .slice(index, index + INSERT_CHUNK_SIZE)
      .map((record) => table.fields.map((field) => record[field]));
    await connection.execute(sql, { rows: JSON.stringify(rows) });
  }
}

/** Inserts records, and updates those whose id exists. An update keeps created_at. */
export function upsertRecords(connection, table, records) {
  const assignments = table.columns
    .filter((column) => column !== 'id' && column !== 'created_at')
    .map((column) => `${column} = excluded.${column}`);
  return insertRecords(connection, table, records, `ON CONFLICT (id) DO UPDATE SET ${assignments}`);
}

/** Upserts one record with current timestamps, and returns its id, which is new if it had none. */
export async function saveRecord(connection, table, record) {
  const id = record.id ?? connection.createId();
  const timestamp = connection.createTimestamp();
  await upsertRecords(connection, table, [
    { ...record, id, createdAt: timestamp, updatedAt: timestamp },
  ]);
  return id;
}

export function selectRecord(connection, table, id) {
  return connection.selectFirst(`SELECT ${table.selectList} FROM ${table.name} WHERE id = :id`, {
    id,
  });
}

export async function deleteRecords(connection, table, ids) {
  await connection.execute(
    `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids: JSON.stringify(ids) },
  );
}
