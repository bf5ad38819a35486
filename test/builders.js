// Each function stores a valid record with the given overrides.
import { addDays } from '@/domain/dates';

/** A Thursday. */
export const TODAY = '2027-03-18';

export function getDateDaysAgo(dayCount) {
  return addDays(TODAY, -dayCount);
}

export function saveSettings(repository, overrides) {
  const defaults = { currency: 'USD', conversionEvent: 'sales', weekStart: 1, onboarded: true };
  return repository.saveSettings({ ...defaults, ...overrides });
}

/** Returns the channel's id. */
export function addChannel(repository, overrides) {
  return repository.saveChannel({ name: 'Meta', kind: 'social', color: '#3B6FE0', ...overrides });
}

/** Returns the campaign's id. Without overrides.channelId it uses the first channel, or adds one. */
export async function addCampaign(repository, overrides = {}) {
  const channelId =
    overrides.channelId ??
    (await repository.listChannels())[0]?.id ??
    (await addChannel(repository));
  const defaults = { name: 'Spring sale', startDate: '2026-01-01', endDate: null, notes: '' };
  return repository.saveCampaign({ ...defaults, channelId, ...overrides });
}

/** overrides.campaignId is required. */
export function addSpendEntry(repository, overrides) {
  const defaults = { date: TODAY, category: 'media', amountCents: 10000, note: '' };
  return repository.writeEntries({
    savedEntries: [{ entryType: 'spend', ...defaults, ...overrides }],
  });
}

/** overrides.campaignId is required. */
export function addResultEntry(repository, overrides) {
  const defaults = { date: TODAY, type: 'sales', quantity: 1, revenueCents: null };
  return repository.writeEntries({
    savedEntries: [{ entryType: 'result', ...defaults, ...overrides }],
  });
}

/** Returns the budget's id. overrides.targetId is required. The default period is March 2027. */
export function addBudget(repository, overrides) {
  return repository.saveBudget({
    targetType: 'campaign',
    amountCents: 600000,
    periodStart: '2027-03-01',
    periodEnd: '2027-03-31',
    ...overrides,
  });
}
