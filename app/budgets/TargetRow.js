import { Card } from '@/components/Card';
import { ChannelIcon } from '@/components/ChannelIcon';
import { ListRow } from '@/components/ListRow';
import { describeTarget } from '@/domain/plans/planTargets';

/** Names the channel or campaign of a budget. source is a ChannelIcon source. */
export function TargetRow({ targetType, name, source, onPress }) {
  const subtitle = describeTarget({ targetType, channelName: source.channelName });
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
