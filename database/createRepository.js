import { aggregateQueries } from './aggregates';
import { backupCommands, backupQueries, compactDatabase, deleteAllRecords } from './backup';
import { budgetPlanCommands, budgetPlanQueries } from './budgetPlans';
import { budgetCommands, budgetQueries } from './budgets';
import { campaignCommands, campaignQueries } from './campaigns';
import { channelCommands, channelQueries } from './channels';
import { createConnection } from './connection';
import { entryCommands, entryQueries } from './entries';
import { migrateDatabase } from './migrate';
import { scenarioCommands, scenarioQueries } from './scenarios';
import { settingsCommands, settingsQueries } from './settings';
import { signalDismissalCommands, signalDismissalQueries } from './signalDismissals';

const QUERIES = {
  ...aggregateQueries,
  ...backupQueries,
  ...budgetPlanQueries,
  ...budgetQueries,
  ...campaignQueries,
  ...channelQueries,
  ...entryQueries,
  ...scenarioQueries,
  ...settingsQueries,
  ...signalDismissalQueries,
};

const COMMANDS = {
  ...backupCommands,
  ...budgetCommands,
  ...budgetPlanCommands,
  ...campaignCommands,
  ...channelCommands,
  ...entryCommands,
  ...scenarioCommands,
  ...settingsCommands,
  ...signalDismissalCommands,
};

/**
 * Migrates an open expo-sqlite database and returns the repository: every query and command as an
 * async method without its connection parameter. Each command is one transaction, and each commit
 * increments the revision and notifies subscribers.
 */
export async function createRepository({ database, createId, getNow }) {
  const connection = createConnection({ database, createId, getNow });
  await migrateDatabase(connection);

  const listeners = new Set();
  let revision = 0;
  let queueTail = Promise.resolve();

  // An expo-sqlite transaction includes every statement on its connection, so calls run serially.
  function enqueueTask(task) {
    const result = queueTail.then(task);
    // The caller receives the rejection through result. The queue continues after it.
    queueTail = result.catch(() => {});
    return result;
  }

  async function runCommand(command, args) {
    const result = await connection.runInTransaction(() => command(connection, ...args));
    revision += 1;
    listeners.forEach((listener) => listener());
    return result;
  }

  const repository = {
    getRevision: () => revision,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // Not in COMMANDS, because compaction must follow the commit.
    eraseAllRecords: () =>
      enqueueTask(async () => {
        await runCommand(deleteAllRecords, []);
        // The deletion has committed, so a failed compaction must not report it as unsaved.
        await compactDatabase(connection).catch(() => {});
      }),
  };
  for (const [name, query] of Object.entries(QUERIES)) {
    repository[name] = (...args) => enqueueTask(() => query(connection, ...args));
  }
  for (const [name, command] of Object.entries(COMMANDS)) {
    repository[name] = (...args) => enqueueTask(() => runCommand(command, args));
  }
  return repository;
}
