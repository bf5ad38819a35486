import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ChannelIcon } from '@/components/ChannelIcon';
import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { LoadingFormScreen } from '@/components/screen/FormScreen';
import { CHANNEL_KINDS, listOptions } from '@/constants/options';
import { createChannelFormSchema, findLeastUsedColor } from '@/domain/channels/channelForm';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ColorField } from './ColorField';
import { DeleteChannelButton } from './DeleteChannelButton';
import { loadChannelForm } from './loadChannelForm';
import { TargetFormScreen } from '../targetForm/TargetFormScreen';
import { useTargetForm } from '../targetForm/useTargetForm';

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
  const targetForm = useTargetForm({
    id: channel?.id,
    budgets: dependents.ownBudgets,
    initialValues: {
      name: channel?.name ?? '',
      kind: channel?.kind ?? 'social',
      color: channel?.color ?? findLeastUsedColor(otherChannels),
    },
    createSchema: (budgetSchema) => createChannelFormSchema({ otherChannels, budgetSchema }),
    write: (repository, record, budgetChange) => repository.saveChannel(record, budgetChange),
    onCreated: (id) => continueAfterCreation(navigation, params, id),
  });
  const { form, deleteTarget } = targetForm;

  return (
    <TargetFormScreen
      title={title}
      targetForm={targetForm}
      setupStep={params.isSetup && 'channel'}
      action={
        channel && (
          <DeleteChannelButton
            channel={channel}
            otherChannels={otherChannels}
            dependents={dependents}
            onDelete={deleteTarget}
          />
        )
      }
    >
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
    </TargetFormScreen>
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
