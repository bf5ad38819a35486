// A date is a local calendar day in YYYY-MM-DD form, so dates compare and sort as strings.
// A range is { startDate, endDate } and includes both ends.
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Returns the local calendar day that contains the Date `instant`. */
export function getLocalDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns a Date at local noon, which no daylight saving transition moves to another day. */
export function getLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function getMillisecondsUntilMidnight(instant) {
  return endOfDay(instant).getTime() + 1 - instant.getTime();
}

export function addDays(date, dayCount) {
  return getLocalDate(addCalendarDays(getLocalNoon(date), dayCount));
}

/** Clamps the day of the month to the length of the resulting month. */
export function addMonths(date, monthCount) {
  return getLocalDate(addCalendarMonths(getLocalNoon(date), monthCount));
}

export function addYears(date, yearCount) {
  return addMonths(date, yearCount * 12);
}

/** `weekStart` is 0 for Sunday through 6 for Saturday. */
export function getWeekStartDate(date, weekStart) {
  return getLocalDate(startOfWeek(getLocalNoon(date), { weekStartsOn: weekStart }));
}

export function getMonthStartDate(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEndDate(date) {
  return getLocalDate(endOfMonth(getLocalNoon(date)));
}

export function getQuarterStartDate(date) {
  return getLocalDate(startOfQuarter(getLocalNoon(date)));
}

export function getYearStartDate(date) {
  return `${date.slice(0, 4)}-01-01`;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** Returns 0 or less when endDate precedes startDate. */
export function countDays({ startDate, endDate }) {
  return differenceInCalendarDays(getLocalNoon(endDate), getLocalNoon(startDate)) + 1;
}

/** Returns the number of calendar months that the range intersects. */
export function countMonths({ startDate, endDate }) {
  return differenceInCalendarMonths(getLocalNoon(endDate), getLocalNoon(startDate)) + 1;
}

export function listDates(range) {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index));
}

/** Returns the range of dayCount days that ends on endDate. */
export function getTrailingRange(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

/** Returns the range of monthCount whole months that starts with the month containing date. */
export function getMonthRange(date, monthCount = 1) {
  const startDate = getMonthStartDate(date);
  return { startDate, endDate: getMonthEndDate(addMonths(startDate, monthCount - 1)) };
}

export function shiftRangeByDays({ startDate, endDate }, dayCount) {
  return { startDate: addDays(startDate, dayCount), endDate: addDays(endDate, dayCount) };
}

export function shiftWholeMonths(range, monthCount) {
  return getMonthRange(addMonths(range.startDate, monthCount), countMonths(range));
}

export function isWholeMonths({ startDate, endDate }) {
  return startDate === getMonthStartDate(startDate) && endDate === getMonthEndDate(endDate);
}

export function containsDate({ startDate, endDate }, date) {
  return startDate <= date && date <= endDate;
}

export function rangesOverlap(firstRange, secondRange) {
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}

/** Returns the period of a budget or a budget plan as a range. */
export function getPeriodRange({ periodStart, periodEnd }) {
  return { startDate: periodStart, endDate: periodEnd };
}

export function getRangePeriod({ startDate, endDate }) {
  return { periodStart: startDate, periodEnd: endDate };
}

export function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}
