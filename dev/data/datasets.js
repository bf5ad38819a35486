import { createExtremeDataset } from './createExtremeDataset';
import { createLeadsDataset } from './createLeadsDataset';
import { createSampleDataset } from './createSampleDataset';
import { createSingleDataset } from './createSingleDataset';
import { createUniformDataset } from './createUniformDataset';

/** Each function takes { today } and returns the records for repository.replaceAllRecords. */
export const DATASETS = {
  sample: createSampleDataset,
  leads: createLeadsDataset,
  extreme: createExtremeDataset,
  single: createSingleDataset,
  wide: ({ today }) => createUniformDataset({ today, campaignCount: 100, dayCount: 60 }),
  entries30k: ({ today }) => createUniformDataset({ today, campaignCount: 15, dayCount: 500 }),
  entries300k: ({ today }) => createUniformDataset({ today, campaignCount: 50, dayCount: 1500 }),
};
