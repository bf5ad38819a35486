// Turns the edits of the log rows of dailyLog.js into errors and entry changes.
import isEqual from 'lodash.isequal';
import * as z from 'zod';

import { SPEND_CATEGORIES } from '@/constants/options';

import { getStoredValue, isFieldEditable, listFieldEntries, LOG_FIELDS } from './dailyLog';
import { sumBy } from '../arrays';
import { createAmountTextSchema, createQuantityTextSchema } from '../fieldSchemas';
import { quantitySchema, revenueCentsSchema } from '../schemas';

const FIELD_IDS = Object.keys(LOG_FIELDS);
// Revenue is part of the sales entry, and every other field is an entry of its own.
const ENTRY_FIELD_IDS = FIELD_IDS.filter((fieldId) => fieldId !== 'revenue');

/** Returns the text schema of each field unit. Unlike the entry forms, they accept 0 and empty. */
export function createLogSchemas(decimalSeparator) {
  return {
    money: createAmountTextSchema(decimalSeparator, {
      valueSchema: revenueCentsSchema,
      isOptional: true,
    }),
    count: createQuantityTextSchema(decimalSeparator, {
      valueSchema: z
        .number()
        .transform((count) => count || null)
        .pipe(quantitySchema.nullable()),
      isOptional: true,
    }),
  };
}

/** Returns { values, errors }, keyed by field id. A field with invalid text has no value. */
export function parseLogRow({ row, edits = {}, schemas }) {
  const values = {};
  const errors = {};
  for (const fieldId of FIELD_IDS) {
    if (fieldId in edits && isFieldEditable(row, fieldId)) {
      const { data, error } = schemas[LOG_FIELDS[fieldId].unit].safeParse(edits[fieldId]);
      if (error) errors[fieldId] = error.issues[0].message;
      else values[fieldId] = data;
    } else {
      values[fieldId] = getStoredValue(row, fieldId);
    }
  }
  if (values.revenue > 0 && values.sales === null) {
    errors.revenue = 'Enter sales, or clear this';
  }
  return { values, errors };
}

/** Returns the entry that values give the field, or null when its value is empty or 0. */
function createFieldEntry({ row, fieldId, values, storedEntry }) {
  if (!values[fieldId]) return null;
  const { entryDefaults, valueKey } = LOG_FIELDS[fieldId];
  return {
    ...(storedEntry ?? { ...entryDefaults, campaignId: row.campaign.id, date: row.date }),
    [valueKey]: values[fieldId],
    ...(fieldId === 'sales' && { revenueCents: values.revenue }),
  };
}

/**
 * Returns { savedEntries, deletedEntries } for the fields whose value differs from the stored one,
 * and invalidFields, which is [{ campaignId, fieldId }]. The changes are only valid without any.
 */
export function getLogChanges({ rows, editsByCampaignId, schemas }) {
  const changes = { savedEntries: [], deletedEntries: [], invalidFields: [] };
  for (const row of rows.filter(({ campaign }) => campaign.id in editsByCampaignId)) {
    const campaignId = row.campaign.id;
    const { values, errors } = parseLogRow({ row, edits: editsByCampaignId[campaignId], schemas });
    changes.invalidFields.push(...Object.keys(errors).map((fieldId) => ({ campaignId, fieldId })));

    for (const fieldId of ENTRY_FIELD_IDS.filter((id) => isFieldEditable(row, id))) {
      const [storedEntry] = listFieldEntries(row, fieldId);
      const entry = createFieldEntry({ row, fieldId, values, storedEntry });
      if (entry && !isEqual(entry, storedEntry)) changes.savedEntries.push(entry);
      if (!entry && storedEntry) changes.deletedEntries.push(storedEntry);
    }
  }
  return changes;
}

export function hasLogChanges({ savedEntries, deletedEntries, invalidFields }) {
  return savedEntries.length + deletedEntries.length + invalidFields.length > 0;
}

/** Returns the number of rows that have a figure and their total spend, with the edits applied. */
export function summariseLog({ rows, editsByCampaignId, schemas }) {
  const rowValues = rows.map(
    (row) => parseLogRow({ row, edits: editsByCampaignId[row.campaign.id], schemas }).values,
  );
  return {
    filledRowCount: rowValues.filter((values) => Object.values(values).some(Boolean)).length,
    spendCents: sumBy(rowValues, (values) =>
      sumBy(Object.keys(SPEND_CATEGORIES), (category) => values[category] ?? 0),
    ),
  };
}
