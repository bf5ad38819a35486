import { calculateChange, classifyChange, compareProducts, METRICS, ZERO_TOTALS } from './metrics';

test.each([
  ['roas', 3],
  ['cpa', 2500],
])('derives %s from totals', (metricId, expected) => {
  const totals = { spendCents: 10000, revenueCents: 30000, conversions: 4 };

  expect(METRICS[metricId].getValue(totals)).toBe(expected);
});

test.each(['roas', 'cpa'])('%s is null when its denominator is 0', (metricId) => {
  expect(METRICS[metricId].getValue(ZERO_TOTALS)).toBeNull();
});

test.each([
  [150, 100, 0.5],
  [150, 0, null],
  [null, 100, null],
  [150, null, null],
])('the change to %p from the baseline %p is %p', (value, baseline, expected) => {
  expect(calculateChange(value, baseline)).toBe(expected);
});

test.each([
  ['cpa', -0.1, 'favourable'],
  ['cpa', 0.1, 'unfavourable'],
  ['revenue', 0.1, 'favourable'],
  ['revenue', 0, 'neutral'],
  ['spend', -0.1, 'neutral'],
])('a change in %s of %p is %s', (metricId, change, expected) => {
  expect(classifyChange(metricId, change)).toBe(expected);
});

test('compareProducts distinguishes products that are equal in floating point', () => {
  expect(compareProducts([1e11 + 1, 1e11 - 1], [1e11, 1e11])).toBe(-1);
});
