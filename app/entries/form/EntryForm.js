import { useRef } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { FormScreen } from '@/components/screen/FormScreen';
import { SetupProgress } from '@/components/SetupProgress';
import { Row } from '@/components/Stack';
import { listOptions, RESULT_TYPES, SPEND_CATEGORIES } from '@/constants/options';
import { createBatchValues } from '@/domain/entries/entryForm';
import { useFormatter, useToday } from '@/hooks/useEnvironment';

import { CampaignField } from './CampaignField';
import { ChipGrid } from './ChipGrid';
import { DateSection } from './DateSection';
import { BatchNotice, IdenticalEntryNotice } from './EntryNotices';
import { getFormTitle } from './entryText';
import { FigureCard } from './FigureCard';
import { useEntryActions } from './useEntryActions';
import { useEntryForm } from './useEntryForm';

const CATEGORY_OPTIONS = listOptions(SPEND_CATEGORIES);
const TYPE_OPTIONS = listOptions(RESULT_TYPES);

/**
 * entry is the stored entry, or null for a new one. onDuplicate and onEditBatch set it to null, and
 * onEditBatch also sets replacedEntries, the batch that a save deletes.
 */
export function EntryForm({
  params,
  entry,
  batchEntries,
  campaigns,
  replacedEntries,
  lastCampaignId,
  onDuplicate,
  onEditBatch,
}) {
  const today = useToday();
  const formatter = useFormatter();
  const figureInputRef = useRef(null);
  const form = useEntryForm({ params, entry, campaigns, lastCampaignId });
  const actions = useEntryActions({ form, params, entry, batchEntries, replacedEntries });
  const campaign = campaigns.find(({ id }) => id === form.values.campaignId);
  const isSpend = params.entryType === 'spend';
  const isDuplicate = Boolean(params.id) && !entry && !replacedEntries;
  const focusFigure = () => figureInputRef.current?.focus();

  function handleDuplicate() {
    onDuplicate();
    form.setValues({ date: today });
    focusFigure();
  }

  function handleEditBatch() {
    onEditBatch();
    form.reset(createBatchValues(batchEntries, formatter));
    focusFigure();
  }

  const footer = (
    <>
      {/* A saved entry would match itself while the form closes. */}
      {!actions.isClosing && !replacedEntries && <IdenticalEntryNotice form={form} />}
      <Row align="stretch">
        {!replacedEntries && (
          <Button
            label={entry ? 'Duplicate' : 'Save and add another'}
            variant="secondary"
            isFlexible
            onPress={entry ? handleDuplicate : () => actions.saveAndReset(focusFigure)}
          />
        )}
        <Button
          label="Save"
          isFlexible
          isPending={actions.isPending}
          onPress={actions.saveAndClose}
        />
      </Row>
    </>
  );

  return (
    <FormScreen
      form={form}
      title={getFormTitle(params.entryType, Boolean(entry ?? replacedEntries))}
      errorMessage={actions.errorMessage}
      footer={footer}
      action={
        entry && (
          <IconButton
            label="Delete entry"
            icon="trash-outline"
            variant="danger"
            onPress={actions.deleteEntry}
          />
        )
      }
    >
      {params.isSetup && <SetupProgress step="entry" />}
      <FigureCard form={form} isSpend={isSpend} inputRef={figureInputRef} />
      {entry && batchEntries.length > 1 && (
        <BatchNotice batchEntries={batchEntries} onEditBatch={handleEditBatch} />
      )}
      {replacedEntries && (
        <Notice
          message={`This is the total. Saving replaces all ${replacedEntries.length} daily entries.`}
        />
      )}
      {isDuplicate && <Notice message="Saving adds a new entry. The original stays as it was." />}
      <CampaignField
        campaigns={campaigns}
        campaign={campaign}
        {...form.getFieldProps('campaignId')}
      />
      {isSpend ? (
        <ChipGrid label="Category" options={CATEGORY_OPTIONS} {...form.getFieldProps('category')} />
      ) : (
        <ChipGrid
          label="Type"
          options={TYPE_OPTIONS}
          columnCount={2}
          {...form.getFieldProps('type')}
        />
      )}
      <DateSection form={form} campaign={campaign} canDistribute={!entry} />
      {isSpend && <TextField label="Note" placeholder="Optional" {...form.getFieldProps('note')} />}
    </FormScreen>
  );
}
