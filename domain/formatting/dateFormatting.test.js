import { createDateFormatter } from './dateFormatting';

const formatter = createDateFormatter({ languageTag: 'en-US', today: '2027-03-18' });

test.each([
  ['formatDate', '2027-03-01', 'Mar 1'],
  ['formatDate', '2026-12-31', 'Dec 31, 2026'],
  ['formatRelativeDate', '2027-03-18', 'Today'],
  ['formatRelativeDate', '2027-03-17', 'Yesterday'],
  ['formatRelativeDate', '2027-03-16', 'Tue, Mar 16'],
])('%s formats %s as "%s"', (formatName, date, expected) => {
  expect(formatter[formatName](date)).toBe(expected);
});

test.each([
  ['2027-03-05', '2027-03-05', 'Mar 5'],
  ['2026-12-19', '2027-03-18', 'Dec 19 – Mar 18'],
  ['2026-05-01', '2026-05-31', 'May 1 – May 31, 2026'],
  ['2026-03-01', '2027-03-18', 'Mar 1, 2026 – Mar 18, 2027'],
])('formats the range %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatter.formatRange({ startDate, endDate })).toBe(expected);
});

test.each([
  [false, '2027-03-31', 'Mar 2027'],
  [true, '2027-03-18', 'Mar 1 – Mar 18'],
])('labels a month with isPartial %p that ends on %s as "%s"', (isPartial, endDate, expected) => {
  const bucket = { key: '2027-03-01', startDate: '2027-03-01', endDate, isPartial };

  expect(formatter.formatBucket(bucket, 'month')).toBe(expected);
});

test.each([
  ['days', '2027-02-07', 'vs previous 7 days'],
  ['months', '2027-02-28', 'vs previous month'],
  ['monthToDate', '2027-02-18', 'vs Feb 1 – Feb 18'],
])('describes a %s comparison that ends on %s as "%s"', (comparisonType, endDate, expected) => {
  const comparisonRange = { startDate: '2027-02-01', endDate };

  expect(formatter.formatComparison({ comparisonType, comparisonRange })).toBe(expected);
});

test('uses the Gregorian calendar where the locale defaults to another', () => {
  const { formatDate } = createDateFormatter({ languageTag: 'th-TH', today: '2027-03-18' });

  expect(formatDate('2026-03-01')).toContain('2026');
});
