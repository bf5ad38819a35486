/** Returns { channel, scope }. A null or deleted channelId means all channels. */
export async function loadReportScope(repository, { channelId }) {
  const channel = channelId ? await repository.getChannel(channelId) : null;
  const scope = channel && { targetType: 'channel', targetId: channel.id };
  return { channel, scope };
}
