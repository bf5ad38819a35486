// A target is a channel or campaign record with targetType, targetId and channelId.

/** Returns each channel followed by its campaigns. */
export function listTargets(channels, campaigns) {
  return channels.flatMap((channel) => [
    { ...channel, targetType: 'channel', targetId: channel.id, channelId: channel.id },
    ...campaigns
      .filter((campaign) => campaign.channelId === channel.id)
      .map((campaign) => ({ ...campaign, targetType: 'campaign', targetId: campaign.id })),
  ]);
}

export function findTarget(targets, targetId) {
  return targets.find((target) => target.targetId === targetId) ?? null;
}

export function isChannel({ targetType }) {
  return targetType === 'channel';
}

export function hasEndedBefore(target, date) {
  return !isChannel(target) && target.endDate !== null && target.endDate < date;
}

export function describeTarget(target) {
  return isChannel(target) ? 'Whole channel' : `Campaign in ${target.channelName}`;
}
