import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChannelIcon } from '@/components/ChannelIcon';
import { SelectField } from '@/components/fields/SelectField';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { getCampaignState } from '@/domain/campaigns/campaigns';
import { useToday } from '@/hooks/useEnvironment';

// In the order of the sheet.
const STATE_SUFFIXES = { active: '', scheduled: ' · Scheduled', past: ' · Past' };

function listCampaignOptions(campaigns, today) {
  return Object.entries(STATE_SUFFIXES).flatMap(([state, suffix]) =>
    campaigns
      .filter((campaign) => getCampaignState(campaign, today) === state)
      .map((campaign) => ({
        value: campaign.id,
        label: campaign.name,
        description: campaign.channelName + suffix,
        source: campaign,
      })),
  );
}

/** campaign is the member of campaigns whose id is value, or undefined. */
export function CampaignField({ campaigns, campaign, value, error, onChange }) {
  const navigation = useNavigation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openCampaignForm() {
    setIsOpen(false);
    navigation.navigate('CampaignForm', { returnRouteName: 'EntryForm' });
  }

  return (
    <>
      <SelectField
        label="Campaign"
        text={campaign?.name}
        description={campaign?.channelName}
        placeholder="Choose"
        leading={campaign ? <ChannelIcon source={campaign} /> : <IconTile icon="megaphone" />}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Campaign"
          options={listCampaignOptions(campaigns, today)}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label="New campaign"
              icon="add"
              variant="secondary"
              onPress={openCampaignForm}
            />
          }
        />
      )}
    </>
  );
}
