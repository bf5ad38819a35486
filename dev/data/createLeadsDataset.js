import { addChannels } from './addChannels';
import { listDemandDays } from './addDailyEntries';
import { createDatasetBuilder } from './createDatasetBuilder';

const SEARCH = { cpcCents: 240, ctr: 0.052 };
const SOCIAL = { cpcCents: 130, ctr: 0.012 };

const CHANNELS = [
  {
    name: 'Google Search',
    kind: 'search',
    budgetStatus: 'onTrack',
    campaigns: [
      { ...SEARCH, name: 'Solar panel quotes', dailySpendCents: 95_00, costPerLeadCents: 26_00 },
      { ...SEARCH, name: 'Heat pump quotes', dailySpendCents: 60_00, costPerLeadCents: 34_00 },
    ],
  },
  {
    name: 'Meta',
    kind: 'social',
    budgetStatus: 'over',
    campaigns: [
      { ...SOCIAL, name: 'Savings calculator', dailySpendCents: 48_00, costPerLeadCents: 12_00 },
      { ...SOCIAL, name: 'Free roof survey', dailySpendCents: 32_00, costPerLeadCents: 18_00 },
    ],
  },
  {
    name: 'LinkedIn',
    kind: 'social',
    budgetStatus: 'under',
    campaigns: [
      {
        name: 'Commercial roofs',
        dailySpendCents: 70_00,
        cpcCents: 520,
        ctr: 0.006,
        costPerLeadCents: 48_00,
        recentEfficiency: 0.65,
      },
    ],
  },
];

/** A EUR installer that counts leads and records no revenue. */
export function createLeadsDataset({ today }) {
  const settings = { currency: 'EUR', conversionEvent: 'leads' };
  const builder = createDatasetBuilder({ seed: 2, today, settings });
  addChannels(builder, listDemandDays(today, 180), CHANNELS);
  return builder.records;
}
