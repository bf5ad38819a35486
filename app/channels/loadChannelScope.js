/**
 * Resolves a channel filter to { channel, channelId, scope }. All three are null when channelId is
 * null or its channel has been deleted, which means all channels.
 */
export async function loadChannelScope(repository, { channelId }) {
  const channel = channelId ? await repository.getChannel(channelId) : null;
  if (!channel) return { channel: null, channelId: null, scope: null };
  return { channel, channelId, scope: { targetType: 'channel', targetId: channelId } };
}
