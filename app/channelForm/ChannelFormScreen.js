import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { ChannelIcon } from '@/components/IconTile';
import { FormScreen, LoadingFormScreen } from '@/components/screen/FormScreen';
import { SetupProgress } from '@/components/SetupProgress';
import { CHANNEL_KINDS, listOptions } from '@/constants/options';
import { showToast } from '@/context/feedbackStore';
import { findCurrentBudget } from '@/domain/budgets';
import { createChannelFormSchema, findLeastUsedColor } from '@/domain/channelForm';
import { useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ColorField } from './ColorField';
import { DeleteChannelButton } from './DeleteChannelButton';
import { loadChannelForm } from './loadChannelForm';
import { BudgetFields } from '../budgets/BudgetFields';
import { useBudgetFields } from '../budgets/useBudgetFields';
import { popDeletedRoutes } from '../navigation/popDeletedRoutes';

/** params is { id?, isSetup?, returnRouteName? }. */
export function ChannelFormScreen({ route: { params = {} } }) {
  const query = useRepositoryQuery(loadChannelForm, { id: params.id });
  const title = params.id ? 'Edit channel' : 'New channel';

  if (!query.data) return <LoadingFormScreen title={title} query={query} />;
  return <ChannelForm title={title} params={params} data={query.data} />;
}

function ChannelForm({ title, params, data }) {
  const [{ channel, otherChannels, dependents }] = useState(data);
  const navigation = useNavigation();
  const today = useToday();
  const { mutate, isPending, errorMessage } = useRepositoryMutation();
  const budgets = dependents.ownBudgets;
  const budgetFields = useBudgetFields(
    { budgets, shownBudget: findCurrentBudget(budgets, today) },
    { isOptional: true },
  );
  const form = useForm({
    initialValues: {
      name: channel?.name ?? '',
      kind: channel?.kind ?? 'social',
      color: channel?.color ?? findLeastUsedColor(otherChannels),
      budget: budgetFields.initialValues,
    },
    schema: createChannelFormSchema({ otherChannels, budgetSchema: budgetFields.schema }),
  });

  async function saveChannel({ budget, ...fields }) {
    const budgetChange = await budgetFields.confirmChange(budget);
    if (!budgetChange) return;
    const { isSuccess, value: id } = await mutate((repository) =>
      repository.saveChannel({ ...fields, id: channel?.id }, budgetChange),
    );
    if (!isSuccess) return;
    if (channel) form.close();
    else form.close(() => continueAfterCreation(navigation, params, id));
  }

  async function deleteChannel({ write, deletedRecords }) {
    const { isSuccess } = await mutate(write);
    if (!isSuccess) return;
    showToast({ message: 'Channel deleted' });
    form.close(() => popDeletedRoutes(navigation, deletedRecords));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      errorMessage={errorMessage}
      action={
        channel && (
          <DeleteChannelButton
            channel={channel}
            otherChannels={otherChannels}
            dependents={dependents}
            onDelete={deleteChannel}
          />
        )
      }
      footer={
        <Button
          label={params.isSetup ? 'Save and continue' : 'Save'}
          isPending={isPending}
          onPress={() => form.submit(saveChannel)}
        />
      }
    >
      {params.isSetup && <SetupProgress step="channel" />}
      <TextField
        label="Name"
        placeholder="Such as Meta or Google Search"
        autoCapitalize="words"
        autoFocus={!channel}
        {...form.getFieldProps('name')}
      />
      <PickerField
        label="Kind"
        options={listOptions(CHANNEL_KINDS)}
        leading={<ChannelIcon source={form.values} size={32} />}
        {...form.getFieldProps('kind')}
      />
      <ColorField label="Colour" {...form.getFieldProps('color')} />
      <BudgetFields form={form} budgetFields={budgetFields} />
    </FormScreen>
  );
}

function continueAfterCreation(navigation, { isSetup, returnRouteName }, channelId) {
  if (isSetup) {
    navigation.replace('CampaignForm', { channelId, isSetup });
  } else if (returnRouteName) {
    navigation.popTo(returnRouteName, { createdChannelId: channelId }, { merge: true });
  } else {
    navigation.replace('ChannelDetail', { id: channelId });
  }
}
