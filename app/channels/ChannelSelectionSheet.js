import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { Column } from '@/components/Stack';
import { COMPARED_CHANNEL_LIMITS } from '@/domain/channels/channelComparison';
import { useFormatter } from '@/hooks/useEnvironment';

const { min, max } = COMPARED_CHANNEL_LIMITS;

/** Chooses the channels to compare, and calls onApply with their ids. */
export function ChannelSelectionSheet({ channels, initialIds, onApply, onClose }) {
  const { formatMoneyShort } = useFormatter();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const isAtLimit = selectedIds.length === max;

  function toggleChannel(id) {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function handleApply() {
    onApply(selectedIds);
    onClose();
  }

  return (
    <Sheet
      title="Channels to compare"
      onClose={onClose}
      footer={
        <Button label="Show comparison" disabled={selectedIds.length < min} onPress={handleApply} />
      }
    >
      <AppText variant="footnote" color="textSecondary" aria-live="polite">
        {isAtLimit && channels.length > max
          ? `Up to ${max} fit. Untick one to choose another.`
          : `Choose ${min} to ${max} channels.`}
      </AppText>
      <Column>
        {channels.map((channel) => {
          const isSelected = selectedIds.includes(channel.id);
          return (
            <ListRow
              key={channel.id}
              role="checkbox"
              aria-label={channel.name}
              aria-checked={isSelected}
              disabled={isAtLimit && !isSelected}
              leading={<ChannelIcon source={channel} />}
              title={channel.name}
              subtitle={`${formatMoneyShort(channel.spendCents)} spend`}
              trailing={
                <Icon
                  name={isSelected ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
              onPress={() => toggleChannel(channel.id)}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
