// A selection is { preset, offset, customRange? }. It stores no resolved dates for a preset, so the
// range follows today. offset counts steps from the preset's own range and is negative in the past.
import {
  addDays,
  addMonths,
  countDays,
  countMonths,
  getEarlierDate,
  getMonthRange,
  getMonthStartDate,
  getQuarterStartDate,
  getTrailingRange,
  getWeekStartDate,
  getYearStartDate,
  isWholeMonths,
  shiftRangeByDays,
  shiftWholeMonths,
} from './dates';

export const DEFAULT_SELECTION = { preset: '30d', offset: 0 };

// stepMonthCount is the step size of a calendar preset. Other presets step by their day count.
export const RANGE_PRESETS = {
  '7d': { label: 'Last 7 days', getRange: ({ today }) => getTrailingRange(today, 7) },
  '30d': { label: 'Last 30 days', getRange: ({ today }) => getTrailingRange(today, 30) },
  '90d': { label: 'Last 90 days', getRange: ({ today }) => getTrailingRange(today, 90) },
  thisMonth: {
    label: 'This month',
    stepMonthCount: 1,
    getRange: ({ today }) => ({ startDate: getMonthStartDate(today), endDate: today }),
  },
  yesterday: {
    label: 'Yesterday',
    getRange: ({ today }) => getTrailingRange(addDays(today, -1), 1),
  },
  lastWeek: {
    label: 'Last week',
    getRange: ({ today, weekStart }) =>
      getTrailingRange(addDays(getWeekStartDate(today, weekStart), -1), 7),
  },
  lastMonth: {
    label: 'Last month',
    stepMonthCount: 1,
    getRange: ({ today }) => getMonthRange(addMonths(today, -1)),
  },
  thisQuarter: {
    label: 'This quarter',
    stepMonthCount: 3,
    getRange: ({ today }) => ({ startDate: getQuarterStartDate(today), endDate: today }),
  },
  yearToDate: {
    label: 'Year to date',
    stepMonthCount: 12,
    getRange: ({ today }) => ({ startDate: getYearStartDate(today), endDate: today }),
  },
};

/**
 * Resolves a selection to { range, comparisonRange, comparisonType }, where comparisonType is
 * 'days', 'monthToDate' or 'months'. calendar is { today, weekStart }.
 */
export function resolveReportingPeriod({ preset, offset, customRange }, calendar) {
  const { today } = calendar;
  const isCustom = preset === 'custom';
  const baseRange = isCustom ? customRange : RANGE_PRESETS[preset].getRange(calendar);
  const stepMonthCount = isCustom
    ? getCustomStepMonthCount(customRange, today)
    : RANGE_PRESETS[preset].stepMonthCount;

  // A rolling window that coincides with a calendar month still compares by day count.
  if (!stepMonthCount) {
    const range = shiftRangeByDays(baseRange, offset * countDays(baseRange));
    return { range, ...getDayComparison(range) };
  }
  const range = offset === 0 ? baseRange : stepByMonths(baseRange, offset, stepMonthCount, today);
  return { range, ...getCalendarComparison(range, today) };
}

function isMonthToDate({ startDate, endDate }, today) {
  return endDate === today && startDate === getMonthStartDate(today);
}

function getCustomStepMonthCount(range, today) {
  return isWholeMonths(range) || isMonthToDate(range, today) ? countMonths(range) : null;
}

function stepByMonths(baseRange, offset, stepMonthCount, today) {
  const startDate = addMonths(baseRange.startDate, offset * stepMonthCount);
  const { endDate } = getMonthRange(startDate, stepMonthCount);
  // Stepping into the current month stops at today, so that empty days do not read as a decline.
  return { startDate, endDate: startDate <= today ? getEarlierDate(endDate, today) : endDate };
}

function getDayComparison(range) {
  return { comparisonType: 'days', comparisonRange: shiftRangeByDays(range, -countDays(range)) };
}

function getCalendarComparison(range, today) {
  if (isWholeMonths(range)) {
    const comparisonRange = shiftWholeMonths(range, -countMonths(range));
    return { comparisonType: 'months', comparisonRange };
  }
  if (isMonthToDate(range, today)) {
    const comparisonRange = {
      startDate: addMonths(range.startDate, -1),
      endDate: addMonths(range.endDate, -1),
    };
    return { comparisonType: 'monthToDate', comparisonRange };
  }
  return getDayComparison(range);
}
