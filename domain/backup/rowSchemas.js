// Each schema validates one row of a backup file and converts it to a record.
import * as z from 'zod';

import {
  allocationShape,
  budgetPlanShape,
  budgetShape,
  campaignShape,
  channelShape,
  createDateOrderCheck,
  resultEntryShape,
  scenarioShape,
  settingsShape,
  signalDismissalShape,
  spendEntryShape,
} from '../schemas';

const id = z.guid();
const batchId = id.nullable().default(null);
// SQL orders timestamps as text, so they are stored in UTC.
const timestamp = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
const timestamps = { createdAt: timestamp, updatedAt: timestamp };
const periodCheck = createDateOrderCheck('periodStart', 'periodEnd');

// Division is correctly rounded, so it reproduces exactly the amounts with at most 2 decimals.
const amountToCents = z
  .number()
  .refine((amount) => Math.round(amount * 100) / 100 === amount)
  .transform((amount) => Math.round(amount * 100))
  .nullable();

/** Returns the schema of a row that holds shape's `${amountKey}Cents` as amountKey. */
function createMoneyRowSchema(shape, amountKey) {
  const centsKey = `${amountKey}Cents`;
  const { [centsKey]: centsSchema, ...otherFields } = shape;
  const keys = Object.keys(shape);

  // Rest and spread syntax would double the memory that each record takes.
  function createRecord(row) {
    const record = {};
    for (const key of keys) record[key] = row[key === centsKey ? amountKey : key];
    return record;
  }
  return z
    .object({ ...otherFields, [amountKey]: amountToCents.pipe(centsSchema) })
    .transform(createRecord);
}

/** SQLite's length() stops at NUL, so a name that starts with one fails its CHECK constraint. */
function createNamedRowSchema(shape) {
  return z.object({ ...shape, name: shape.name.regex(/^[^\0]/) });
}

export const settingsSchema = z.object(settingsShape);

export const ROW_SCHEMAS = {
  channels: createNamedRowSchema({ id, ...channelShape, ...timestamps }),
  campaigns: createNamedRowSchema({ id, ...campaignShape, ...timestamps }).check(
    createDateOrderCheck('startDate', 'endDate'),
  ),
  budgets: createMoneyRowSchema({ id, ...budgetShape }, 'amount').check(periodCheck),
  spendEntries: createMoneyRowSchema({ id, ...spendEntryShape, batchId }, 'amount'),
  resultEntries: createMoneyRowSchema({ id, ...resultEntryShape, batchId }, 'revenue'),
  budgetPlans: createNamedRowSchema({
    id,
    ...budgetPlanShape,
    allocations: z.array(createMoneyRowSchema(allocationShape, 'amount')),
  }).check(periodCheck),
  scenarios: createNamedRowSchema({ id, ...scenarioShape, createdAt: timestamp }),
  signalDismissals: z.object({ id, ...signalDismissalShape }),
};
