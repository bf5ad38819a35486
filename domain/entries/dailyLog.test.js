import { TODAY } from '@/test/builders';

import {
  createLogRows,
  findAdjacentField,
  getDayStripRange,
  getStoredValue,
  listVisibleFieldIds,
} from './dailyLog';

function createCampaign(id, overrides) {
  return { id, channelName: 'Meta', startDate: '2027-01-01', endDate: null, ...overrides };
}

function listRowIds(campaigns, entries = []) {
  return createLogRows({ campaigns, entries, date: TODAY }).map((row) => row.campaign.id);
}

describe('createLogRows', () => {
  test.each([{ endDate: '2027-03-17' }, { startDate: '2027-03-19' }])(
    'omits a campaign with %j',
    (dates) => {
      expect(listRowIds([createCampaign('a', dates)])).toEqual([]);
    },
  );

  test('includes an ended campaign that has an entry on the date', () => {
    const campaign = createCampaign('a', { endDate: '2027-03-17' });

    expect(listRowIds([campaign], [{ campaignId: 'a' }])).toEqual(['a']);
  });

  test('orders rows by channel name', () => {
    const campaigns = [createCampaign('a'), createCampaign('b', { channelName: 'Email' })];

    expect(listRowIds(campaigns)).toEqual(['b', 'a']);
  });
});

describe('listVisibleFieldIds', () => {
  test.each([
    ['sales', ['media', 'sales', 'revenue']],
    ['leads', ['media', 'leads']],
  ])('lists the primary fields for %s', (conversionEvent, expectedIds) => {
    expect(listVisibleFieldIds({ conversionEvent, showsAllFields: false })).toEqual(expectedIds);
  });

  test('keeps an edited secondary field visible', () => {
    const options = { conversionEvent: 'sales', showsAllFields: false, edits: { clicks: '' } };

    expect(listVisibleFieldIds(options)).toContain('clicks');
  });
});

test('getStoredValue sums the revenue of the sales entries that have one', () => {
  const entries = [100, null, 250].map((revenueCents) => ({ type: 'sales', revenueCents }));

  expect(getStoredValue({ entries }, 'revenue')).toBe(350);
});

describe('findAdjacentField', () => {
  const rows = [
    { campaign: { id: 'a' }, entries: [] },
    { campaign: { id: 'b' }, entries: [{ category: 'media' }, { category: 'media' }] },
  ];
  const findField = (campaignId, fieldId, step) =>
    findAdjacentField({
      rows,
      getFieldIds: () => ['media', 'leads'],
      field: { campaignId, fieldId },
      step,
    });

  test('skips a field that has several entries', () => {
    expect(findField('a', 'leads', 1)).toEqual({ campaignId: 'b', fieldId: 'leads' });
  });

  test('returns the previous field for step -1', () => {
    expect(findField('a', 'leads', -1)).toEqual({ campaignId: 'a', fieldId: 'media' });
  });

  test('returns null after the last field', () => {
    expect(findField('b', 'leads', 1)).toBeNull();
  });
});

test.each([
  [TODAY, '2027-02-19', TODAY],
  ['2027-03-10', '2027-02-19', TODAY],
  ['2027-02-14', '2027-02-01', '2027-02-28'],
  ['2027-03-19', '2027-03-06', '2027-04-02'],
  ['2028-03-18', '2028-02-20', '2028-03-18'],
])('getDayStripRange for %s is %s to %s', (date, startDate, endDate) => {
  expect(getDayStripRange(date, TODAY)).toEqual({ startDate, endDate });
});
