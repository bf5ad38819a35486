import {
  BUDGET_CHANGE_PCT_LIMITS,
  CTR_CHANGE_PCT_LIMITS,
  MAX_AMOUNT_CENTS,
  MAX_CAMPAIGN_NOTES_LENGTH,
  MAX_CHANNEL_NAME_LENGTH,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_QUANTITY,
} from '@/constants/limits';
import { RESULT_TYPES } from '@/constants/options';
import { getNextPeriod } from '@/domain/budgets/budgets';
import { getMonthRange, getTrailingRange, listDates } from '@/domain/dates';

import { createDatasetBuilder, getTarget } from './createDatasetBuilder';

const FILLER = ' across all international marketplaces and partner networks';

/** Extends text to exactly `length` characters. The last is not a space, which import would trim. */
function padText(text, length) {
  return text.padEnd(length, FILLER).replace(/ $/, '.');
}

// Spend, revenue and quantities are at both limits, which also gives the extreme ratios.
const MAXIMUM = {
  amountCents: MAX_AMOUNT_CENTS,
  revenueCents: MAX_AMOUNT_CENTS,
  quantity: MAX_QUANTITY,
};
const CHANNELS = [
  {
    name: padText('Paid social', MAX_CHANNEL_NAME_LENGTH),
    kind: 'social',
    campaigns: [
      { ...MAXIMUM, name: padText('End of season clearance', MAX_NAME_LENGTH) },
      { ...MAXIMUM, name: '=1+1' },
    ],
  },
  {
    name: 'W'.repeat(MAX_CHANNEL_NAME_LENGTH),
    kind: 'display',
    campaigns: [{ ...MAXIMUM, name: 'W'.repeat(MAX_NAME_LENGTH), revenueCents: 1, quantity: 1 }],
  },
  {
    name: padText('Café newsletter 日本語', MAX_CHANNEL_NAME_LENGTH),
    kind: 'email',
    campaigns: [{ ...MAXIMUM, name: '<b>Sale</b>', amountCents: 1 }],
  },
];

function addEntries(builder, campaignId, dates, { amountCents, revenueCents, quantity }) {
  const note = padText('Invoice', MAX_ENTRY_NOTE_LENGTH);
  for (const date of dates) {
    builder.addSpendEntry({ campaignId, date, amountCents, note });
    for (const type of Object.keys(RESULT_TYPES)) {
      const entry = { campaignId, date, type, quantity };
      builder.addResultEntry(type === 'sales' ? { ...entry, revenueCents } : entry);
    }
  }
}

/** The longest texts and largest numbers that the app accepts, and names that resemble code. */
export function createExtremeDataset({ today }) {
  const builder = createDatasetBuilder({ seed: 3, today });
  const dates = listDates(getTrailingRange(today, 60));
  for (const { name, kind, campaigns } of CHANNELS) {
    const channel = builder.addChannel({ name, kind });
    for (const profile of campaigns) {
      const campaign = builder.addCampaign({
        channelId: channel.id,
        name: profile.name,
        startDate: dates[0],
        notes: padText('Runs', MAX_CAMPAIGN_NOTES_LENGTH),
      });
      addEntries(builder, campaign.id, dates, profile);
    }
  }

  const { channels, campaigns } = builder.records;
  const { startDate: periodStart, endDate: periodEnd } = getMonthRange(today);
  const allocations = [...channels, ...campaigns].map((record) => ({
    ...getTarget(record),
    amountCents: MAX_AMOUNT_CENTS,
  }));
  allocations.forEach((allocation) => builder.addBudget({ ...allocation, periodStart, periodEnd }));
  builder.addBudgetPlan({
    name: padText('Annual growth plan', MAX_NAME_LENGTH),
    ...getNextPeriod({ periodStart, periodEnd }),
    allocations,
  });
  builder.addScenario({
    name: padText('Maximum budget', MAX_NAME_LENGTH),
    ...getTarget(campaigns[0]),
    budgetChangePct: BUDGET_CHANGE_PCT_LIMITS.max,
    ctrChangePct: CTR_CHANGE_PCT_LIMITS.max,
  });
  return builder.records;
}
