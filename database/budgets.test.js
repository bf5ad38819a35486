import { addBudget, addCampaign, addChannel, addSpendEntry, APRIL, TODAY } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

const MARCH_TO_DATE = { startDate: '2027-03-01', endDate: TODAY };

let repository;
let channelId;
let campaignId;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  channelId = await addChannel(repository);
  campaignId = await addCampaign(repository, { channelId });
});

async function getPacing(id, today = TODAY) {
  return (await repository.getBudget({ id, today })).pacing;
}

async function listCampaignBudgetIds() {
  const budgets = await repository.listTargetBudgets({ targetId: campaignId, today: TODAY });
  return budgets.map((budget) => budget.id);
}

describe('pacing', () => {
  test('reports spend dated after today as scheduled', async () => {
    const id = await addBudget(repository, { targetId: campaignId, amountCents: 300000, ...APRIL });
    await addSpendEntry(repository, { campaignId, date: '2027-04-05', amountCents: 50000 });
    await addSpendEntry(repository, { campaignId, date: '2027-04-12', amountCents: 90000 });

    expect(await getPacing(id, '2027-04-05')).toMatchObject({
      status: 'onTrack',
      actualCents: 50000,
      scheduledCents: 90000,
    });
  });

  test('ignores spend outside the period', async () => {
    const id = await addBudget(repository, { targetId: campaignId });
    await addSpendEntry(repository, { campaignId, date: '2027-02-28' });
    await addSpendEntry(repository, { campaignId, date: '2027-04-01' });

    expect(await getPacing(id)).toMatchObject({ actualCents: 0, scheduledCents: 0 });
  });

  test("sums only a channel's own campaigns", async () => {
    const id = await addBudget(repository, { targetType: 'channel', targetId: channelId });
    const siblingId = await addCampaign(repository, { channelId });
    const otherChannelId = await addChannel(repository, { name: 'Email' });
    const unrelatedId = await addCampaign(repository, { channelId: otherChannelId });
    await addSpendEntry(repository, { campaignId, amountCents: 100 });
    await addSpendEntry(repository, { campaignId: siblingId, amountCents: 20 });
    await addSpendEntry(repository, { campaignId: unrelatedId, amountCents: 3 });

    expect((await getPacing(id)).actualCents).toBe(120);
  });

  test.each([
    [TODAY, false],
    ['2027-03-17', true],
  ])('with spend dated %s, isTodayMissing is %p', async (date, expected) => {
    const id = await addBudget(repository, { targetId: campaignId });
    await addSpendEntry(repository, { campaignId, date });

    expect((await getPacing(id)).isTodayMissing).toBe(expected);
  });
});

describe('saveBudget', () => {
  test('keeps a budget with an adjacent period', async () => {
    const marchId = await addBudget(repository, { targetId: campaignId });

    const aprilId = await addBudget(repository, { targetId: campaignId, ...APRIL });

    expect(await listCampaignBudgetIds()).toEqual([marchId, aprilId]);
  });

  test('replaces a budget that overlaps by one day', async () => {
    await addBudget(repository, { targetId: campaignId });

    const id = await addBudget(repository, {
      targetId: campaignId,
      ...APRIL,
      periodStart: '2027-03-31',
    });

    expect(await listCampaignBudgetIds()).toEqual([id]);
  });

  test("keeps another target's budget for the same period", async () => {
    const id = await addBudget(repository, { targetId: campaignId });

    await addBudget(repository, { targetType: 'channel', targetId: channelId });

    expect(await listCampaignBudgetIds()).toEqual([id]);
  });

  test('keeps the overlapped budget when its replacement is invalid', async () => {
    const id = await addBudget(repository, { targetId: campaignId });

    await expect(addBudget(repository, { targetId: campaignId, amountCents: 0 })).rejects.toThrow(
      'CHECK',
    );

    expect(await listCampaignBudgetIds()).toEqual([id]);
  });
});

describe('listBudgetsForRange', () => {
  test('returns one budget per target', async () => {
    const id = await addBudget(repository, { targetId: campaignId });
    await addBudget(repository, { targetId: campaignId, ...APRIL });

    const budgets = await repository.listBudgetsForRange({ range: MARCH_TO_DATE, today: TODAY });

    expect(budgets).toMatchObject([{ id }]);
  });

  test('prefers an ended budget in range to a later one with excludesLaterBudgets', async () => {
    const id = await addBudget(repository, { targetId: campaignId, periodEnd: '2027-03-10' });
    await addBudget(repository, { targetId: campaignId, ...APRIL });

    const budgets = await repository.listBudgetsForRange({
      range: MARCH_TO_DATE,
      today: TODAY,
      excludesLaterBudgets: true,
    });

    expect(budgets).toMatchObject([{ id }]);
  });

  test('orders by status: over, under, onTrack, notStarted', async () => {
    await addBudget(repository, { targetId: campaignId, ...APRIL });
    for (const amountCents of [348000, 100, 600000]) {
      const targetId = await addCampaign(repository);
      await addBudget(repository, { targetId });
      await addSpendEntry(repository, { campaignId: targetId, amountCents });
    }

    const budgets = await repository.listBudgetsForRange({ range: MARCH_TO_DATE, today: TODAY });

    expect(budgets.map(({ pacing }) => pacing.status)).toEqual([
      'over',
      'under',
      'onTrack',
      'notStarted',
    ]);
  });

  test('excludes the budgets of other channels when given a channelId', async () => {
    const id = await addBudget(repository, { targetId: campaignId });
    const targetId = await addChannel(repository, { name: 'Email' });
    await addBudget(repository, { targetType: 'channel', targetId });

    const budgets = await repository.listBudgetsForRange({
      range: MARCH_TO_DATE,
      today: TODAY,
      channelId,
    });

    expect(budgets).toMatchObject([{ id }]);
  });
});
