import { deleteRecords, saveRecord, SCENARIOS, selectRecord } from './tables';

export const scenarioQueries = {
  /** Returns every scenario, newest first. */
  listScenarios(connection) {
    return connection.selectAll(
      `SELECT ${SCENARIOS.selectList} FROM scenarios ORDER BY created_at DESC, rowid DESC`,
    );
  },

  getScenario(connection, id) {
    return selectRecord(connection, SCENARIOS, id);
  },
};

export const scenarioCommands = {
  saveScenario(connection, scenario) {
    return saveRecord(connection, SCENARIOS, scenario);
  },

  deleteScenario(connection, id) {
    return deleteRecords(connection, SCENARIOS, [id]);
  },
};
