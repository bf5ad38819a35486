/** Returns the channel or campaign of a target, or null when it has been deleted. */
export function loadTarget(repository, { targetType, targetId }) {
  return targetType === 'channel'
    ? repository.getChannel(targetId)
    : repository.getCampaign(targetId);
}
