import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EmptyRangeState } from '@/components/entries/EmptyRangeState';
import { HeaderPill } from '@/components/HeaderPill';
import { RangeStepper } from '@/components/range/RangeStepper';
import { Screen } from '@/components/screen/Screen';
import { COMPARED_CHANNEL_LIMITS } from '@/domain/channels/channelComparison';
import { hasActivity } from '@/domain/metrics';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChannelSelectionSheet } from './ChannelSelectionSheet';
import { ComparisonTable } from './ComparisonTable';
import { loadComparison } from './loadComparison';

const { min: MIN_CHANNEL_COUNT, max: MAX_CHANNEL_COUNT } = COMPARED_CHANNEL_LIMITS;

export function CompareScreen({ navigation }) {
  const { range } = useReportingPeriod();
  const query = useRepositoryQuery(loadComparison, { range });
  const [selectedIds, setSelectedIds] = useState([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mix = query.data;
  const channels = mix?.channels ?? [];
  const hasTooFewChannels = mix !== undefined && channels.length < MIN_CHANNEL_COUNT;
  const selectedChannels = selectedIds.flatMap(
    (id) => channels.find((channel) => channel.id === id) ?? [],
  );
  const canCompare = selectedChannels.length >= MIN_CHANNEL_COUNT;

  // The default, the highest spenders, is stored so that a range change keeps the same columns.
  if (!canCompare && channels.length >= MIN_CHANNEL_COUNT) {
    setSelectedIds(channels.slice(0, MAX_CHANNEL_COUNT).map(({ id }) => id));
  }

  return (
    <Screen
      title="Compare"
      query={query}
      actions={
        canCompare && (
          <HeaderPill
            label={`${selectedChannels.length} channels`}
            aria-label={`Choose channels, ${selectedChannels.length} channels selected`}
            isAccented
            opensMenu
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      header={!hasTooFewChannels && <RangeStepper />}
    >
      {hasTooFewChannels && (
        <EmptyState
          icon="git-compare-outline"
          title="Comparing takes two channels"
          message="Add another channel to see their spend and results side by side."
        >
          <Button
            label="Add channel"
            isFlexible
            onPress={() => navigation.navigate('ChannelForm', { returnRouteName: 'Compare' })}
          />
        </EmptyState>
      )}
      {canCompare &&
        (hasActivity(mix.totals) ? (
          <ComparisonTable channels={selectedChannels} isLeadsOnly={mix.isLeadsOnly} />
        ) : (
          <EmptyRangeState range={range} />
        ))}
      {isSheetOpen && (
        <ChannelSelectionSheet
          channels={channels}
          initialIds={selectedChannels.map(({ id }) => id)}
          onApply={setSelectedIds}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
