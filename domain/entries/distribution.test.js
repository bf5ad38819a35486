import fc from 'fast-check';

import { MAX_AMOUNT_CENTS, MAX_BATCH_DAY_COUNT, MAX_QUANTITY } from '@/constants/limits';

import { getTrailingRange } from '../dates';
import { distributeAmount, distributeQuantity } from './distribution';
import { sumBy } from '../arrays';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 150 };
const THREE_DAYS = { startDate: '2027-03-01', endDate: '2027-03-03' };

// Totals below the day count are the edge case, and a uniform draw would miss them.
const createTotalArbitrary = (max) =>
  fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max }));
const rangeArbitrary = fc
  .integer({ min: 1, max: MAX_BATCH_DAY_COUNT })
  .map((dayCount) => getTrailingRange('2028-03-18', dayCount));
const amountInputArbitrary = fc.record({
  amountCents: createTotalArbitrary(MAX_AMOUNT_CENTS),
  range: rangeArbitrary,
});
const quantityInputArbitrary = fc.record({
  quantity: createTotalArbitrary(MAX_QUANTITY),
  revenueCents: fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
  range: rangeArbitrary,
});

const listValues = (days, key) => days.map((day) => day[key]);
const sumValues = (days, key) => sumBy(days, (day) => day[key]);
const assertProperty = (arbitrary, assertInput) =>
  fc.assert(fc.property(arbitrary, assertInput), PROPERTY_OPTIONS);

describe('distributeAmount', () => {
  test('gives the remainder of 100.00 over three days to the first day', () => {
    expect(distributeAmount({ amountCents: 100_00, range: THREE_DAYS })).toEqual([
      { date: '2027-03-01', amountCents: 33_34 },
      { date: '2027-03-02', amountCents: 33_33 },
      { date: '2027-03-03', amountCents: 33_33 },
    ]);
  });

  test('omits the dates with an amount of 0', () => {
    const days = distributeAmount({ amountCents: 2, range: THREE_DAYS });

    expect(listValues(days, 'amountCents')).toEqual([1, 1]);
  });

  test.each([
    ['2027-03-13', '2027-03-14', '2027-03-15'],
    ['2027-04-03', '2027-04-04', '2027-04-05'],
  ])('lists each date once across the daylight saving change after %s', (...dates) => {
    const range = { startDate: dates[0], endDate: dates[2] };

    expect(listValues(distributeAmount({ amountCents: 300, range }), 'date')).toEqual(dates);
  });

  test('sums to amountCents for any input', () => {
    assertProperty(amountInputArbitrary, (input) => {
      expect(sumValues(distributeAmount(input), 'amountCents')).toBe(input.amountCents);
    });
  });

  test('returns no zero amount for any input', () => {
    assertProperty(amountInputArbitrary, (input) => {
      expect(listValues(distributeAmount(input), 'amountCents')).not.toContain(0);
    });
  });

  test('returns amounts that differ by at most 1 cent for any input', () => {
    assertProperty(amountInputArbitrary, (input) => {
      const amounts = listValues(distributeAmount(input), 'amountCents');
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1);
    });
  });
});

describe('distributeQuantity', () => {
  test('distributes revenue in proportion to quantity', () => {
    expect(distributeQuantity({ quantity: 4, revenueCents: 300_00, range: THREE_DAYS })).toEqual([
      { date: '2027-03-01', quantity: 2, revenueCents: 150_00 },
      { date: '2027-03-02', quantity: 1, revenueCents: 75_00 },
      { date: '2027-03-03', quantity: 1, revenueCents: 75_00 },
    ]);
  });

  test('omits the dates with a quantity of 0', () => {
    expect(distributeQuantity({ quantity: 1, revenueCents: 50_00, range: THREE_DAYS })).toEqual([
      { date: '2027-03-01', quantity: 1, revenueCents: 50_00 },
    ]);
  });

  test.each([null, 0])('gives every date the revenue %p', (revenueCents) => {
    const days = distributeQuantity({ quantity: 3, revenueCents, range: THREE_DAYS });

    expect(listValues(days, 'revenueCents')).toEqual(Array(3).fill(revenueCents));
  });

  test.each(['quantity', 'revenueCents'])('sums to %s for any input', (key) => {
    assertProperty(quantityInputArbitrary, (input) => {
      expect(sumValues(distributeQuantity(input), key)).toBe(input[key]);
    });
  });

  test('keeps each revenue within 1 cent of its exact share for any input', () => {
    assertProperty(quantityInputArbitrary, (input) => {
      const deviations = distributeQuantity(input).map(({ quantity, revenueCents }) => {
        const product = BigInt(input.revenueCents) * BigInt(quantity);
        return revenueCents - Number(product / BigInt(input.quantity));
      });
      expect(deviations.filter((deviation) => deviation !== 0 && deviation !== 1)).toEqual([]);
    });
  });
});
