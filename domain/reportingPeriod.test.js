import { DEFAULT_SELECTION, resolveReportingPeriod } from './reportingPeriod';

function resolvePeriod(selection, today = '2027-03-18') {
  return resolveReportingPeriod({ offset: 0, ...selection }, { today, weekStart: 1 });
}

function selectCustomRange(startDate, endDate, offset = 0) {
  return { preset: 'custom', customRange: { startDate, endDate }, offset };
}

test('defaults to the last 30 days', () => {
  expect(resolvePeriod(DEFAULT_SELECTION).range).toEqual({
    startDate: '2027-02-17',
    endDate: '2027-03-18',
  });
});

test.each([
  ['7d', 0, '2027-03-12', '2027-03-18'],
  ['90d', 0, '2026-12-19', '2027-03-18'],
  ['thisMonth', 0, '2027-03-01', '2027-03-18'],
  ['yesterday', 0, '2027-03-17', '2027-03-17'],
  ['lastWeek', 0, '2027-03-08', '2027-03-14'],
  ['lastMonth', 0, '2027-02-01', '2027-02-28'],
  ['thisQuarter', 0, '2027-01-01', '2027-03-18'],
  ['yearToDate', 0, '2027-01-01', '2027-03-18'],
  ['7d', -1, '2027-03-05', '2027-03-11'],
  ['thisMonth', -1, '2027-02-01', '2027-02-28'],
  ['thisMonth', 1, '2027-04-01', '2027-04-30'],
  ['lastMonth', -1, '2027-01-01', '2027-01-31'],
  ['lastMonth', 1, '2027-03-01', '2027-03-18'],
  ['thisQuarter', -1, '2026-10-01', '2026-12-31'],
  ['yearToDate', -1, '2026-01-01', '2026-12-31'],
])('resolves %s at offset %i to %s through %s', (preset, offset, startDate, endDate) => {
  expect(resolvePeriod({ preset, offset }).range).toEqual({ startDate, endDate });
});

test('steps a custom range of whole months by months', () => {
  const { range } = resolvePeriod(selectCustomRange('2027-01-01', '2027-02-28', -1));

  expect(range).toEqual({ startDate: '2026-11-01', endDate: '2026-12-31' });
});

test('steps any other custom range by its day count', () => {
  const { range } = resolvePeriod(selectCustomRange('2027-03-05', '2027-03-14', -1));

  expect(range).toEqual({ startDate: '2027-02-23', endDate: '2027-03-04' });
});

test.each([
  ['7d', '2027-03-18', 'days', '2027-03-05', '2027-03-11'],
  ['30d', '2027-04-30', 'days', '2027-03-02', '2027-03-31'],
  ['thisMonth', '2027-03-18', 'monthToDate', '2027-02-01', '2027-02-18'],
  ['thisMonth', '2027-03-30', 'monthToDate', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-03-18', 'months', '2027-01-01', '2027-01-31'],
  ['thisQuarter', '2027-02-10', 'days', '2026-11-21', '2026-12-31'],
])(
  'compares %s on %s by %s with %s through %s',
  (preset, today, comparisonType, startDate, endDate) => {
    expect(resolvePeriod({ preset }, today)).toMatchObject({
      comparisonType,
      comparisonRange: { startDate, endDate },
    });
  },
);

test('compares custom whole months with as many whole months before', () => {
  const { comparisonRange } = resolvePeriod(selectCustomRange('2027-01-01', '2027-02-28'));

  expect(comparisonRange).toEqual({ startDate: '2026-11-01', endDate: '2026-12-31' });
});
