// Campaigns here carry their totals and their `state` from getCampaignState.
import { calculateRoas, compareBySpend } from '../metrics';
import { compareByName, matchesSearch } from '../names';

export const CAMPAIGN_FILTERS = {
  active: { label: 'Active', states: ['active', 'scheduled'] },
  past: { label: 'Past', states: ['past'] },
  all: { label: 'All', states: ['active', 'scheduled', 'past'] },
};

// A campaign without spend has no ROAS, and sorts after a ROAS of 0.
const getRoasSortKey = (campaign) => calculateRoas(campaign) ?? -1;

export const CAMPAIGN_SORTS = {
  spend: {
    label: 'Spend',
    description: 'Highest first',
    compare: compareBySpend,
  },
  roas: {
    label: 'ROAS',
    description: 'Highest first',
    compare: (first, second) => getRoasSortKey(second) - getRoasSortKey(first),
  },
  name: { label: 'Name', description: 'A to Z', compare: compareByName },
};

/** Returns the campaigns whose name or channel name contains searchText. */
export function searchCampaigns(campaigns, searchText) {
  return campaigns.filter(
    ({ name, channelName }) =>
      matchesSearch(name, searchText) || matchesSearch(channelName, searchText),
  );
}

/** filter is a key of CAMPAIGN_FILTERS. */
export function filterCampaigns(campaigns, filter) {
  return campaigns.filter(({ state }) => CAMPAIGN_FILTERS[filter].states.includes(state));
}

/** sort is a key of CAMPAIGN_SORTS. Ties are ordered by name. */
export function sortCampaigns(campaigns, sort) {
  const { compare } = CAMPAIGN_SORTS[sort];
  return [...campaigns].sort(
    (first, second) => compare(first, second) || compareByName(first, second),
  );
}
