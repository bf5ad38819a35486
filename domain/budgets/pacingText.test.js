import {
  APRIL,
  createBudgetWithPacing,
  createTestFormatter,
  FEBRUARY,
  MARCH,
  TODAY,
} from '@/test/builders';

import { describeBudgetOutlook, listBudgetCaveats } from './pacingText';

const formatter = createTestFormatter();

test.each([
  ['Spend $129.23 a day to finish on budget', MARCH, [[TODAY, 4320_00]]],
  ['Nothing left to spend', MARCH, [[TODAY, 6000_00]]],
  ['$0.01 over budget', MARCH, [[TODAY, 6000_01]]],
  ['$200 a day planned', APRIL, []],
  ['$5,900 unspent', FEBRUARY, [['2027-02-10', 100_00]]],
])('describeBudgetOutlook returns "%s"', (expected, period, spendEntries) => {
  const budget = createBudgetWithPacing(period, new Map(spendEntries));

  expect(describeBudgetOutlook(budget, formatter)).toBe(expected);
});

test.each([
  [TODAY, []],
  ['2027-03-17', ['Today not entered yet']],
  ['2027-03-25', ['$900 scheduled', 'Today not entered yet']],
])('listBudgetCaveats for spend dated %s returns %j', (date, expected) => {
  const budget = createBudgetWithPacing(MARCH, new Map([[date, 900_00]]));

  expect(listBudgetCaveats(budget, formatter)).toEqual(expected);
});
