import { CHANNEL_KINDS } from '@/constants/options';

import { IconTile } from './IconTile';

/** source is any record with a channel's kind and color: a channel, a campaign or a budget. */
export function ChannelIcon({ source, size }) {
  return <IconTile icon={CHANNEL_KINDS[source.kind].icon} color={source.color} size={size} />;
}
