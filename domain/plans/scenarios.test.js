import { BUDGET_CHANGE_PCT_LIMITS as LIMITS } from '@/constants/limits';

import {
  convertFractionToPct,
  findDefaultTarget,
  listBaselineDayCounts,
  stepPct,
} from './scenarios';

test.each([
  [15, 1, 20],
  [0, -1, -5],
  [12.5, 1, 15],
  [12.5, -1, 10],
  [500, 1, 500],
  [-100, -1, -100],
])('stepPct moves %d in direction %d to %d', (pct, direction, expectedPct) => {
  expect(stepPct(pct, direction, LIMITS)).toBe(expectedPct);
});

test("the 128 positions of Android's continuous slider reach every step", () => {
  const pcts = Array.from({ length: 129 }, (_, index) => convertFractionToPct(index / 128, LIMITS));
  expect([...new Set(pcts)]).toEqual(Array.from({ length: 121 }, (_, index) => -100 + 5 * index));
});

test('listBaselineDayCounts inserts a saved window in order', () => {
  expect(listBaselineDayCounts(45)).toEqual([7, 14, 30, 45, 60, 90]);
});

test('findDefaultTarget returns the channel with the most spend among those with conversions', () => {
  const targets = [
    { name: 'Small', targetType: 'channel', spendCents: 100, conversions: 1 },
    { name: 'Unconverted', targetType: 'channel', spendCents: 900, conversions: 0 },
    { name: 'Large', targetType: 'channel', spendCents: 500, conversions: 1 },
  ];
  expect(findDefaultTarget(targets).name).toBe('Large');
});
