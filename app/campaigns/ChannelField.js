import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/Button';
import { ChannelIcon } from '@/components/ChannelIcon';
import { SelectField } from '@/components/fields/SelectField';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Row } from '@/components/Stack';

import { getChannelOption } from '../channelForm/getChannelOption';

/** Chooses one of channels by id, and opens the channel form to create or edit one. */
export function ChannelField({ channels, value, onChange, error }) {
  const navigation = useNavigation();
  const route = useRoute();
  const [isOpen, setIsOpen] = useState(false);
  const channel = channels.find(({ id }) => id === value);
  const hasChannels = channels.length > 0;

  const createdChannelId = route.params?.createdChannelId;
  const selectChannel = useEffectEvent((channelId) => onChange(channelId));
  useEffect(() => {
    if (createdChannelId) selectChannel(createdChannelId);
  }, [createdChannelId]);

  function openChannelForm(id) {
    setIsOpen(false);
    navigation.navigate('ChannelForm', { id, returnRouteName: route.name });
  }

  return (
    <>
      <SelectField
        label="Channel"
        text={channel?.name}
        placeholder={hasChannels ? 'Choose a channel' : 'Add a channel'}
        icon={hasChannels ? 'chevron-down' : 'add'}
        leading={channel && <ChannelIcon source={channel} size={32} />}
        error={error}
        onPress={() => (hasChannels ? setIsOpen(true) : openChannelForm())}
      />
      {isOpen && (
        <OptionSheet
          title="Channel"
          options={channels.map(getChannelOption)}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            <Row wraps>
              {channel && (
                <Button
                  label="Edit channel"
                  variant="neutral"
                  isFlexible
                  onPress={() => openChannelForm(channel.id)}
                />
              )}
              <Button
                label="New channel"
                variant="secondary"
                isFlexible
                onPress={() => openChannelForm()}
              />
            </Row>
          }
        />
      )}
    </>
  );
}
