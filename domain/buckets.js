import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getMonthEndDate,
  getMonthStartDate,
  getWeekStartDate,
} from './dates';
import { ZERO_TOTALS } from './metrics';

const CALENDAR_UNITS = {
  day: { getStartDate: (date) => date, getEndDate: (startDate) => startDate },
  week: { getStartDate: getWeekStartDate, getEndDate: (startDate) => addDays(startDate, 6) },
  month: { getStartDate: getMonthStartDate, getEndDate: getMonthEndDate },
};

/**
 * Returns one zero-filled bucket per day, week or month of range, clipped to range:
 * { key, startDate, endDate, isPartial, ...totals }. key is the unclipped first day.
 */
export function createBuckets({ range, granularity, weekStart, totalsByKey }) {
  const { getStartDate, getEndDate } = CALENDAR_UNITS[granularity];
  const buckets = [];
  let key = getStartDate(range.startDate, weekStart);
  while (key <= range.endDate) {
    const unclippedEndDate = getEndDate(key);
    const startDate = getLaterDate(key, range.startDate);
    const endDate = getEarlierDate(unclippedEndDate, range.endDate);
    const isPartial = startDate !== key || endDate !== unclippedEndDate;
    buckets.push({ key, startDate, endDate, isPartial, ...(totalsByKey.get(key) ?? ZERO_TOTALS) });
    key = addDays(unclippedEndDate, 1);
  }
  return buckets;
}
