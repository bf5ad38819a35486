import initSqlJs from 'sql.js';

let sqlJsPromise;

/**
 * Opens a sql.js database behind the part of expo-sqlite's async API that the app uses.
 * bytes is an optional database file to start from.
 */
export async function openInMemoryDatabase(bytes) {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const sqlJsDatabase = new Database(bytes);
  let shouldFailNextCommit = false;

  return {
    async getAllAsync(sql, parameters) {
      const statement = sqlJsDatabase.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async runAsync(sql, parameters) {
      sqlJsDatabase.run(sql, parameters);
    },
    async execAsync(sql) {
      sqlJsDatabase.exec(sql);
    },
    async withTransactionAsync(task) {
      try {
        sqlJsDatabase.exec('BEGIN');
        await task();
        if (shouldFailNextCommit) {
          shouldFailNextCommit = false;
          throw new Error('Injected failure before COMMIT');
        }
        sqlJsDatabase.exec('COMMIT');
      } catch (error) {
        sqlJsDatabase.exec('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      sqlJsDatabase.close();
    },
    failNextCommit() {
      shouldFailNextCommit = true;
    },
    /** sql.js reopens the database to export it, which resets connection pragmas. */
    exportBytes: () => sqlJsDatabase.export(),
  };
}
