import { parseBackup } from '@/domain/backup/parseBackup';
import { serializeBackup } from '@/domain/backup/serializeBackup';
import { PACING_STATUSES } from '@/domain/budgets/pacing';
import { isCampaignRunningOn } from '@/domain/campaigns/campaigns';
import { TODAY } from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

import { DATASETS } from './datasets';

test.each(['sample', 'leads', 'extreme', 'single', 'wide'])(
  '%s is a valid backup',
  async (name) => {
    const records = DATASETS[name]({ today: TODAY });

    const text = await serializeBackup(records, { exportedAt: `${TODAY}T12:00:00Z` });

    expect(await parseBackup(Buffer.from(text))).toEqual(records);
  },
);

test('sample is deterministic', () => {
  expect(DATASETS.sample({ today: TODAY })).toEqual(DATASETS.sample({ today: TODAY }));
});

test('leads has no revenue', () => {
  const { resultEntries } = DATASETS.leads({ today: TODAY });

  expect(resultEntries.filter((entry) => entry.revenueCents !== null)).toEqual([]);
});

test('entries30k has 30,000 entries', () => {
  const { spendEntries, resultEntries } = DATASETS.entries30k({ today: TODAY });

  expect(spendEntries.length + resultEntries.length).toBe(30_000);
});

describe.each(['2027-01-01', '2027-03-18', '2027-11-30', '2028-02-29'])('sample on %s', (today) => {
  let repository;

  beforeAll(async () => {
    repository = await createInMemoryRepository();
    await repository.replaceAllRecords(DATASETS.sample({ today }));
  });

  test('has 9 running campaigns', async () => {
    const campaigns = await repository.listCampaigns();

    expect(campaigns.filter((campaign) => isCampaignRunningOn(campaign, today))).toHaveLength(9);
  });

  test('has a budget in every status', async () => {
    const range = { startDate: today, endDate: today };

    const budgets = await repository.listBudgetsForRange({ range, today });

    const statuses = new Set(budgets.map((budget) => budget.pacing.status));
    expect(statuses).toEqual(new Set(Object.keys(PACING_STATUSES)));
  });
});
