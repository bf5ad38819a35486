/** Returns the entry form params that put a new entry inside scope and a past range. */
export function getEntryDefaults({ scope, range }, today) {
  return {
    campaignId: scope?.targetType === 'campaign' ? scope.targetId : undefined,
    date: range && range.endDate < today ? range.endDate : undefined,
  };
}
