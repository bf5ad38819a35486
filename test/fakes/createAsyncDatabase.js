/**
 * Presents a synchronous SQLite driver as the part of expo-sqlite's async API that the app uses.
 * driver is { all, run, exec, close }, whose first two take SQL and its named parameters.
 */
export function createAsyncDatabase(driver) {
  let shouldFailNextCommit = false;

  return {
    getAllAsync: async (sql, parameters) => driver.all(sql, parameters),
    runAsync: async (sql, parameters) => driver.run(sql, parameters),
    execAsync: async (sql) => driver.exec(sql),
    closeAsync: async () => driver.close(),
    async withTransactionAsync(task) {
      try {
        driver.exec('BEGIN');
        await task();
        if (shouldFailNextCommit) {
          shouldFailNextCommit = false;
          throw new Error('Injected failure before COMMIT');
        }
        driver.exec('COMMIT');
      } catch (error) {
        driver.exec('ROLLBACK');
        throw error;
      }
    },
    failNextCommit() {
      shouldFailNextCommit = true;
    },
  };
}
