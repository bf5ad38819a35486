import { loadSignals } from './loadSignals';

/** Reads the result of loadSignals with its `channel`, which is null for all channels. */
export async function loadSignalList(repository, { today, channelId }) {
  // The channel may have been deleted, in which case the filter no longer applies.
  const channel = channelId ? await repository.getChannel(channelId) : null;
  return { ...(await loadSignals(repository, { today, channelId: channel?.id })), channel };
}
