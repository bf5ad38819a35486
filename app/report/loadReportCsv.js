import { hasActivity } from '@/domain/metrics';
import { createCsvBuilder } from '@/domain/report/createCsvBuilder';

import { loadChannelScope } from '../channels/loadChannelScope';

/**
 * Returns the CSV text for the campaigns with activity in the range. params are those of
 * loadReport, and onProgress receives the completed fraction.
 */
export async function loadReportCsv(
  repository,
  params,
  { currency, decimalSeparator, onProgress },
) {
  const { range, granularity, weekStart } = params;
  const { scope } = await loadChannelScope(repository, params);
  const [buckets, allCampaigns] = await Promise.all([
    repository.listBuckets({ scope, range, granularity, weekStart }),
    repository.listCampaignTotals({ scope, range }),
  ]);
  const campaigns = allCampaigns.filter(hasActivity);

  // One query per campaign bounds the size of each result, and lets the UI render between them.
  const builder = createCsvBuilder({ buckets, currency, decimalSeparator });
  for (const [index, campaign] of campaigns.entries()) {
    const totalsByKey = await repository.getTotalsByBucketKey({
      scope: { targetType: 'campaign', targetId: campaign.id },
      range,
      granularity,
      weekStart,
    });
    builder.addCampaign(campaign, totalsByKey);
    onProgress?.((index + 1) / campaigns.length);
  }
  return builder.getText();
}
