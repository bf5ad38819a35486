import { Card } from '@/components/Card';
import { ChannelIcon } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

/** Names the channel or campaign of a budget. source is a ChannelIcon source. */
export function TargetRow({ targetType, name, source, onPress }) {
  const subtitle = targetType === 'channel' ? 'Channel' : `Campaign in ${source.channelName}`;
  return (
    <Card isList>
      <ListRow
        {...(onPress && { onPress, hasChevron: true, 'aria-label': `Open ${name}` })}
        leading={<ChannelIcon source={source} />}
        title={name}
        subtitle={subtitle}
      />
    </Card>
  );
}
