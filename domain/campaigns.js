/** Returns 'past', 'scheduled' or 'active'. The Active filter includes scheduled campaigns. */
export function getCampaignState({ startDate, endDate }, today) {
  if (endDate !== null && endDate < today) return 'past';
  return startDate > today ? 'scheduled' : 'active';
}

export function isCampaignRunningOn(campaign, date) {
  return getCampaignState(campaign, date) === 'active';
}
