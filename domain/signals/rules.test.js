import { getSignalRanges, meetsCpaRiseRule, meetsScaleRule, meetsWasteRule } from './rules';

function createTotals(spendCents, revenueCents) {
  return { spendCents, revenueCents };
}

test('getSignalRanges includes today and keeps the CPA windows adjacent', () => {
  expect(getSignalRanges('2027-03-30')).toEqual({
    shareRange: { startDate: '2027-03-01', endDate: '2027-03-30' },
    recentRange: { startDate: '2027-03-17', endDate: '2027-03-30' },
    previousRange: { startDate: '2027-03-03', endDate: '2027-03-16' },
  });
});

describe('meetsScaleRule', () => {
  const totals = createTotals(1000_00, 2000_00);

  test.each([
    [true, 'a ROAS of exactly 1.25 times overall', createTotals(600_00, 1500_00)],
    [false, 'a ROAS 1 cent short of 1.25 times overall', createTotals(600_00, 1499_99)],
    [true, 'a share gap of exactly 10 points', createTotals(200_00, 600_00)],
    [false, 'a share gap 1 cent short of 10 points', createTotals(200_00, 599_99)],
    [false, 'revenue without spend', createTotals(0, 1000_00)],
  ])('returns %p for %s', (expected, _, channel) => {
    expect(meetsScaleRule(channel, totals)).toBe(expected);
  });

  test.each([
    [true, 'a ROAS of exactly 1', createTotals(100_00, 100_00)],
    [false, 'a ROAS 1 cent short of 1', createTotals(100_00, 99_99)],
  ])('returns %p for %s among losses', (expected, _, channel) => {
    expect(meetsScaleRule(channel, createTotals(1000_00, 200_00))).toBe(expected);
  });
});

describe('meetsWasteRule', () => {
  test.each([
    [true, 'a spend share of exactly 20%', createTotals(200_00, 100_00)],
    [false, 'a spend share 1 cent short of 20%', createTotals(199_99, 100_00)],
    [true, 'a ROAS 1 cent short of 1', createTotals(500_00, 499_99)],
    [false, 'a ROAS of exactly 1', createTotals(500_00, 500_00)],
  ])('returns %p for %s', (expected, _, channel) => {
    expect(meetsWasteRule(channel, createTotals(1000_00, 2000_00))).toBe(expected);
  });

  test('returns false when no channel has spend', () => {
    expect(meetsWasteRule(createTotals(0, 0), createTotals(0, 0))).toBe(false);
  });
});

describe('meetsCpaRiseRule', () => {
  const createWindow = (spendCents, conversions) => ({ spendCents, conversions });

  test.each([
    [true, 'a rise of exactly 20%', createWindow(100_00, 7), createWindow(120_00, 7)],
    [false, 'a rise 1 cent short of 20%', createWindow(100_00, 7), createWindow(119_99, 7)],
    [true, '5 conversions in each window', createWindow(50_00, 5), createWindow(100_00, 5)],
    [false, '4 previous conversions', createWindow(40_00, 4), createWindow(100_00, 5)],
    [false, '4 recent conversions', createWindow(50_00, 5), createWindow(100_00, 4)],
    [false, 'no previous spend', createWindow(0, 5), createWindow(100_00, 5)],
  ])('returns %p for %s', (expected, _, previousTotals, recentTotals) => {
    expect(meetsCpaRiseRule({ previousTotals, recentTotals })).toBe(expected);
  });
});
