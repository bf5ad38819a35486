import { calculateChannelMix } from '@/domain/channels/channelShares';
import { compareBySpend } from '@/domain/metrics';

/** Reads the result of calculateChannelMix for range, with channels ordered by spend. */
export async function loadChannelMix(repository, { range }) {
  const [channels, settings] = await Promise.all([
    repository.listChannelTotals({ range }),
    repository.getSettings(),
  ]);
  channels.sort(compareBySpend);
  // settings is null after an erase, until onboarding completes.
  return calculateChannelMix(channels, settings?.conversionEvent);
}
