import { addDays, countDays, countMonths } from '../dates';

const DATE_STYLES = {
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayDateYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  weekdayInitial: { weekday: 'narrow' },
};

/** Returns date formatting functions for a locale. They omit the year when it is today's. */
export function createDateFormatter({ languageTag, today }) {
  const formats = {};
  const yesterday = addDays(today, -1);
  const isCurrentYear = (date) => date.slice(0, 4) === today.slice(0, 4);

  /** style is a key of DATE_STYLES. */
  function formatDateAs(date, style) {
    // UTC on both sides: Date and Intl can disagree on the zone after the device changes it.
    // Buckets are Gregorian months, so the locale's default calendar would mislabel them.
    formats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return formats[style].format(new Date(`${date}T00:00:00Z`));
  }

  function formatDate(date) {
    return formatDateAs(date, isCurrentYear(date) ? 'monthDay' : 'monthDayYear');
  }

  function formatDateWithWeekday(date) {
    return formatDateAs(date, isCurrentYear(date) ? 'weekdayDate' : 'weekdayDateYear');
  }

  function formatRelativeDate(date) {
    if (date === today) return 'Today';
    return date === yesterday ? 'Yesterday' : formatDateWithWeekday(date);
  }

  function formatRange({ startDate, endDate }) {
    if (startDate === endDate) return formatDate(startDate);
    const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
    // A range of up to 6 months that ends in the current year is unambiguous without years.
    const omitsStartYear =
      isSameYear || (isCurrentYear(endDate) && countMonths({ startDate, endDate }) <= 6);
    if (omitsStartYear) return `${formatDateAs(startDate, 'monthDay')} – ${formatDate(endDate)}`;
    return `${formatDateAs(startDate, 'monthDayYear')} – ${formatDateAs(endDate, 'monthDayYear')}`;
  }

  /** A partial bucket is labelled with its clipped dates. */
  function formatBucket(bucket, granularity) {
    if (granularity === 'day') return formatDateWithWeekday(bucket.startDate);
    if (granularity === 'month' && !bucket.isPartial) return formatDateAs(bucket.key, 'monthYear');
    return formatRange(bucket);
  }

  function formatComparison({ comparisonType, comparisonRange }) {
    if (comparisonType === 'monthToDate') return `vs ${formatRange(comparisonRange)}`;
    const [count, unit] =
      comparisonType === 'months'
        ? [countMonths(comparisonRange), 'month']
        : [countDays(comparisonRange), 'day'];
    return count === 1 ? `vs previous ${unit}` : `vs previous ${count} ${unit}s`;
  }

  return {
    formatDateAs,
    formatDate,
    formatDateWithWeekday,
    formatRelativeDate,
    formatRange,
    formatBucket,
    formatComparison,
  };
}
