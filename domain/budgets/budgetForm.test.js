import { APRIL, MARCH, MAY } from '@/test/builders';

import { createBudgetFieldsSchema, getMonthPeriod, resolveBudgetChange } from './budgetForm';
import { getFieldErrors } from '../fieldSchemas';

describe('createBudgetFieldsSchema', () => {
  const schema = createBudgetFieldsSchema('.', { isOptional: true });

  test('parses an empty optional amount to null', () => {
    expect(schema.parse({ amount: '', ...MARCH })).toEqual({ amountCents: null, ...MARCH });
  });

  test('reports an invalid amount and a reversed period together', () => {
    const { error } = schema.safeParse({ ...MARCH, amount: '0', periodEnd: '2027-02-28' });

    expect(Object.keys(getFieldErrors(error))).toEqual(['amount', 'periodEnd']);
  });
});

test('getMonthPeriod returns February for the month after 31 January', () => {
  expect(getMonthPeriod('2027-01-31', 1)).toEqual({
    periodStart: '2027-02-01',
    periodEnd: '2027-02-28',
  });
});

describe('resolveBudgetChange', () => {
  const shownBudget = { id: 'march', amountCents: 100, ...MARCH };
  const aprilBudget = { id: 'april', amountCents: 200, ...APRIL };
  const resolveDraftChange = (draft) =>
    resolveBudgetChange(
      { amountCents: 300, ...draft },
      { budgets: [shownBudget, aprilBudget], shownBudget },
    );

  test('edits the shown budget while the dates overlap it', () => {
    expect(resolveDraftChange({ ...MARCH, periodStart: '2027-03-31' })).toMatchObject({
      budget: { id: 'march' },
      replacedBudgets: [],
    });
  });

  test('adds a budget for dates that do not overlap the shown one', () => {
    expect(resolveDraftChange(MAY)).toMatchObject({
      budget: { id: undefined },
      keepsShownBudget: true,
    });
  });

  test('reports another budget that overlaps by one day as replaced', () => {
    expect(resolveDraftChange({ ...MARCH, periodEnd: '2027-04-01' }).replacedBudgets).toEqual([
      aprilBudget,
    ]);
  });

  test('deletes the shown budget when the amount is empty', () => {
    expect(resolveDraftChange({ ...MARCH, amountCents: null }).deletedBudgetId).toBe('march');
  });

  test('changes nothing when the amount is empty for other dates', () => {
    expect(resolveDraftChange({ ...APRIL, amountCents: null })).toEqual({
      replacedBudgets: [],
      keepsShownBudget: false,
    });
  });
});

test('moves shownBudget to another period with movesShownBudget', () => {
  const shownBudget = { id: 'march', amountCents: 100, ...MARCH };
  const target = { budgets: [shownBudget], shownBudget, movesShownBudget: true };

  const { budget } = resolveBudgetChange({ amountCents: 100, ...MAY }, target);

  expect(budget).toEqual({ id: 'march', amountCents: 100, ...MAY });
});
