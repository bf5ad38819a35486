import {
  calculatePlanTotalCents,
  calculateUnassignedCents,
  listChannelShares,
  listExceededRows,
  projectPlan,
} from './planRows';

const BASELINE = { spendCents: 1000_00, conversions: 50, revenueCents: 5000_00 };

function createChannelRow(amountCents, overrides) {
  const target = { targetType: 'channel', channelId: 'meta', name: 'Meta' };
  return { ...target, ...BASELINE, amountCents, ...overrides };
}

function createCampaignRow(amountCents) {
  return createChannelRow(amountCents, {
    targetType: 'campaign',
    name: 'Sale',
    channelName: 'Meta',
  });
}

const CAMPAIGN_ROWS = [createCampaignRow(1000_00), createCampaignRow(800_00)];

describe('a channel of 3,000 with campaigns of 1,000 and 800', () => {
  const rows = [createChannelRow(3000_00), ...CAMPAIGN_ROWS];

  test('totals 3,000', () => {
    expect(calculatePlanTotalCents(rows)).toBe(3000_00);
  });

  test('leaves 1,200 unassigned', () => {
    expect(calculateUnassignedCents(rows[0], rows)).toBe(1200_00);
  });

  test('projects the results of 3,000', () => {
    expect(projectPlan(rows).totals).toEqual({
      spendCents: 3000_00,
      conversions: 150,
      revenueCents: 15_000_00,
    });
  });
});

test('totals the campaigns of a channel whose row is empty', () => {
  expect(calculatePlanTotalCents([createChannelRow(null), ...CAMPAIGN_ROWS])).toBe(1800_00);
});

test('merges campaign rows into the share of their channel', () => {
  expect(listChannelShares(CAMPAIGN_ROWS)).toMatchObject([{ name: 'Meta', amountCents: 1800_00 }]);
});

test.each([
  [1799_99, 1],
  [1800_00, 0],
])('a channel of %d cents under campaigns of 1,800 gives %d exceeded rows', (cents, rowCount) => {
  expect(listExceededRows([createChannelRow(cents), ...CAMPAIGN_ROWS])).toHaveLength(rowCount);
});

test.each(['spendCents', 'conversions'])('excludes a row whose baseline %s is 0', (key) => {
  const row = createChannelRow(500_00, { [key]: 0 });
  expect(projectPlan([row])).toEqual({ totals: null, excludedRows: [row] });
});
