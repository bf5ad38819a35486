import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { HeaderPill } from '@/components/HeaderPill';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { updateViewState } from '@/context/viewStore';

const ALL_CHANNELS_OPTION = { value: null, label: 'All channels', icon: 'apps', tone: 'success' };
const MIN_FULL_LABEL_WINDOW_WIDTH = 375;

/** channel is the filtered channel, or null for all of channels. */
export function ChannelFilter({ channels, channel }) {
  const [isOpen, setIsOpen] = useState(false);
  const { width } = useWindowDimensions();
  const unfilteredLabel = width < MIN_FULL_LABEL_WINDOW_WIDTH ? 'All' : ALL_CHANNELS_OPTION.label;
  const options = channels.map((source) => ({ value: source.id, label: source.name, source }));

  return (
    <>
      <HeaderPill
        label={channel?.name ?? unfilteredLabel}
        aria-label={`Channel filter, ${channel?.name ?? ALL_CHANNELS_OPTION.label}`}
        isAccented={channel !== null}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Show figures for"
          options={[ALL_CHANNELS_OPTION, ...options]}
          value={channel?.id ?? null}
          onSelect={(channelId) => updateViewState({ channelId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
