import { APRIL, createTestFormatter, MAY, TODAY } from '@/test/builders';

import { getFieldErrors } from '../fieldSchemas';
import { changePeriod, createInitialValues, createPlanFormSchema } from './planForm';
import { PLAN_PERIOD_PRESETS } from './planPeriods';

const formatter = createTestFormatter();

describe('schema', () => {
  const targets = [{ targetType: 'channel', targetId: 'meta' }];
  const schema = createPlanFormSchema({ targets, today: TODAY, decimalSeparator: '.' });
  const values = { name: 'Plan', ...APRIL, amountTexts: { meta: '' } };

  test('converts an empty row to a null amount', () => {
    expect(schema.parse(values).allocations).toEqual([{ ...targets[0], amountCents: null }]);
  });

  test('accepts a period that has started and ends tomorrow', () => {
    const period = { periodStart: '2027-03-01', periodEnd: '2027-03-19' };
    expect(schema.safeParse({ ...values, ...period }).success).toBe(true);
  });

  test('rejects an end before the start', () => {
    const { error } = schema.safeParse({ ...values, periodStart: '2027-05-01' });
    expect(Object.keys(getFieldErrors(error))).toEqual(['periodEnd']);
  });
});

test('Next quarter crosses the end of the year', () => {
  expect(PLAN_PERIOD_PRESETS.nextQuarter.getPeriod('2027-12-31')).toEqual({
    periodStart: '2028-01-01',
    periodEnd: '2028-03-31',
  });
});

test.each([
  ['Apr 2027 plan', 'May 2027 plan'],
  ['Spring push', 'Spring push'],
])('changePeriod to May turns the name %s into %s', (name, expectedName) => {
  expect(changePeriod({ name, ...APRIL }, MAY, formatter).name).toBe(expectedName);
});

describe('copy', () => {
  function copyPlan(overrides) {
    const sourcePlan = { name: 'Plan', ...MAY, status: 'draft', allocations: [], ...overrides };
    return createInitialValues({ plan: null, sourcePlan }, TODAY, formatter);
  }

  test('of a draft keeps its period', () => {
    expect(copyPlan()).toMatchObject(MAY);
  });

  test('of an old plan moves to next month', () => {
    const period = { periodStart: '2025-01-01', periodEnd: '2025-01-31' };
    expect(copyPlan({ ...period, status: 'applied' })).toMatchObject(APRIL);
  });

  test('of a 60-character name has 60 characters', () => {
    expect(copyPlan({ name: 'x'.repeat(60) }).name).toBe(`${'x'.repeat(53)} (copy)`);
  });
});
