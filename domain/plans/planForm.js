// The editor's values are { name, periodStart, periodEnd, amountTexts, template? }. amountTexts maps
// the targetId of each row to its text, so a target cannot appear twice.
import isEqual from 'lodash.isequal';
import * as z from 'zod';

import { createAmountTextSchema } from '../fieldSchemas';
import { getDuplicatePeriod, isPeriodExpired, PLAN_PERIOD_PRESETS } from './planPeriods';
import { createRows } from './planRows';
import { isChannel } from './planTargets';
import { budgetPlanShape, createDateOrderCheck, dateSchema } from '../schemas';
import { TEMPLATE_ALLOCATORS } from './planTemplates';
import { describeBudgetPeriod } from '../budgets/budgetText';
import { appendNameSuffix } from '../names';

function createRowAmountSchema(decimalSeparator) {
  return createAmountTextSchema(decimalSeparator, { isOptional: true });
}

/** The output is { name, periodStart, periodEnd, allocations }, in the order of targets. */
export function createPlanFormSchema({ targets, today, decimalSeparator }) {
  return z
    .object({
      name: budgetPlanShape.name,
      periodStart: dateSchema,
      periodEnd: dateSchema.refine(
        (periodEnd) => !isPeriodExpired({ periodEnd }, today),
        'A plan must end after today',
      ),
      amountTexts: z.record(z.string(), createRowAmountSchema(decimalSeparator)),
    })
    .check(createDateOrderCheck('periodStart', 'periodEnd'))
    .transform(({ amountTexts: amountsById, ...plan }) => ({
      ...plan,
      allocations: targets
        .filter(({ targetId }) => targetId in amountsById)
        .map(({ targetType, targetId }) => ({
          targetType,
          targetId,
          amountCents: amountsById[targetId],
        })),
    }));
}

/** Returns the rows for the running total, in which an invalid amount is null. */
export function parseRows(amountTexts, targets, decimalSeparator) {
  const amountSchema = createRowAmountSchema(decimalSeparator);
  const allocations = Object.entries(amountTexts).map(([targetId, text]) => ({
    targetId,
    amountCents: amountSchema.safeParse(text).data ?? null,
  }));
  return createRows(allocations, targets);
}

export function omitRow(amountTexts, targetId) {
  const { [targetId]: omittedText, ...otherTexts } = amountTexts;
  return otherTexts;
}

export function countEmptyRows(amountTexts) {
  return Object.values(amountTexts).filter((text) => text.trim() === '').length;
}

export function formatAmountTexts(allocations, { formatAmountInput }) {
  return Object.fromEntries(
    allocations.map(({ targetId, amountCents }) => [targetId, formatAmountInput(amountCents)]),
  );
}

function suggestName(period, formatter) {
  return `${describeBudgetPeriod(period, formatter)} plan`;
}

/** Returns the values that a change of period sets. The name follows until the user edits it. */
export function changePeriod(values, periodChanges, formatter) {
  const { periodStart, periodEnd } = { ...values, ...periodChanges };
  const period = { periodStart, periodEnd };
  const isNameSuggested = values.name === suggestName(values, formatter);
  return { ...period, name: isNameSuggested ? suggestName(period, formatter) : values.name };
}

/**
 * Returns the values that follow a change to period. values.template is { key, period } after a
 * template has filled the rows, whose amounts are then scaled again until the user edits one.
 */
export function rescaleTemplateAmounts({ template, amountTexts }, period, sources, formatter) {
  if (!template || period.periodEnd < period.periodStart) return {};
  const filledValues = fillFromTemplate(template.key, template.period, sources, formatter);
  if (!isEqual(filledValues.amountTexts, amountTexts)) return {};
  return fillFromTemplate(template.key, period, sources, formatter);
}

/** Returns { amountTexts, template } for the function templateKey of TEMPLATE_ALLOCATORS. */
export function fillFromTemplate(templateKey, { periodStart, periodEnd }, sources, formatter) {
  const period = { periodStart, periodEnd };
  const allocations = TEMPLATE_ALLOCATORS[templateKey](sources, period);
  return {
    amountTexts: formatAmountTexts(allocations, formatter),
    template: { key: templateKey, period },
  };
}

/** Returns the values for a stored plan, for a copy of sourcePlan, or else for a new plan. */
export function createInitialValues({ plan, sourcePlan, targets }, today, formatter) {
  const { name, periodStart, periodEnd, allocations } =
    plan ??
    (sourcePlan ? copyPlan(sourcePlan, today, formatter) : createPlan(targets, today, formatter));
  return { name, periodStart, periodEnd, amountTexts: formatAmountTexts(allocations, formatter) };
}

function createPlan(targets, today, formatter) {
  const period = PLAN_PERIOD_PRESETS.nextMonth.getPeriod(today);
  const allocations = targets
    .filter(isChannel)
    .map(({ targetId }) => ({ targetId, amountCents: null }));
  return { ...period, name: suggestName(period, formatter), allocations };
}

function copyPlan(sourcePlan, today, formatter) {
  const changes = changePeriod(sourcePlan, getDuplicatePeriod(sourcePlan, today), formatter);
  const isNameTaken = changes.name === sourcePlan.name;
  const name = isNameTaken ? appendNameSuffix(changes.name, ' (copy)') : changes.name;
  return { ...changes, name, allocations: sourcePlan.allocations };
}
