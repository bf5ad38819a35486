/* global setTimeZone */
import { createBuckets } from './buckets';
import { ZERO_TOTALS } from './metrics';

function createTestBuckets(granularity, startDate, endDate, totalsByKey = new Map()) {
  return createBuckets({ range: { startDate, endDate }, granularity, weekStart: 1, totalsByKey });
}

test('creates 10 buckets for 1 to 10 March 2026 in New York', () => {
  setTimeZone('America/New_York');

  expect(createTestBuckets('day', '2026-03-01', '2026-03-10')).toHaveLength(10);
});

test('creates 1,096 buckets for the longest range', () => {
  expect(createTestBuckets('day', '2026-01-01', '2028-12-31')).toHaveLength(1096);
});

test('fills a bucket without entries with zeros', () => {
  const totals = { spendCents: 100, revenueCents: 300, conversions: 4 };
  const totalsByKey = new Map([['2027-03-02', totals]]);

  const buckets = createTestBuckets('day', '2027-03-01', '2027-03-02', totalsByKey);

  expect(buckets).toMatchObject([ZERO_TOTALS, totals]);
});

test('clips weeks to the range and keys them by their first day', () => {
  expect(createTestBuckets('week', '2027-01-03', '2027-01-12')).toMatchObject([
    { key: '2026-12-28', startDate: '2027-01-03', endDate: '2027-01-03', isPartial: true },
    { key: '2027-01-04', startDate: '2027-01-04', endDate: '2027-01-10', isPartial: false },
    { key: '2027-01-11', startDate: '2027-01-11', endDate: '2027-01-12', isPartial: true },
  ]);
});

test('clips months to the range', () => {
  expect(createTestBuckets('month', '2028-01-31', '2028-03-18')).toMatchObject([
    { key: '2028-01-01', startDate: '2028-01-31', endDate: '2028-01-31', isPartial: true },
    { key: '2028-02-01', startDate: '2028-02-01', endDate: '2028-02-29', isPartial: false },
    { key: '2028-03-01', startDate: '2028-03-01', endDate: '2028-03-18', isPartial: true },
  ]);
});
