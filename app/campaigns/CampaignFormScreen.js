import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { FormScreen, LoadingFormScreen } from '@/components/screen/FormScreen';
import { SetupProgress } from '@/components/SetupProgress';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { requestConfirmation, showToast } from '@/context/feedbackStore';
import { findCurrentBudget } from '@/domain/budgets';
import { createCampaignFormSchema } from '@/domain/campaignForm';
import { getLaterDate } from '@/domain/dates';
import { describeDependents } from '@/domain/deletionText';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChannelField } from './ChannelField';
import { loadCampaignForm } from './loadCampaignForm';
import { BudgetFields } from '../budgets/BudgetFields';
import { useBudgetFields } from '../budgets/useBudgetFields';
import { popDeletedRoutes } from '../navigation/popDeletedRoutes';

/** params is { id?, channelId?, isSetup?, returnRouteName? }. */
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
  const formatter = useFormatter();
  const today = useToday();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const budgetFields = useBudgetFields(
    { budgets, shownBudget: findCurrentBudget(budgets, today) },
    { isOptional: true },
  );
  const onlyChannelId = channels.length === 1 ? channels[0].id : null;
  const form = useForm({
    initialValues: {
      name: campaign?.name ?? '',
      channelId: campaign?.channelId ?? params.channelId ?? onlyChannelId,
      startDate: campaign?.startDate ?? today,
      endDate: campaign?.endDate ?? null,
      notes: campaign?.notes ?? '',
      budget: budgetFields.initialValues,
    },
    schema: createCampaignFormSchema({ channels, budgetSchema: budgetFields.schema }),
  });

  // Deleting the channel from the channel field can reassign the stored campaign.
  const storedChannelId = data.campaign?.channelId;
  const selectChannel = useEffectEvent((channelId) => form.setValues({ channelId }));
  useEffect(() => {
    if (storedChannelId) selectChannel(storedChannelId);
  }, [storedChannelId]);

  async function saveCampaign({ budget, ...fields }) {
    const budgetChange = await budgetFields.confirmChange(budget);
    if (!budgetChange) return;
    const { isSuccess, value: id } = await mutate((repository) =>
      repository.saveCampaign({ ...fields, id: campaign?.id }, budgetChange),
    );
    if (!isSuccess) return;
    if (campaign) form.close();
    else form.close(() => continueAfterCreation(navigation, params, id));
  }

  async function deleteCampaign() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${campaign.name}?`,
      message: describeDependents({ entryCount, budgetCount: budgets.length }, formatter),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSuccess } = await mutate((repository) => repository.deleteCampaign(campaign.id));
    if (!isSuccess) return;
    showToast({ message: 'Campaign deleted' });
    form.close(() => popDeletedRoutes(navigation, [campaign, ...budgets]));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      errorMessage={errorMessage}
      action={
        campaign && (
          <IconButton
            label="Delete campaign"
            icon="trash-outline"
            variant="danger"
            onPress={deleteCampaign}
          />
        )
      }
      footer={
        <Button
          label={params.isSetup ? 'Save and continue' : 'Save'}
          isPending={isPending}
          onPress={() => form.submit(saveCampaign)}
        />
      }
    >
      {params.isSetup && <SetupProgress step="campaign" />}
      <TextField
        label="Name"
        placeholder="Such as Spring sale"
        autoFocus={!campaign}
        {...form.getFieldProps('name')}
      />
      <ChannelField channels={channels} {...form.getFieldProps('channelId')} />
      <CampaignDateFields form={form} />
      <TextField label="Notes" placeholder="Optional" multiline {...form.getFieldProps('notes')} />
      <BudgetFields form={form} budgetFields={budgetFields} />
    </FormScreen>
  );
}

function CampaignDateFields({ form }) {
  const today = useToday();
  const { startDate, endDate } = form.values;
  return (
    <Column>
      <Row align="flex-start">
        <DateField label="Start date" isFlexible {...form.getFieldProps('startDate')} />
        <DateField
          label="End date"
          placeholder="None"
          initialDate={getLaterDate(startDate, today)}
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
