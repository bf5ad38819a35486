// Valid test data with overrides. The add and save functions store it in a repository.
import { sumBy } from '@/domain/arrays';
import { calculatePacing } from '@/domain/budgets/pacing';
import { addDays } from '@/domain/dates';
import { createFormatter } from '@/domain/formatting/formatter';

/** A Thursday. */
export const TODAY = '2027-03-18';

export const FEBRUARY = { periodStart: '2027-02-01', periodEnd: '2027-02-28' };
export const MARCH = { periodStart: '2027-03-01', periodEnd: '2027-03-31' };
export const APRIL = { periodStart: '2027-04-01', periodEnd: '2027-04-30' };
export const MAY = { periodStart: '2027-05-01', periodEnd: '2027-05-31' };

/** The default is US English with USD, on TODAY. */
export function createTestFormatter(overrides) {
  const defaults = { languageTag: 'en-US', decimalSeparator: '.', currency: 'USD', today: TODAY };
  return createFormatter({ ...defaults, ...overrides });
}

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
    ...MARCH,
    ...overrides,
  });
}

/** Returns a budget of 6,000 for March 2027 with overrides, and its pacing on TODAY. */
export function createBudgetWithPacing(overrides, spendByDate = new Map()) {
  const defaults = { amountCents: 6000_00, ...MARCH };
  const budget = { ...defaults, ...overrides };
  const spend = {
    actualCents: sumBy([...spendByDate], ([date, cents]) => (date <= TODAY ? cents : 0)),
    scheduledCents: sumBy([...spendByDate], ([date, cents]) => (date > TODAY ? cents : 0)),
    hasSpendToday: spendByDate.has(TODAY),
  };
  return { ...budget, pacing: calculatePacing(budget, spend, TODAY) };
}

/** Stores one spend entry and one sales entry for campaignId. */
export async function addDayTotals(
  repository,
  { campaignId, date = TODAY, spendCents, revenueCents, quantity = 1 },
) {
  await addSpendEntry(repository, { campaignId, date, amountCents: spendCents });
  await addResultEntry(repository, { campaignId, date, quantity, revenueCents });
}

/** Stores a channel with one campaign and its totals. Returns { channelId, campaignId }. */
export async function addChannelWithTotals(repository, name, totals) {
  const channelId = await addChannel(repository, { name });
  const campaignId = await addCampaign(repository, { channelId, name: `${name} campaign` });
  await addDayTotals(repository, { campaignId, ...totals });
  return { channelId, campaignId };
}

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

/** Returns the scenario's id. overrides.targetId is required. */
export function addScenario(repository, overrides) {
  const defaults = {
    name: 'More budget',
    targetType: 'channel',
    baselineDays: 30,
    budgetChangePct: 20,
    ctrChangePct: 10,
  };
  return repository.saveScenario({ ...defaults, ...overrides });
}
