import { createFunnelSteps } from '@/domain/funnel';
import { sumTotals } from '@/domain/metrics';

import { loadScopeName } from './loadScopeName';

/** params.range is null for all time. */
export async function loadBreakdown(repository, { scope, granularity, weekStart, ...params }) {
  const scopeName = await loadScopeName(repository, scope);
  const range = params.range ?? (await repository.getEntryRange({ scope }));
  if (!range || !(await repository.hasEntries({ scope, range }))) {
    return { scopeName, hasEntries: false };
  }

  const [buckets, spendByCategory, quantityByType] = await Promise.all([
    repository.listBuckets({ scope, range, granularity, weekStart }),
    repository.getSpendByCategory({ scope, range }),
    repository.getQuantityByType({ scope, range }),
  ]);
  return {
    scopeName,
    hasEntries: true,
    granularity,
    total: { ...range, ...sumTotals(buckets) },
    latestFirstBuckets: buckets.reverse(),
    spendByCategory,
    funnelSteps: createFunnelSteps(quantityByType),
  };
}
