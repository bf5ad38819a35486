import { addChannels } from './addChannels';
import { listDemandDays } from './addDailyEntries';
import { createDatasetBuilder } from './createDatasetBuilder';
import { SAMPLE_CHANNELS } from './sampleChannels';

const BUDGET_STATUSES = ['onTrack', 'over', 'under'];

function createCampaignProfile({ getNumber }, index) {
  // The lower bounds give at least one sale a day, which keeps the entry count exact.
  return {
    name: `Campaign ${index + 1}`,
    dailySpendCents: getNumber(80_00, 240_00),
    cpcCents: getNumber(40, 160),
    ctr: getNumber(0.005, 0.05),
    orderCents: 40_00,
    roas: getNumber(1.2, 6),
    budgetStatus: BUDGET_STATUSES[index % BUDGET_STATUSES.length],
  };
}

/**
 * campaignCount campaigns that all run for the dayCount days through today, with 4 entries per
 * campaign and day, and monthly budgets for every channel and campaign.
 */
export function createUniformDataset({ today, campaignCount, dayCount }) {
  const builder = createDatasetBuilder({ seed: 4, today });
  const campaigns = Array.from({ length: campaignCount }, (_, index) =>
    createCampaignProfile(builder.random, index),
  );
  const channels = SAMPLE_CHANNELS.slice(0, campaignCount).map((channel, channelIndex) => ({
    ...channel,
    campaigns: campaigns.filter((_, index) => index % SAMPLE_CHANNELS.length === channelIndex),
  }));
  addChannels(builder, listDemandDays(today, dayCount), channels);
  return builder.records;
}
