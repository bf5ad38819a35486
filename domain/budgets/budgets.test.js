import { MARCH } from '@/test/builders';

import {
  findBudgetForRange,
  findCurrentBudget,
  findOverlappingBudgets,
  getNextPeriod,
} from './budgets';

const JANUARY = { periodStart: '2027-01-01', periodEnd: '2027-01-31' };
const BUDGETS = [JANUARY, MARCH];

test.each([
  ['the running budget', '2027-01-31', JANUARY],
  ['the next budget when none is running', '2027-02-01', MARCH],
  ['null when every budget has ended', '2027-04-01', null],
])('findCurrentBudget returns %s', (_, date, expected) => {
  expect(findCurrentBudget(BUDGETS, date)).toBe(expected);
});

test.each([
  ['the budget that covers the last day', '2027-01-15', '2027-03-01', MARCH],
  ['the next budget before an overlapping one', '2027-01-15', '2027-02-15', MARCH],
  ['the latest overlapping budget without a next one', '2027-01-15', '2027-04-15', MARCH],
  ['null when every budget precedes the range', '2027-04-01', '2027-04-15', null],
])('findBudgetForRange returns %s', (_, startDate, endDate, expected) => {
  expect(findBudgetForRange(BUDGETS, { startDate, endDate })).toBe(expected);
});

test('findOverlappingBudgets includes a shared day and excludes an adjacent period', () => {
  const range = { startDate: '2027-01-31', endDate: '2027-02-28' };

  expect(findOverlappingBudgets(BUDGETS, range)).toEqual([JANUARY]);
});

test.each([
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-10-01', '2027-12-31', '2028-01-01', '2028-03-31'],
  ['2027-03-05', '2027-03-14', '2027-03-15', '2027-03-24'],
])('the period after %s to %s is %s to %s', (periodStart, periodEnd, nextStart, nextEnd) => {
  expect(getNextPeriod({ periodStart, periodEnd })).toEqual({
    periodStart: nextStart,
    periodEnd: nextEnd,
  });
});
