import { createDatasetBuilder } from './createDatasetBuilder';

/** One channel and one campaign, with entries for today only. */
export function createSingleDataset({ today }) {
  const builder = createDatasetBuilder({ seed: 5, today });
  const channel = builder.addChannel({ name: 'Meta', kind: 'social' });
  const campaign = builder.addCampaign({
    channelId: channel.id,
    name: 'Spring sale',
    startDate: today,
  });
  const entry = { campaignId: campaign.id, date: today };
  builder.addSpendEntry({ ...entry, amountCents: 100_00 });
  builder.addResultEntry({ ...entry, type: 'sales', quantity: 4, revenueCents: 300_00 });
  return builder.records;
}
