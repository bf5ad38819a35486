import { createBudgetWithPacing, createTestFormatter, TODAY } from '@/test/builders';

import { getMonthPeriod } from './budgetForm';
import { describeBudgetFinish, describeBudgetPeriod, describeReplacedBudgets } from './budgetText';

const formatter = createTestFormatter();

function createMonthlyBudgets(length) {
  return Array.from({ length }, (_, index) => ({
    amountCents: 100,
    ...getMonthPeriod(TODAY, index),
  }));
}

test('describeReplacedBudgets names both of two budgets', () => {
  expect(describeReplacedBudgets(createMonthlyBudgets(2), formatter)).toBe(
    'This replaces 2 budgets: $1.00 for Mar 1 – Mar 31 and $1.00 for Apr 1 – Apr 30.',
  );
});

test('describeReplacedBudgets counts the budgets after the third', () => {
  expect(describeReplacedBudgets(createMonthlyBudgets(12), formatter)).toMatch(
    /May 31 and 9 more\.$/,
  );
});

test.each([
  ['2027-03-31', 'Mar 2027'],
  ['2027-03-30', 'Mar 1 – Mar 30'],
  ['2027-04-30', 'Mar 1 – Apr 30'],
])('describeBudgetPeriod names 1 March to %s "%s"', (periodEnd, expected) => {
  expect(describeBudgetPeriod({ periodStart: '2027-03-01', periodEnd }, formatter)).toBe(expected);
});

test.each([
  ['At this pace you finish $1,440 over budget', {}, [[TODAY, 4320_00]]],
  ['Finished on budget', { periodEnd: '2027-03-10' }, [['2027-03-02', 6000_00]]],
  ['Starts Mar 20', { periodStart: '2027-03-20' }, []],
  ['Add today’s spend to see a projection', { periodStart: TODAY }, []],
])('describeBudgetFinish returns "%s"', (expected, period, spendEntries) => {
  const budget = createBudgetWithPacing(period, new Map(spendEntries));

  expect(describeBudgetFinish(budget, formatter)).toBe(expected);
});
