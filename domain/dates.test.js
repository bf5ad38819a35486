/* global setTimeZone */
import {
  addDays,
  addMonths,
  countDays,
  getLocalDate,
  getLocalNoon,
  getMillisecondsUntilMidnight,
  getWeekStartDate,
  listDates,
} from './dates';

const HOUR_MS = 3_600_000;

test('runs with the UTC offset of the project time zone', () => {
  const januaryOffsets = { UTC: 0, 'America/Los_Angeles': 480, 'Pacific/Auckland': -780 };
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  expect(getLocalNoon('2027-01-15').getTimezoneOffset()).toBe(januaryOffsets[timeZone]);
});

test.each([
  ['Asia/Singapore', '2027-05-04T07:00:00+08:00'],
  ['America/Los_Angeles', '2027-05-04T23:30:00-07:00'],
])('getLocalDate in %s returns 4 May for %s', (timeZone, timestamp) => {
  setTimeZone(timeZone);

  expect(getLocalDate(new Date(timestamp))).toBe('2027-05-04');
});

test('counts 10 days across the March 2026 transition in New York', () => {
  setTimeZone('America/New_York');

  expect(countDays({ startDate: '2026-03-01', endDate: '2026-03-10' })).toBe(10);
});

test('lists every day of a leap year once, across both daylight saving transitions', () => {
  const expectedDates = Array.from({ length: 366 }, (_, index) =>
    new Date(Date.UTC(2028, 0, 1 + index)).toISOString().slice(0, 10),
  );

  expect(listDates({ startDate: '2028-01-01', endDate: '2028-12-31' })).toEqual(expectedDates);
});

test('addDays crosses New Year backwards', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('addMonths clamps the day to the length of the month', () => {
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test.each([
  [0, '2027-01-03'],
  [1, '2026-12-28'],
  [6, '2027-01-02'],
])('with weekStart %i, Sunday 3 January 2027 is in the week of %s', (weekStart, expected) => {
  expect(getWeekStartDate('2027-01-03', weekStart)).toBe(expected);
});

test('getMillisecondsUntilMidnight measures to local midnight', () => {
  expect(getMillisecondsUntilMidnight(getLocalNoon('2027-03-18'))).toBe(12 * HOUR_MS);
});

test('getMillisecondsUntilMidnight accounts for a 23-hour day', () => {
  setTimeZone('America/New_York');

  expect(getMillisecondsUntilMidnight(new Date('2026-03-08T00:00:00-05:00'))).toBe(23 * HOUR_MS);
});
