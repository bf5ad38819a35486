import fc from 'fast-check';

import { sumBy } from '@/domain/arrays';
import { addDays, containsDate } from '@/domain/dates';
import { sumTotals, ZERO_TOTALS } from '@/domain/metrics';
import {
  addCampaign,
  addChannel,
  addResultEntry,
  addSpendEntry,
  saveSettings,
} from '@/test/builders';
import { createInMemoryRepository } from '@/test/fakes/createInMemoryRepository';

let repository;

describe('examples', () => {
  let campaignId;

  beforeEach(async () => {
    repository = await createInMemoryRepository();
    await saveSettings(repository);
    campaignId = await addCampaign(repository);
  });

  test('returns zero totals without entries', async () => {
    expect(await repository.getTotals({})).toEqual(ZERO_TOTALS);
  });

  test('sums beyond the limit of one entry', async () => {
    await addSpendEntry(repository, { campaignId, amountCents: 99_999_999_900 });
    await addSpendEntry(repository, { campaignId, amountCents: 99_999_999_900 });

    expect((await repository.getTotals({})).spendCents).toBe(199_999_999_800);
  });

  test("counts an entry dated outside its campaign's dates", async () => {
    await addResultEntry(repository, { campaignId, date: '2025-06-01', revenueCents: 500 });

    expect((await repository.getTotals({})).revenueCents).toBe(500);
  });

  test('keys Sunday 3 January 2027 by Monday 28 December', async () => {
    await addSpendEntry(repository, { campaignId, date: '2027-01-03', amountCents: 700 });
    const range = { startDate: '2027-01-01', endDate: '2027-01-03' };

    const buckets = await repository.listBuckets({ range, granularity: 'week', weekStart: 1 });

    expect(buckets).toMatchObject([{ key: '2026-12-28', spendCents: 700 }]);
  });

  test('splits spend by category, with 0 for an unused one', async () => {
    await addSpendEntry(repository, { campaignId, category: 'media', amountCents: 100 });
    await addSpendEntry(repository, { campaignId, category: 'agency', amountCents: 50 });

    expect(await repository.getSpendByCategory({})).toEqual({
      media: 100,
      creative: 0,
      agency: 50,
    });
  });

  test('splits quantity by type, with 0 for an unused one', async () => {
    await addResultEntry(repository, { campaignId, type: 'clicks', quantity: 40 });

    expect(await repository.getQuantityByType({})).toEqual({
      impressions: 0,
      clicks: 40,
      leads: 0,
      sales: 0,
    });
  });

  test('hasEntries detects a result that contributes to no total', async () => {
    await addResultEntry(repository, { campaignId, type: 'impressions' });

    expect(await repository.hasEntries({})).toBe(true);
  });
});

describe.each(['sales', 'leads'])('properties with conversionEvent %s', (conversionEvent) => {
  // The dates span two New Years, a leap day and daylight saving transitions.
  const dateArbitrary = fc.nat(500).map((dayIndex) => addDays('2026-12-01', dayIndex));
  const filterArbitrary = fc.record({
    range: fc
      .tuple(dateArbitrary, dateArbitrary)
      .map((dates) => dates.sort())
      .map(([startDate, endDate]) => ({ startDate, endDate })),
    granularity: fc.constantFrom('day', 'week', 'month'),
    weekStart: fc.nat(6),
  });
  const channelIdsByCampaignId = new Map();
  let entries;
  let scopeArbitrary;

  function generateEntries(campaignIds) {
    const entryShape = { campaignId: fc.constantFrom(...campaignIds), date: dateArbitrary };
    const valueArbitrary = fc.integer({ min: 1, max: 999_999_999 });
    const spendArbitrary = fc
      .record({ ...entryShape, amountCents: valueArbitrary })
      .map((entry) => ({ ...entry, entryType: 'spend', category: 'media', note: '' }));
    const resultArbitrary = fc
      .record({
        ...entryShape,
        type: fc.constantFrom('impressions', 'clicks', 'leads', 'sales'),
        quantity: valueArbitrary,
        revenueCents: fc.option(valueArbitrary),
      })
      .map((entry) => ({
        ...entry,
        entryType: 'result',
        revenueCents: entry.type === 'sales' ? entry.revenueCents : null,
      }));
    return fc.sample(fc.oneof(spendArbitrary, resultArbitrary), {
      seed: 1,
      numRuns: 1500,
      unbiased: true,
    });
  }

  function isInScope({ campaignId }, scope) {
    return !scope || [campaignId, channelIdsByCampaignId.get(campaignId)].includes(scope.targetId);
  }

  /** The oracle: it reduces the generated entries without SQL. */
  function calculateExpectedTotals(range, scope) {
    const matchingEntries = entries.filter(
      (entry) => containsDate(range, entry.date) && isInScope(entry, scope),
    );
    return {
      spendCents: sumBy(matchingEntries, (entry) => entry.amountCents ?? 0),
      revenueCents: sumBy(matchingEntries, (entry) => entry.revenueCents ?? 0),
      conversions: sumBy(matchingEntries, (entry) =>
        entry.type === conversionEvent ? entry.quantity : 0,
      ),
    };
  }

  function assertForAnyFilter(assertFilter) {
    const property = fc.asyncProperty(filterArbitrary, scopeArbitrary, (filter, scope) =>
      assertFilter({ ...filter, scope }),
    );
    return fc.assert(property, { seed: 2, numRuns: 40 });
  }

  beforeAll(async () => {
    repository = await createInMemoryRepository();
    await saveSettings(repository, { conversionEvent });
    const scopes = [];
    for (const campaignCount of [0, 1, 3]) {
      const channelId = await addChannel(repository, { name: `Channel ${campaignCount}` });
      scopes.push({ targetType: 'channel', targetId: channelId });
      for (let index = 0; index < campaignCount; index += 1) {
        const campaignId = await addCampaign(repository, { channelId });
        channelIdsByCampaignId.set(campaignId, channelId);
        scopes.push({ targetType: 'campaign', targetId: campaignId });
      }
    }
    scopeArbitrary = fc.option(fc.constantFrom(...scopes), { freq: 3 });
    entries = generateEntries([...channelIdsByCampaignId.keys()]);
    await repository.writeEntries({ savedEntries: entries });
  });

  test('getTotals matches the oracle', () =>
    assertForAnyFilter(async (filter) => {
      expect(await repository.getTotals(filter)).toEqual(
        calculateExpectedTotals(filter.range, filter.scope),
      );
    }));

  test('each bucket matches the oracle', () =>
    assertForAnyFilter(async (filter) => {
      const buckets = await repository.listBuckets(filter);

      expect(buckets).toMatchObject(
        buckets.map((bucket) => calculateExpectedTotals(bucket, filter.scope)),
      );
    }));

  test.each(['listCampaignTotals', 'listChannelTotals'])(
    'each row of %s matches the oracle',
    (queryName) =>
      assertForAnyFilter(async ({ range }) => {
        const rows = await repository[queryName]({ range });

        expect(rows).toMatchObject(
          rows.map(({ id }) => calculateExpectedTotals(range, { targetId: id })),
        );
      }),
  );

  test.each(['listBuckets', 'listCampaignTotals'])('%s sums to getTotals', (queryName) =>
    assertForAnyFilter(async (filter) => {
      expect(sumTotals(await repository[queryName](filter))).toEqual(
        await repository.getTotals(filter),
      );
    }),
  );

  test('listChannelTotals sums to getTotals', () =>
    assertForAnyFilter(async ({ range }) => {
      expect(sumTotals(await repository.listChannelTotals({ range }))).toEqual(
        await repository.getTotals({ range }),
      );
    }));
});
