// One shape per entity, in stored units and without ids or timestamps. Forms and the backup import
// both build on them. Rules that depend on today belong to the form schemas.
import * as z from 'zod';

import {
  BUDGET_CHANGE_PCT_LIMITS,
  CTR_CHANGE_PCT_LIMITS,
  MAX_AMOUNT_CENTS,
  MAX_CAMPAIGN_NOTES_LENGTH,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
} from '@/constants/limits';
import {
  CHANNEL_KINDS,
  CONVERSION_EVENTS,
  RESULT_TYPES,
  SIGNAL_RULE_IDS,
  SPEND_CATEGORIES,
} from '@/constants/options';

/** Counts code points, as SQLite's length() does in the CHECK constraints. */
function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}

function createNameSchema(maxLength) {
  return createTextSchema(maxLength).min(1, 'Enter a name');
}

function createPercentSchema({ min, max }) {
  return z.number().min(min).max(max);
}

const MAX_VALUE_MESSAGE = 'Enter at most 999,999,999';

export const dateSchema = z.iso.date('Choose a date');
export const revenueCentsSchema = z
  .number()
  .min(0)
  .max(MAX_AMOUNT_CENTS, { error: MAX_VALUE_MESSAGE, abort: true })
  .int();
export const amountCentsSchema = revenueCentsSchema.min(1, 'Enter an amount above 0');
export const quantitySchema = z
  .number()
  .min(1, 'Enter at least 1')
  .max(MAX_QUANTITY, { error: MAX_VALUE_MESSAGE, abort: true })
  .int();

const targetShape = {
  targetType: z.enum(['channel', 'campaign']),
  targetId: z.string('Choose a channel or campaign'),
};
const periodShape = { periodStart: dateSchema, periodEnd: dateSchema };

export const settingsShape = {
  currency: z.string().regex(/^[A-Z]{3}$/),
  conversionEvent: z.enum(Object.keys(CONVERSION_EVENTS)),
  weekStart: z.int().min(0).max(6),
  onboarded: z.boolean(),
};

export const channelShape = {
  name: createNameSchema(MAX_CHANNEL_NAME_LENGTH),
  kind: z.enum(Object.keys(CHANNEL_KINDS)),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
};

export const campaignShape = {
  channelId: z.string('Choose a channel'),
  name: createNameSchema(MAX_NAME_LENGTH),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  notes: createTextSchema(MAX_CAMPAIGN_NOTES_LENGTH),
};

export const budgetShape = { ...targetShape, ...periodShape, amountCents: amountCentsSchema };

const entryShape = { campaignId: z.string('Choose a campaign'), date: dateSchema };

export const spendEntryShape = {
  ...entryShape,
  category: z.enum(Object.keys(SPEND_CATEGORIES)),
  amountCents: amountCentsSchema,
  note: createTextSchema(MAX_ENTRY_NOTE_LENGTH),
};

export const resultEntryShape = {
  ...entryShape,
  type: z.enum(Object.keys(RESULT_TYPES)),
  quantity: quantitySchema,
  revenueCents: revenueCentsSchema.nullable(),
};

export const allocationShape = { ...targetShape, amountCents: amountCentsSchema.nullable() };

export const budgetPlanShape = {
  ...periodShape,
  name: createNameSchema(MAX_NAME_LENGTH),
  status: z.enum(['draft', 'applied']),
};

export const scenarioShape = {
  ...targetShape,
  name: createNameSchema(MAX_NAME_LENGTH),
  baselineDays: z.int().min(1).max(366),
  budgetChangePct: createPercentSchema(BUDGET_CHANGE_PCT_LIMITS),
  ctrChangePct: createPercentSchema(CTR_CHANGE_PCT_LIMITS),
};

export const signalDismissalShape = {
  ruleId: z.enum(SIGNAL_RULE_IDS),
  targetId: z.string(),
  dismissedUntil: dateSchema,
};

/** Returns an object check that reports on endKey when it precedes startKey. null is allowed. */
export function createDateOrderCheck(startKey, endKey) {
  return z.refine(
    (record) => !record[startKey] || !record[endKey] || record[startKey] <= record[endKey],
    {
      path: [endKey],
      error: 'The end date must be on or after the start date',
      // By default zod skips object checks while another field is invalid.
      when: ({ value }) => typeof value === 'object' && value !== null,
    },
  );
}
