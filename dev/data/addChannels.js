import { addDays } from '@/domain/dates';

import { addDailyEntries } from './addDailyEntries';
import { addMonthlyBudgets } from './addMonthlyBudgets';

/**
 * Adds channels with their campaigns and entries, and returns a Map from name to record. A campaign
 * is a profile for addDailyEntries with a name, and optionally notes, costs, and a startOffset and
 * endOffset in days from today. A channel or campaign with a budgetStatus gets monthly budgets.
 */
export function addChannels(builder, days, channelProfiles) {
  const recordsByName = new Map();
  for (const { name, kind, campaigns, budgetStatus } of channelProfiles) {
    const channel = builder.addChannel({ name, kind });
    recordsByName.set(name, channel);
    for (const profile of campaigns) {
      recordsByName.set(profile.name, addCampaign(builder, days, channel, profile));
    }
    if (budgetStatus) addMonthlyBudgets(builder, channel, budgetStatus);
  }
  return recordsByName;
}

function addCampaign(builder, days, channel, profile) {
  const { name, notes = '', startOffset, endOffset, costs = [], budgetStatus } = profile;
  const getDate = (offset) => addDays(builder.today, offset);
  const campaign = builder.addCampaign({
    channelId: channel.id,
    name,
    notes,
    startDate: startOffset === undefined ? days[0].date : getDate(startOffset),
    endDate: endOffset === undefined ? null : getDate(endOffset),
  });
  addDailyEntries(builder, campaign, days, profile);

  // A cost with a dayCount is spread evenly as a batch.
  for (const { offset, dayCount = 1, category, amountCents, note } of costs) {
    const batchId = dayCount > 1 ? builder.random.createId() : null;
    for (let index = 0; index < dayCount; index += 1) {
      builder.addSpendEntry({
        campaignId: campaign.id,
        date: getDate(offset + index),
        category,
        amountCents: amountCents / dayCount,
        note,
        batchId,
      });
    }
  }
  if (budgetStatus) addMonthlyBudgets(builder, campaign, budgetStatus);
  return campaign;
}
