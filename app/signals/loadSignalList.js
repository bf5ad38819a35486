import { loadSignals } from './loadSignals';
import { loadChannelScope } from '../channels/loadChannelScope';

/** Returns the result of loadSignals for a channel filter, with the filter's channel. */
export async function loadSignalList(repository, { today, channelId }) {
  const filter = await loadChannelScope(repository, { channelId });
  return { ...(await loadSignals(repository, { today, channelId: filter.channelId })), ...filter };
}
