/** Returns the name of the channel or campaign in scope, or null when it has been deleted. */
export async function loadScopeName(repository, scope) {
  if (!scope) return 'All channels';
  const target = await (scope.targetType === 'channel'
    ? repository.getChannel(scope.targetId)
    : repository.getCampaign(scope.targetId));
  return target?.name ?? null;
}
