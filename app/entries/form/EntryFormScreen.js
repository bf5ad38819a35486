import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FormFrame } from '@/components/screen/FormFrame';
import { LoadingFormScreen } from '@/components/screen/FormScreen';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { SPACING } from '@/constants/theme';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadEntryForm } from '../loadEntryForm';
import { NoCampaignState } from '../NoCampaignState';
import { EntryForm } from './EntryForm';
import { getFormTitle } from './entryText';

/**
 * Adds a spend or result entry, or edits the one with params.id. A new entry takes params.date, and
 * params.campaignId or a campaign in params.scope.
 */
export function EntryFormScreen({ route: { params } }) {
  const { entryType, id } = params;
  const query = useRepositoryQuery(loadEntryForm, { entryType, id });
  const title = getFormTitle(entryType, Boolean(id));

  if (!query.data) return <LoadingFormScreen title={title} query={query} />;
  if (!id && query.data.campaigns.length === 0) {
    return (
      <FormFrame title={title}>
        <ScrollView contentContainerStyle={styles.content}>
          <NoCampaignState />
        </ScrollView>
      </FormFrame>
    );
  }
  return <LoadedEntryForm params={params} data={query.data} />;
}

function LoadedEntryForm({ params, data }) {
  // The query runs again after a deletion, while the form is still closing.
  const [{ entry, replacedEntries }, setSubject] = useState({ entry: data.entry });
  const [isMissing] = useState(Boolean(params.id) && !data.entry);

  if (isMissing) return <MissingRecordScreen recordName="Entry" />;
  return (
    <EntryForm
      {...data}
      params={params}
      entry={entry}
      replacedEntries={replacedEntries}
      onDuplicate={() => setSubject({ entry: null })}
      onEditBatch={() => setSubject({ entry: null, replacedEntries: data.batchEntries })}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});
