import { createComparisonRows } from './channelComparison';
import { calculateChannelMix } from './channelShares';
import { createNumberFormatter } from '../formatting/numberFormatting';
import { ZERO_TOTALS } from '../metrics';

const formatter = createNumberFormatter({ languageTag: 'en-US', currency: 'USD' });

function createRows(overridesList, conversionEvent = 'sales') {
  const defaults = { ...ZERO_TOTALS, spendCents: 100_00, clicks: 0, impressions: 0 };
  const channels = overridesList.map((overrides) => ({ ...defaults, ...overrides }));
  return createComparisonRows(calculateChannelMix(channels, conversionEvent), formatter);
}

function listBestFlags(label, overridesList) {
  const { cells } = createRows(overridesList).find((row) => row.label === label);
  return cells.map(({ isBest }) => isBest);
}

test('marks the highest ROAS', () => {
  expect(listBestFlags('ROAS', [{ revenueCents: 200_00 }, { revenueCents: 300_00 }])).toEqual([
    false,
    true,
  ]);
});

test('marks the lowest CPA and ignores a null CPA', () => {
  const channels = [{ conversions: 0 }, { conversions: 10 }, { conversions: 5 }];

  expect(listBestFlags('CPA', channels)).toEqual([false, true, false]);
});

test('marks every channel that ties for best', () => {
  const channels = [{ conversions: 9 }, { conversions: 2 }, { conversions: 9 }];

  expect(listBestFlags('Conversions', channels)).toEqual([true, false, true]);
});

test('marks nothing when all values display alike', () => {
  const channels = [{ revenueCents: 300_01 }, { revenueCents: 300_02 }];

  expect(listBestFlags('ROAS', channels)).toEqual([false, false]);
});

test('marks nothing when only one value is known', () => {
  expect(listBestFlags('CTR', [{ clicks: 5, impressions: 100 }, {}])).toEqual([false, false]);
});

test.each(['Spend', 'Spend share'])('marks nothing for the neutral metric %s', (label) => {
  expect(listBestFlags(label, [{ spendCents: 50_00 }, {}])).toEqual([false, false]);
});

test('replaces the revenue rows for leads without any revenue', () => {
  const labels = createRows([{}, {}], 'leads').map(({ label }) => label);

  expect(labels).toEqual(['Spend', 'Leads', 'Cost per lead', 'CTR', 'Spend share', 'Lead share']);
});
