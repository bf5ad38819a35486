import { TODAY } from '@/test/builders';

import { getTrailingRange } from '../dates';
import { createEntryFormSchema, isRangeOutsideCampaign } from './entryForm';
import { getFieldErrors } from '../fieldSchemas';

const SHARED_VALUES = { campaignId: 'campaign', date: TODAY, range: null };
const VALID_VALUES = {
  spend: { ...SHARED_VALUES, category: 'media', amount: '19.99', note: '' },
  result: { ...SHARED_VALUES, type: 'sales', quantity: '4', revenue: '300' },
};

function parseValues(entryType, changes) {
  const options = { entryType, campaignIds: ['campaign'], today: TODAY, decimalSeparator: '.' };
  return createEntryFormSchema(options).safeParse({ ...VALID_VALUES[entryType], ...changes });
}

test('parses spend values to one entry in stored units', () => {
  expect(parseValues('spend', { note: ' Invoice 7 ' }).data).toEqual([
    {
      entryType: 'spend',
      campaignId: 'campaign',
      date: TODAY,
      category: 'media',
      amountCents: 19_99,
      note: 'Invoice 7',
    },
  ]);
});

test.each([
  ['300', 300_00],
  ['0', 0],
  ['', null],
])('parses the revenue %p to %p', (revenue, revenueCents) => {
  expect(parseValues('result', { revenue }).data).toMatchObject([{ quantity: 4, revenueCents }]);
});

test.each(['300', 'abc'])('ignores the revenue %p when the type is not sales', (revenue) => {
  const { data } = parseValues('result', { type: 'clicks', revenue });

  expect(data).toMatchObject([{ revenueCents: null }]);
});

test('accepts a range of 366 days', () => {
  const { data } = parseValues('spend', { range: getTrailingRange(TODAY, 366) });

  expect(data).toHaveLength(366);
});

test.each([
  ['no campaign', { campaignId: null }, { campaignId: 'Choose a campaign' }],
  ['a deleted campaign', { campaignId: 'deleted' }, { campaignId: 'Choose a campaign' }],
  ['an amount of 0', { amount: '0' }, { amount: 'Enter an amount above 0' }],
  ['a 201-character note', { note: 'x'.repeat(201) }, { note: 'Use at most 200 characters' }],
  [
    'a date over 1 year ahead',
    { date: '2028-03-19' },
    { date: 'Choose a date at most 1 year ahead' },
  ],
  [
    'a 367-day range',
    { range: getTrailingRange(TODAY, 367) },
    { 'range.endDate': 'Spread over at most 366 days' },
  ],
  [
    'a range that ends over 1 year ahead',
    { range: getTrailingRange('2028-03-19', 7) },
    { 'range.endDate': 'Choose a date at most 1 year ahead' },
  ],
  [
    'a reversed range',
    { range: { startDate: TODAY, endDate: '2027-03-17' } },
    { 'range.endDate': 'The end date must be on or after the start date' },
  ],
])('rejects spend values with %s', (_, changes, expectedErrors) => {
  expect(getFieldErrors(parseValues('spend', changes).error)).toEqual(expectedErrors);
});

test.each([
  ['2027-03-01', '2027-03-31', false],
  ['2027-02-28', '2027-03-31', true],
  ['2027-03-01', '2027-04-01', true],
])(
  'isRangeOutsideCampaign for %s to %s in a March campaign is %p',
  (startDate, endDate, expected) => {
    const campaign = { startDate: '2027-03-01', endDate: '2027-03-31' };

    expect(isRangeOutsideCampaign({ startDate, endDate }, campaign)).toBe(expected);
  },
);
