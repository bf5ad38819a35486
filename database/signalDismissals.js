import { saveRecord, SIGNAL_DISMISSALS } from './tables';

export const signalDismissalQueries = {
  /** Returns the dismissals in effect today. A signal is visible again on dismissedUntil. */
  listSignalDismissals(connection, { today }) {
    return connection.selectAll(
      `SELECT ${SIGNAL_DISMISSALS.selectList} FROM signal_dismissals
       WHERE dismissed_until > :today`,
      { today },
    );
  },
};

async function restoreSignal(connection, { ruleId, targetId }) {
  await connection.execute(
    'DELETE FROM signal_dismissals WHERE rule_id = :ruleId AND target_id = :targetId',
    { ruleId, targetId },
  );
}

export const signalDismissalCommands = {
  restoreSignal,

  /** dismissal is { ruleId, targetType, targetId, dismissedUntil }, and replaces earlier ones. */
  async dismissSignal(connection, dismissal) {
    await restoreSignal(connection, dismissal);
    await saveRecord(connection, SIGNAL_DISMISSALS, dismissal);
  },
};
