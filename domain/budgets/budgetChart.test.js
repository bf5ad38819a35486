import { createBudgetWithPacing, TODAY } from '@/test/builders';

import { createBudgetGeometry, createBudgetSeries, listBudgetAxisLabels } from './budgetChart';
import { createDateFormatter } from '../formatting/dateFormatting';

const ONE_DAY = { periodStart: TODAY, periodEnd: TODAY };
const TEN_YEARS = { periodStart: '2020-01-01', periodEnd: '2029-12-31' };

function createSeries(overrides, spendEntries = []) {
  const spendByDate = new Map(spendEntries);
  return createBudgetSeries(createBudgetWithPacing(overrides, spendByDate), spendByDate);
}

describe('createBudgetSeries', () => {
  test('accumulates spend, and is flat over days without it', () => {
    const { actual } = createSeries({}, [
      [TODAY, 50],
      ['2027-03-01', 100],
    ]);

    expect(actual).toEqual([
      [0, 0],
      [1, 100],
      [17, 100],
      [18, 150],
    ]);
  });

  test('ends the actual series yesterday when today has no spend', () => {
    expect(createSeries({}, [['2027-03-01', 100]]).actual.at(-1)).toEqual([17, 100]);
  });

  test('excludes scheduled spend', () => {
    expect(createSeries({}, [['2027-03-25', 100]]).actual.at(-1)).toEqual([17, 0]);
  });

  test('projects from the last actual point to the end of the period', () => {
    expect(createSeries({}, [[TODAY, 4320_00]]).projected).toEqual([
      [18, 4320_00],
      [31, 7440_00],
    ]);
  });

  test('extends the axis to the projection', () => {
    expect(createSeries({}, [[TODAY, 4320_00]]).ticks.at(-1)).toBeGreaterThanOrEqual(7440_00);
  });

  test('has no projection for a one-day budget', () => {
    expect(createSeries(ONE_DAY, [[TODAY, 100]]).projected).toEqual([]);
  });

  test('has only the planned series for an upcoming budget', () => {
    expect(createSeries({ periodStart: '2027-03-19' })).toMatchObject({
      actual: [],
      projected: [],
    });
  });

  test('extends the actual series of an ended budget to its last day', () => {
    const { actual } = createSeries({ periodEnd: '2027-03-10' }, [['2027-03-02', 100]]);

    expect(actual.at(-1)).toEqual([10, 100]);
  });

  test('adds no point per day of a multi-year budget', () => {
    expect(createSeries(TEN_YEARS, [['2024-06-01', 100]]).actual).toHaveLength(4);
  });
});

test('createBudgetGeometry draws a one-day plan across the whole plot', () => {
  const plot = { left: 40, right: 240, top: 0, bottom: 100 };

  expect(createBudgetGeometry(createSeries(ONE_DAY), plot).paths.planned).toBe('M40,100L240,0');
});

test.each([
  ['one day', ONE_DAY, ['Mar 18']],
  ['three days', { periodEnd: '2027-03-03' }, ['Mar 1', 'Mar 3']],
  ['a month', {}, ['Mar 1', 'Mar 16', 'Mar 31']],
  ['ten years', TEN_YEARS, ['Jan 2020', 'Dec 2024', 'Dec 2029']],
])('listBudgetAxisLabels labels a period of %s', (_, period, expected) => {
  const formatter = createDateFormatter({ languageTag: 'en-US', today: TODAY });

  const labels = listBudgetAxisLabels(createBudgetWithPacing(period), formatter);

  expect(labels.map(({ text }) => text)).toEqual(expected);
});
