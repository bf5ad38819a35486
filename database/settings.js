import { SETTINGS, selectRecord, upsertRecords } from './tables';

const SETTINGS_ID = 1;

export const settingsQueries = {
  /** Returns { currency, conversionEvent, weekStart, onboarded }, or null before onboarding. */
  async getSettings(connection) {
    const row = await selectRecord(connection, SETTINGS, SETTINGS_ID);
    if (!row) return null;
    const { currency, conversionEvent, weekStart, onboarded } = row;
    return { currency, conversionEvent, weekStart, onboarded: onboarded === 1 };
  },
};

export const settingsCommands = {
  saveSettings(connection, settings) {
    return upsertRecords(connection, SETTINGS, [{ ...settings, id: SETTINGS_ID }]);
  },
};
