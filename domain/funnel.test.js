import { createFunnelSteps } from './funnel';

test('omits steps without data', () => {
  const steps = createFunnelSteps({ impressions: 0, clicks: 200, leads: 0, sales: 10 });

  expect(steps.map((step) => step.type)).toEqual(['clicks', 'sales']);
});

test('calculates each rate from the previous step', () => {
  const steps = createFunnelSteps({ impressions: 10000, clicks: 200, leads: 50, sales: 10 });

  expect(steps.map((step) => step.rate)).toEqual([null, 0.02, 0.25, 0.2]);
});

test('bases the sales rate on clicks when sales exceed leads', () => {
  const steps = createFunnelSteps({ impressions: 0, clicks: 200, leads: 5, sales: 10 });

  expect(steps.at(-1)).toMatchObject({ baseType: 'clicks', rate: 0.05 });
});
