import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { LoadingFormScreen } from '@/components/screen/FormScreen';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { createCampaignFormSchema } from '@/domain/campaigns/campaignForm';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChannelField } from './ChannelField';
import { DeleteCampaignButton } from './DeleteCampaignButton';
import { loadCampaignForm } from './loadCampaignForm';
import { TargetFormScreen } from '../targetForm/TargetFormScreen';
import { useTargetForm } from '../targetForm/useTargetForm';

/** params is { id?, channelId?, startDate?, isSetup?, returnRouteName? }. */
export function CampaignFormScreen({ route: { params = {} } }) {
  const query = useRepositoryQuery(loadCampaignForm, { id: params.id });
  const title = params.id ? 'Edit campaign' : 'New campaign';

  if (!query.data) return <LoadingFormScreen title={title} query={query} />;
  return <CampaignForm title={title} params={params} data={query.data} />;
}

function CampaignForm({ title, params, data }) {
  const { channels, budgets, entryCount } = data;
  const [campaign] = useState(data.campaign);
  const navigation = useNavigation();
  const today = useToday();
  const onlyChannelId = channels.length === 1 ? channels[0].id : null;
  const targetForm = useTargetForm({
    id: campaign?.id,
    budgets,
    initialValues: {
      name: campaign?.name ?? '',
      channelId: campaign?.channelId ?? params.channelId ?? onlyChannelId,
      startDate: campaign?.startDate ?? params.startDate ?? today,
      endDate: campaign?.endDate ?? null,
      notes: campaign?.notes ?? '',
    },
    createSchema: (budgetSchema) => createCampaignFormSchema({ channels, budgetSchema }),
    write: (repository, record, budgetChange) => repository.saveCampaign(record, budgetChange),
    onCreated: (id) => continueAfterCreation(navigation, params, id),
  });
  const { form, deleteTarget } = targetForm;

  // Deleting the channel from the channel field can reassign the stored campaign.
  const storedChannelId = data.campaign?.channelId;
  const selectChannel = useEffectEvent((channelId) => form.setValues({ channelId }));
  useEffect(() => {
    if (storedChannelId) selectChannel(storedChannelId);
  }, [storedChannelId]);

  return (
    <TargetFormScreen
      title={title}
      targetForm={targetForm}
      setupStep={params.isSetup && 'campaign'}
      action={
        campaign && (
          <DeleteCampaignButton
            campaign={campaign}
            budgets={budgets}
            entryCount={entryCount}
            onDelete={deleteTarget}
          />
        )
      }
    >
      <TextField
        label="Name"
        placeholder="Such as Spring sale"
        autoFocus={!campaign}
        {...form.getFieldProps('name')}
      />
      <ChannelField channels={channels} {...form.getFieldProps('channelId')} />
      <CampaignDateFields form={form} />
      <TextField label="Notes" placeholder="Optional" multiline {...form.getFieldProps('notes')} />
    </TargetFormScreen>
  );
}

function CampaignDateFields({ form }) {
  const { startDate, endDate } = form.values;
  return (
    <Column>
      <Row align="flex-start">
        <DateField label="Start date" isFlexible {...form.getFieldProps('startDate')} />
        <DateField
          label="End date"
          placeholder="None"
          minimumInitialDate={startDate}
          isFlexible
          {...form.getFieldProps('endDate')}
        />
      </Row>
      {endDate && (
        <Row justify="flex-end" style={styles.clearAction}>
          <TextButton label="Clear end date" onPress={() => form.setValues({ endDate: null })} />
        </Row>
      )}
    </Column>
  );
}

function continueAfterCreation(navigation, { isSetup, returnRouteName }, campaignId) {
  if (isSetup) {
    navigation.replace('EntryForm', { entryType: 'spend', campaignId, isSetup });
  } else if (returnRouteName) {
    navigation.popTo(returnRouteName, { createdCampaignId: campaignId }, { merge: true });
  } else {
    navigation.replace('CampaignDetail', { id: campaignId });
  }
}

const styles = StyleSheet.create({
  // The button's touch target already provides the gap to the next field.
  clearAction: { marginBottom: -SPACING.lg },
});
