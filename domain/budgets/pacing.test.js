import { calculatePacing } from './pacing';

const MARCH = { amountCents: 600000, periodStart: '2027-03-01', periodEnd: '2027-03-31' };
const APRIL = { amountCents: 50000, periodStart: '2027-04-01', periodEnd: '2027-04-30' };
const TEN_DAYS = { amountCents: 100000, periodStart: '2027-03-10', periodEnd: '2027-03-19' };

function getPacing(budget, today, spend) {
  const defaults = { actualCents: 0, scheduledCents: 0, hasSpendToday: true };
  return calculatePacing(budget, { ...defaults, ...spend }, today);
}

describe('status', () => {
  test.each([
    [70000, 'over'],
    [55001, 'over'],
    [55000, 'onTrack'],
    [48000, 'onTrack'],
    [45000, 'onTrack'],
    [44999, 'under'],
    [30000, 'under'],
  ])('of %i cents on day 5 of 10 against 1,000 is %s', (actualCents, expected) => {
    expect(getPacing(TEN_DAYS, '2027-03-14', { actualCents }).status).toBe(expected);
  });

  test('is onTrack at a 90% boundary that floating point misjudges', () => {
    expect(getPacing(APRIL, '2027-04-02', { actualCents: 3000 }).status).toBe('onTrack');
  });

  test('is notStarted before the period', () => {
    expect(getPacing(APRIL, '2027-03-31').status).toBe('notStarted');
  });

  test('compares with the whole budget after the period', () => {
    expect(getPacing(APRIL, '2027-06-01', { actualCents: 50000 }).status).toBe('onTrack');
  });
});

test('reports utilisation and overspend beyond the whole budget', () => {
  expect(getPacing(TEN_DAYS, '2027-03-14', { actualCents: 125000 })).toMatchObject({
    utilisation: 1.25,
    overspendCents: 25000,
  });
});

describe('forecast', () => {
  test('runs from today when today has spend', () => {
    expect(getPacing(MARCH, '2027-03-18', { actualCents: 432000 })).toMatchObject({
      forecastCutoffDate: '2027-03-18',
      isTodayMissing: false,
      projectedCents: 744000,
      dailyAllowanceCents: 12923,
    });
  });

  test('runs from yesterday when today has no spend', () => {
    const spend = { actualCents: 432000, hasSpendToday: false };

    expect(getPacing(MARCH, '2027-03-19', spend)).toMatchObject({
      forecastCutoffDate: '2027-03-18',
      isTodayMissing: true,
      projectedCents: 744000,
      dailyAllowanceCents: 12923,
    });
  });

  test('leaves one day on 31 July with nothing entered that day', () => {
    const july = { amountCents: 310000, periodStart: '2027-07-01', periodEnd: '2027-07-31' };
    const spend = { actualCents: 300000, hasSpendToday: false };

    expect(getPacing(july, '2027-07-31', spend).dailyAllowanceCents).toBe(10000);
  });

  test('subtracts scheduled spend from the allowance', () => {
    const spend = { actualCents: 50000, scheduledCents: 20000 };

    expect(getPacing(TEN_DAYS, '2027-03-14', spend).dailyAllowanceCents).toBe(6000);
  });

  test('has no negative allowance', () => {
    expect(getPacing(MARCH, '2027-03-18', { actualCents: 700000 }).dailyAllowanceCents).toBe(0);
  });

  test('has no projection without a day through forecastCutoffDate', () => {
    expect(getPacing(MARCH, '2027-03-01', { hasSpendToday: false }).projectedCents).toBeNull();
  });

  test('has no allowance without a day after forecastCutoffDate', () => {
    expect(getPacing(MARCH, '2027-03-31', { actualCents: 100 }).dailyAllowanceCents).toBeNull();
  });

  test.each(['2027-02-28', '2027-04-01'])('is absent on %s, outside the period', (today) => {
    expect(getPacing(MARCH, today)).toMatchObject({
      projectedCents: null,
      dailyAllowanceCents: null,
    });
  });
});
