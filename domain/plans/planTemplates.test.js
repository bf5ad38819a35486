import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { APRIL, MARCH } from '@/test/builders';

import { allocateFromBudgets, allocateFromSpend } from './planTemplates';

const SECOND_QUARTER = { periodStart: '2027-04-01', periodEnd: '2027-06-30' };
const TEN_DAYS = { periodStart: '2027-04-01', periodEnd: '2027-04-10' };
const CHANNEL = { targetType: 'channel', targetId: 'meta', spendCents: 3000_00 };

test.each([
  ['keeps a monthly amount for another month', 3100_50, APRIL, 3100_50],
  ['scales whole months by month', 3100_00, SECOND_QUARTER, 9300_00],
  ['scales other periods by day', 3100_00, TEN_DAYS, 1000_00],
  ['caps the amount', MAX_AMOUNT_CENTS, SECOND_QUARTER, MAX_AMOUNT_CENTS],
])('allocateFromBudgets %s', (_, amountCents, period, expectedCents) => {
  const runningBudgets = [{ targetId: 'meta', amountCents, ...MARCH }];
  expect(allocateFromBudgets({ runningBudgets, targets: [CHANNEL] }, period)).toEqual([
    { targetId: 'meta', amountCents: expectedCents },
  ]);
});

test('allocateFromBudgets omits a campaign that ends before the period', () => {
  const targets = [{ targetType: 'campaign', targetId: 'sale', endDate: '2027-03-31' }];
  const runningBudgets = [{ targetId: 'sale', amountCents: 100_00, ...MARCH }];
  expect(allocateFromBudgets({ runningBudgets, targets }, APRIL)).toEqual([]);
});

test('allocateFromSpend scales 30 days of spend to the days of the period', () => {
  expect(allocateFromSpend({ targets: [CHANNEL] }, SECOND_QUARTER)).toEqual([
    { targetId: 'meta', amountCents: 9100_00 },
  ]);
});

test('allocateFromSpend omits campaigns and channels without spend', () => {
  const targets = [
    { ...CHANNEL, targetType: 'campaign' },
    { ...CHANNEL, spendCents: 0 },
  ];
  expect(allocateFromSpend({ targets }, APRIL)).toEqual([]);
});
