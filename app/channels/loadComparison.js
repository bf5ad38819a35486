import { loadChannelMix } from './loadChannelMix';

/** Reads the result of loadChannelMix, with each channel's clicks and impressions. */
export async function loadComparison(repository, { range }) {
  const mix = await loadChannelMix(repository, { range });
  const channels = await Promise.all(
    mix.channels.map(async (channel) => {
      const scope = { targetType: 'channel', targetId: channel.id };
      const { clicks, impressions } = await repository.getQuantityByType({ scope, range });
      return { ...channel, clicks, impressions };
    }),
  );
  return { ...mix, channels };
}
