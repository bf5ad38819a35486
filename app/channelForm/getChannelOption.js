import { CHANNEL_KINDS } from '@/constants/options';

/** Returns the OptionSheet option for channel. */
export function getChannelOption(channel) {
  const { id, name, kind } = channel;
  return { value: id, label: name, description: CHANNEL_KINDS[kind].label, source: channel };
}
