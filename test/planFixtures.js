import { screen } from '@testing-library/react-native';

import { addCampaign, addChannel, addResultEntry, addSpendEntry } from './builders';
import { fireAndFlush, openTab } from './interactions';

export const APRIL = { periodStart: '2027-04-01', periodEnd: '2027-04-30' };

/** Stores a channel and a campaign with spend 1,000, 50 sales and revenue 5,000 dated today. */
export async function addBaseline(repository) {
  const channelId = await addChannel(repository, { name: 'Meta' });
  const campaignId = await addCampaign(repository, { channelId, name: 'Spring sale' });
  await addSpendEntry(repository, { campaignId, amountCents: 1000_00 });
  await addResultEntry(repository, { campaignId, quantity: 50, revenueCents: 5000_00 });
  return { channelId, campaignId };
}

export function allocateToChannel(targetId, amountCents) {
  return { targetType: 'channel', targetId, amountCents };
}

export function allocateToCampaign(targetId, amountCents) {
  return { targetType: 'campaign', targetId, amountCents };
}

/** Returns the plan's id. The default is a draft for April 2027. */
export function addPlan(repository, overrides) {
  const defaults = { name: 'Spring push', ...APRIL, status: 'draft', allocations: [] };
  return repository.saveBudgetPlan({ ...defaults, ...overrides });
}

/** Opens the only plan in the Plan tab. */
export async function openPlan() {
  await openTab('Plan');
  await fireAndFlush(screen.getByTestId('plan-card'), 'press');
}
