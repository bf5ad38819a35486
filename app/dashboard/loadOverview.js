import { sumTotals } from '@/domain/metrics';

/**
 * Reads what the KPI tiles and the trend chart show for scope. The params are those of
 * useOverviewParams.
 */
export async function loadOverview(
  repository,
  { scope, range, comparisonRange, granularity, weekStart },
) {
  const [buckets, comparisonTotals, hasEntries] = await Promise.all([
    repository.listBuckets({ scope, range, granularity, weekStart }),
    repository.getTotals({ scope, range: comparisonRange }),
    repository.hasEntries({ scope, range }),
  ]);
  return { totals: sumTotals(buckets), comparisonTotals, buckets, granularity, hasEntries };
}
