// Schemas that parse the text of a form field into stored units.
import * as z from 'zod';

import { MAX_ENTRY_YEARS_AHEAD, MAX_RANGE_YEARS } from '@/constants/limits';

import { addYears } from './dates';
import { parseAmount, parseQuantity } from './numberParsing';
import { amountCentsSchema, createDateOrderCheck, dateSchema, quantitySchema } from './schemas';

const AMOUNT_MESSAGES = {
  empty: 'Enter an amount',
  negative: 'An amount cannot be negative',
  precision: 'Use at most 2 decimals',
  syntax: 'Enter a number, such as 1250',
};

const QUANTITY_MESSAGES = {
  empty: 'Enter a quantity',
  negative: 'A quantity cannot be negative',
  precision: 'Use a whole number',
  syntax: 'Enter a whole number, such as 25',
};

function createNumberTextSchema({ parseText, messages, valueSchema, isOptional }) {
  return z
    .string()
    .transform((text, context) => {
      const { errorCode, cents, quantity } = parseText(text);
      if (!errorCode) return cents ?? quantity;
      if (errorCode === 'empty' && isOptional) return null;
      context.issues.push({ code: 'custom', message: messages[errorCode], input: text });
      return z.NEVER;
    })
    .pipe(valueSchema.nullable());
}

/** Parses text to cents that satisfy valueSchema. With isOptional, empty text is null. */
export function createAmountTextSchema(
  decimalSeparator,
  { valueSchema = amountCentsSchema, isOptional = false } = {},
) {
  const parseText = (text) => parseAmount(text, decimalSeparator);
  return createNumberTextSchema({ parseText, messages: AMOUNT_MESSAGES, valueSchema, isOptional });
}

/** Parses text to an integer that satisfies valueSchema. With isOptional, empty text is null. */
export function createQuantityTextSchema(
  decimalSeparator,
  { valueSchema = quantitySchema, isOptional = false } = {},
) {
  const parseText = (text) => parseQuantity(text, decimalSeparator);
  return createNumberTextSchema({
    parseText,
    messages: QUANTITY_MESSAGES,
    valueSchema,
    isOptional,
  });
}

export function getMaximumEntryDate(today) {
  return addYears(today, MAX_ENTRY_YEARS_AHEAD);
}

export function createEntryDateSchema(today) {
  return dateSchema.refine(
    (date) => date <= getMaximumEntryDate(today),
    'Choose a date at most 1 year ahead',
  );
}

export const customRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .check(createDateOrderCheck('startDate', 'endDate'))
  .refine(({ startDate, endDate }) => endDate < addYears(startDate, MAX_RANGE_YEARS), {
    path: ['endDate'],
    error: `Choose a range of at most ${MAX_RANGE_YEARS} years`,
    // addYears throws on an invalid startDate.
    when: ({ issues }) => issues.length === 0,
  });

/** Maps each field's dotted path to its first error message. */
export function getFieldErrors(zodError) {
  const errors = {};
  for (const { path, message } of zodError.issues) {
    errors[path.join('.')] ??= message;
  }
  return errors;
}
