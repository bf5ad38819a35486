import { filterCampaigns, searchCampaigns, sortCampaigns } from './campaignList';

const CAMPAIGNS = [
  { name: 'Café 50%', channelName: 'Meta', state: 'active', spendCents: 100, revenueCents: 500 },
  { name: 'Brand', channelName: 'Google', state: 'past', spendCents: 900, revenueCents: 0 },
  { name: 'Autumn', channelName: 'Meta', state: 'scheduled', spendCents: 0, revenueCents: 0 },
];

const listNames = (campaigns) => campaigns.map(({ name }) => name);

test.each([
  ['CAFE', ['Café 50%']],
  ['%', ['Café 50%']],
  ['_', []],
  ['google', ['Brand']],
])('searchCampaigns with "%s" returns %j', (searchText, expected) => {
  expect(listNames(searchCampaigns(CAMPAIGNS, searchText))).toEqual(expected);
});

test('the active filter includes scheduled campaigns', () => {
  expect(listNames(filterCampaigns(CAMPAIGNS, 'active'))).toEqual(['Café 50%', 'Autumn']);
});

test.each([
  ['spend', ['Brand', 'Café 50%', 'Autumn']],
  ['roas', ['Café 50%', 'Brand', 'Autumn']],
  ['name', ['Autumn', 'Brand', 'Café 50%']],
])('sortCampaigns by %s returns %j', (sort, expected) => {
  expect(listNames(sortCampaigns(CAMPAIGNS, sort))).toEqual(expected);
});
