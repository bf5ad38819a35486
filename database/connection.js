const NAMED_PARAMETER = /:[a-z]\w*/gi;

/**
 * Wraps an expo-sqlite database for the SQL modules, which write parameters as :name and take
 * ids and timestamps from the connection.
 */
export function createConnection({ database, createId, getNow }) {
  const selectAll = (sql, values) => database.getAllAsync(sql, bindParameters(sql, values));
  return {
    createId,
    createTimestamp: () => getNow().toISOString(),
    selectAll,
    selectFirst: async (sql, values) => (await selectAll(sql, values))[0] ?? null,
    execute: (sql, values) => database.runAsync(sql, bindParameters(sql, values)),
    executeScript: (sql) => database.execAsync(sql),
    async runInTransaction(task) {
      let result;
      await database.withTransactionAsync(async () => {
        result = await task();
      });
      return result;
    },
  };
}

/** expo-sqlite binds NULL to a parameter without a value, which would hide a misspelled name. */
function bindParameters(sql, values = {}) {
  const parameters = {};
  for (const name of sql.match(NAMED_PARAMETER) ?? []) {
    parameters[name] = values[name.slice(1)];
    if (parameters[name] === undefined) throw new Error(`SQL parameter ${name} is undefined`);
  }
  return parameters;
}
