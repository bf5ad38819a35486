import { listTargets } from '@/domain/plans/planTargets';

/** Returns every target with its totals in range. */
export async function loadTargetTotals(repository, range) {
  const [channels, campaigns] = await Promise.all([
    repository.listChannelTotals({ range }),
    repository.listCampaignTotals({ range }),
  ]);
  return listTargets(channels, campaigns);
}
