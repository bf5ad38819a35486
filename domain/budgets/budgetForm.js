// The budget fields hold { amount, periodStart, periodEnd }, where amount is text. They parse to a
// draft of { amountCents, periodStart, periodEnd }, where amountCents is null for empty text.
import * as z from 'zod';

import { findOverlappingBudgets } from './budgets';
import { addMonths, getMonthRange, getPeriodRange, getRangePeriod, rangesOverlap } from '../dates';
import { createAmountTextSchema } from '../fieldSchemas';
import { budgetShape, createDateOrderCheck } from '../schemas';

export function createBudgetFieldsSchema(decimalSeparator, { isOptional }) {
  return z
    .object({
      amount: createAmountTextSchema(decimalSeparator, { isOptional }),
      periodStart: budgetShape.periodStart,
      periodEnd: budgetShape.periodEnd,
    })
    .check(createDateOrderCheck('periodStart', 'periodEnd'))
    .transform(({ amount, ...period }) => ({ ...period, amountCents: amount }));
}

/** Returns the period of the calendar month that is monthOffset months after that of today. */
export function getMonthPeriod(today, monthOffset) {
  return getRangePeriod(getMonthRange(addMonths(today, monthOffset)));
}

/** Returns the field values that show budget, or an empty amount for this month if it is null. */
export function getBudgetFieldValues(budget, today, { formatAmountInput }) {
  const { periodStart, periodEnd } = budget ?? getMonthPeriod(today, 0);
  return { amount: formatAmountInput(budget?.amountCents ?? null), periodStart, periodEnd };
}

/**
 * Returns what saving draft does to a target's budgets. shownBudget is the one that the fields
 * opened with, or null. `budget` and deletedBudgetId are the repository's budgetChange,
 * replacedBudgets are deleted by overlap, and keepsShownBudget means that `budget` is an addition.
 * With movesShownBudget, dates outside shownBudget move it instead of adding another.
 */
export function resolveBudgetChange(draft, { budgets, shownBudget, movesShownBudget = false }) {
  const range = getPeriodRange(draft);
  const editsShownBudget =
    shownBudget !== null && (movesShownBudget || rangesOverlap(getPeriodRange(shownBudget), range));
  const editedId = editsShownBudget ? shownBudget.id : undefined;

  if (draft.amountCents === null) {
    return { deletedBudgetId: editedId, replacedBudgets: [], keepsShownBudget: false };
  }
  return {
    budget: { ...draft, id: editedId },
    replacedBudgets: findOverlappingBudgets(budgets, range).filter(({ id }) => id !== editedId),
    keepsShownBudget: shownBudget !== null && !editsShownBudget,
  };
}
