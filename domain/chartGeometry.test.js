import fc from 'fast-check';

import { createTrendGeometry, getAxisTicks, getLabelIndexes, getTrendTicks } from './chartGeometry';

const PLOT = { left: 40, right: 340, top: 10, bottom: 160 };

function createBucket(overrides) {
  return { spendCents: 10000, revenueCents: 30000, isPartial: false, ...overrides };
}

function listYCoordinates(path) {
  return [...path.matchAll(/,(-?[\d.]+)(?:,-?[\d.]+,(-?[\d.]+),-?[\d.]+,(-?[\d.]+))?/g)]
    .flatMap((match) => match.slice(1))
    .filter(Boolean)
    .map(Number);
}

test('starts ticks at zero and rounds their step', () => {
  expect(getAxisTicks(112345)).toEqual([0, 40000, 80000, 120000]);
});

test('ends ticks at or above any maximum', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (maxCents) => {
      expect(getAxisTicks(maxCents).at(-1)).toBeGreaterThanOrEqual(maxCents);
    }),
    { seed: 1 },
  );
});

test('copies the spend axis when revenue is all zero', () => {
  const { spendTicks, revenueTicks } = getTrendTicks([createBucket({ revenueCents: 0 })]);

  expect(revenueTicks).toEqual(spendTicks);
});

test('draws all-zero revenue on the baseline', () => {
  const buckets = [createBucket({ revenueCents: 0 }), createBucket({ revenueCents: 0 })];

  expect(createTrendGeometry(buckets, PLOT).revenue.points).toEqual([
    [PLOT.left, PLOT.bottom],
    [PLOT.right, PLOT.bottom],
  ]);
});

test('centres a single bucket', () => {
  const [[x]] = createTrendGeometry([createBucket()], PLOT).spend.points;

  expect(x).toBe(190);
});

test('maps any x to a single bucket', () => {
  expect(createTrendGeometry([createBucket()], PLOT).findBucketIndex(333)).toBe(0);
});

test('maps the x of each of 1,096 buckets back to its index', () => {
  const buckets = Array.from({ length: 1096 }, () => createBucket());
  const { spend, findBucketIndex } = createTrendGeometry(buckets, PLOT);

  expect(spend.points.map(([x]) => findBucketIndex(x))).toEqual([...buckets.keys()]);
});

test('clamps an x outside the plot to the nearest bucket', () => {
  const { findBucketIndex } = createTrendGeometry([createBucket(), createBucket()], PLOT);

  expect([findBucketIndex(-500), findBucketIndex(900)]).toEqual([0, 1]);
});

test('dashes only the segment that touches a partial bucket', () => {
  const buckets = [
    createBucket(),
    createBucket(),
    createBucket(),
    createBucket({ isPartial: true }),
  ];
  const { solidPath, dashedPath } = createTrendGeometry(buckets, PLOT).revenue;

  expect({ solidPath, dashedPath }).toEqual({
    solidPath: expect.stringMatching(/^M40,10C[^C]+C[^C]+,240,10$/),
    dashedPath: expect.stringMatching(/^M240,10C[^C]+,340,10$/),
  });
});

test('keeps the curve between its highest and lowest points', () => {
  const buckets = [0, 0, 30000, 30000, 0].map((revenueCents) => createBucket({ revenueCents }));
  const yCoordinates = listYCoordinates(createTrendGeometry(buckets, PLOT).revenue.solidPath);

  expect([Math.min(...yCoordinates), Math.max(...yCoordinates)]).toEqual([PLOT.top, PLOT.bottom]);
});

test('spaces at most maxCount labels evenly', () => {
  expect(getLabelIndexes(30, 4)).toEqual([4, 14, 24]);
});
