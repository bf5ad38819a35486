import { compareMetric, projectTotals } from './projection';

const BASELINE = { spendCents: 1000_00, conversions: 50, revenueCents: 5000_00 };

test('scales spend by the budget change, and results by both changes', () => {
  expect(projectTotals(BASELINE, { budgetChangePct: 20, ctrChangePct: 10 })).toEqual({
    spendCents: 1200_00,
    conversions: 66,
    revenueCents: 6600_00,
  });
});

test('projects zero totals for a budget change of -100', () => {
  expect(projectTotals(BASELINE, { budgetChangePct: -100, ctrChangePct: 50 })).toEqual({
    spendCents: 0,
    conversions: 0,
    revenueCents: 0,
  });
});

test('does not round conversions', () => {
  expect(projectTotals(BASELINE, { budgetChangePct: 5, ctrChangePct: 0 }).conversions).toBe(52.5);
});

test('returns null when the baseline has no conversions', () => {
  const baseline = { ...BASELINE, conversions: 0 };
  expect(projectTotals(baseline, { budgetChangePct: 20, ctrChangePct: 0 })).toBeNull();
});

test('compareMetric has no difference when the projected value is null', () => {
  const projection = { spendCents: 0, conversions: 0, revenueCents: 0 };
  expect(compareMetric('roas', BASELINE, projection).difference).toBeNull();
});
