import {
  addBudget,
  addCampaign,
  addChannel,
  addPlan,
  addResultEntry,
  addScenario,
  addSpendEntry,
} from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

let repository;
let channelId;
let campaignId;

beforeEach(async () => {
  repository = await createInMemoryRepository();
  channelId = await addChannel(repository);
  campaignId = await addCampaign(repository, { channelId });
});

describe('constraints', () => {
  test.each([
    { amountCents: 0 },
    { amountCents: 99_999_999_901 },
    { category: 'other' },
    { date: '2027-02-30' },
    { date: '2027-3-1' },
  ])('refuse a spend entry with %j', async (overrides) => {
    await expect(addSpendEntry(repository, { campaignId, ...overrides })).rejects.toThrow('CHECK');
  });

  test.each([
    { quantity: 0 },
    { quantity: 1_000_000_000 },
    { revenueCents: -1 },
    { type: 'clicks', revenueCents: 100 },
  ])('refuse a result entry with %j', async (overrides) => {
    await expect(addResultEntry(repository, { campaignId, ...overrides })).rejects.toThrow('CHECK');
  });

  test('refuse fractional cents', async () => {
    await expect(addSpendEntry(repository, { campaignId, amountCents: 1.5 })).rejects.toThrow(
      'REAL',
    );
  });

  test('refuse an entry without its campaign', async () => {
    await expect(addSpendEntry(repository, { campaignId: 'missing' })).rejects.toThrow('FOREIGN');
  });

  test.each([{ name: '' }, { endDate: '2025-12-31' }])(
    'refuse a campaign with %j',
    async (overrides) => {
      await expect(addCampaign(repository, overrides)).rejects.toThrow('CHECK');
    },
  );

  test('refuse a budget that ends before it starts', async () => {
    await expect(
      addBudget(repository, { targetId: campaignId, periodEnd: '2027-02-28' }),
    ).rejects.toThrow('CHECK');
  });

  test('refuse a budget whose targetId is not of its targetType', async () => {
    await expect(
      addBudget(repository, { targetType: 'channel', targetId: campaignId }),
    ).rejects.toThrow('FOREIGN');
  });

  test('refuse overlapping budgets written without saveBudget', async () => {
    await addBudget(repository, { targetId: campaignId });
    const sql = `INSERT INTO budgets (id, target_type, target_id, amount_cents, period_start, period_end)
      SELECT 'copy', target_type, target_id, amount_cents, period_end, period_end FROM budgets`;

    await expect(repository.database.runAsync(sql)).rejects.toThrow('overlaps');
  });
});

describe('cascades', () => {
  const TARGET_TABLES = ['budgets', 'plan_allocations', 'scenarios', 'signal_dismissals'];

  beforeEach(async () => {
    await addSpendEntry(repository, { campaignId });
    await addResultEntry(repository, { campaignId });
    const targets = [
      { targetType: 'channel', targetId: channelId },
      { targetType: 'campaign', targetId: campaignId },
    ];
    for (const target of targets) {
      await addBudget(repository, target);
      await repository.dismissSignal({ ...target, ruleId: 'pacing', dismissedUntil: '2027-04-01' });
      await addScenario(repository, target);
    }
    await addPlan(repository, {
      allocations: targets.map((target) => ({ ...target, amountCents: 100 })),
    });
  });

  test('deleting a campaign removes its entries', async () => {
    await repository.deleteCampaign(campaignId);

    expect(await repository.countEntries({})).toBe(0);
  });

  test.each(TARGET_TABLES)('deleting a campaign removes only its rows from %s', async (table) => {
    await repository.deleteCampaign(campaignId);

    expect(await repository.database.getAllAsync(`SELECT target_id FROM ${table}`)).toEqual([
      { target_id: channelId },
    ]);
  });

  test.each([...TARGET_TABLES, 'campaigns', 'spend_entries', 'result_entries'])(
    'deleting a channel with its campaigns empties %s',
    async (table) => {
      await repository.deleteChannelWithCampaigns(channelId);

      expect(await repository.database.getAllAsync(`SELECT * FROM ${table}`)).toEqual([]);
    },
  );

  test('updating a campaign keeps its entries', async () => {
    await addCampaign(repository, { id: campaignId, name: 'Renamed' });

    expect(await repository.countEntries({})).toBe(2);
  });
});
