import { useViewStore } from '@/context/viewStore';

import { useSettings, useToday } from './useEnvironment';
import { useReportingPeriod } from './useReportingPeriod';

/** Returns the query params that screens with figures share: the range, grouping and calendar. */
export function useOverviewParams() {
  const { range, comparisonRange } = useReportingPeriod();
  const granularity = useViewStore((state) => state.granularity);
  const { weekStart } = useSettings();
  const today = useToday();
  return { range, comparisonRange, granularity, weekStart, today };
}
