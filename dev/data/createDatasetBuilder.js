import { CHANNEL_COLORS } from '@/constants/theme';
import { COLLECTION_NAMES } from '@/domain/backup/format';

import { createRandom } from './createRandom';

const DEFAULT_SETTINGS = {
  currency: 'USD',
  conversionEvent: 'sales',
  weekStart: 1,
  onboarded: true,
};

/** Returns the { targetType, targetId } that refers to a channel or campaign record. */
export function getTarget(record) {
  return { targetType: 'channelId' in record ? 'campaign' : 'channel', targetId: record.id };
}

/** Collects `records`. Each add method fills in an id and defaults, and returns the new record. */
export function createDatasetBuilder({ seed, today, settings }) {
  const random = createRandom(seed);
  const records = {
    settings: { ...DEFAULT_SETTINGS, ...settings },
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []])),
  };
  const createdAt = `${today}T00:00:00.000Z`;
  const timestamps = { createdAt, updatedAt: createdAt };

  function addRecord(collectionName, defaults, fields) {
    const record = { id: random.createId(), ...defaults, ...fields };
    records[collectionName].push(record);
    return record;
  }

  return {
    today,
    random,
    records,
    addChannel(fields) {
      const color = CHANNEL_COLORS[records.channels.length % CHANNEL_COLORS.length].value;
      return addRecord('channels', { color, ...timestamps }, fields);
    },
    addCampaign: (fields) =>
      addRecord('campaigns', { endDate: null, notes: '', ...timestamps }, fields),
    addSpendEntry: (fields) =>
      addRecord('spendEntries', { category: 'media', note: '', batchId: null }, fields),
    addResultEntry: (fields) =>
      addRecord('resultEntries', { revenueCents: null, batchId: null }, fields),
    addBudget: (fields) => addRecord('budgets', {}, fields),
    addBudgetPlan: (fields) => addRecord('budgetPlans', { status: 'draft' }, fields),
    addScenario: (fields) => addRecord('scenarios', { baselineDays: 30, createdAt }, fields),
  };
}
