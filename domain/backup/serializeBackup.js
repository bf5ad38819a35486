import { forEachChunk } from './forEachChunk';
import { BACKUP_FORMAT, BACKUP_VERSION, COLLECTION_NAMES } from './format';

const TARGET_KEYS = ['targetType', 'targetId'];
const PERIOD_KEYS = ['periodStart', 'periodEnd'];

// Keys are listed, so that a new column cannot change the format without a new version.
const ROW_KEYS = {
  settings: ['currency', 'conversionEvent', 'weekStart', 'onboarded'],
  channels: ['id', 'name', 'kind', 'color', 'createdAt', 'updatedAt'],
  campaigns: ['id', 'channelId', 'name', 'startDate', 'endDate', 'notes', 'createdAt', 'updatedAt'],
  budgets: ['id', ...TARGET_KEYS, 'amount', ...PERIOD_KEYS],
  spendEntries: ['id', 'campaignId', 'date', 'category', 'amount', 'note', 'batchId'],
  resultEntries: ['id', 'campaignId', 'date', 'type', 'quantity', 'revenue', 'batchId'],
  budgetPlans: ['id', 'name', ...PERIOD_KEYS, 'status', 'allocations'],
  allocations: [...TARGET_KEYS, 'amount'],
  scenarios: [
    'id',
    'name',
    ...TARGET_KEYS,
    'baselineDays',
    'budgetChangePct',
    'ctrChangePct',
    'createdAt',
  ],
  signalDismissals: ['id', 'ruleId', 'targetId', 'dismissedUntil'],
};

const convertToUnits = (cents) => (cents === null ? null : cents / 100);

const CONVERTERS = {
  amount: (record) => convertToUnits(record.amountCents),
  revenue: (record) => convertToUnits(record.revenueCents),
  // JSON.stringify omits undefined, which keeps the key out of most rows.
  batchId: (record) => record.batchId ?? undefined,
  allocations: (plan) => plan.allocations.map((record) => createRow(record, ROW_KEYS.allocations)),
};

function createRow(record, keys) {
  const row = {};
  for (const key of keys) row[key] = key in CONVERTERS ? CONVERTERS[key](record) : record[key];
  return row;
}

/**
 * Returns records as the text of a backup file, with one row per line. exportedAt is an ISO
 * timestamp or a Date, and onProgress receives the serialised fraction.
 */
export async function serializeBackup(records, { exportedAt, onProgress }) {
  const chunksByCollection = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  function serializeChunk(name, chunk) {
    const lines = chunk.map((record) => `\n${JSON.stringify(createRow(record, ROW_KEYS[name]))}`);
    chunksByCollection[name].push(lines.join(','));
  }
  await forEachChunk(records, serializeChunk, onProgress);

  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: createRow(records.settings, ROW_KEYS.settings),
  };
  const members = [
    ...Object.entries(header).map(([key, value]) => `"${key}":${JSON.stringify(value)}`),
    ...COLLECTION_NAMES.map((name) => `"${name}":[${chunksByCollection[name].join(',')}\n]`),
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}
