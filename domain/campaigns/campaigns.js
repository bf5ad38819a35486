/** Returns 'past', 'scheduled' or 'active'. The Active filter includes scheduled campaigns. */
export function getCampaignState({ startDate, endDate }, today) {
  if (endDate !== null && endDate < today) return 'past';
  return startDate > today ? 'scheduled' : 'active';
}

export function isCampaignRunningOn(campaign, date) {
  return getCampaignState(campaign, date) === 'active';
}

/** Returns the campaign's state and dates in a few words, such as "Active since Jan 2". */
export function describeCampaignSchedule(campaign, today, { formatDate }) {
  const { startDate, endDate } = campaign;
  const state = getCampaignState(campaign, today);
  if (state === 'past') return `Ended ${formatDate(endDate)}`;
  if (state === 'scheduled') return `Scheduled for ${formatDate(startDate)}`;
  return endDate ? `Active until ${formatDate(endDate)}` : `Active since ${formatDate(startDate)}`;
}
