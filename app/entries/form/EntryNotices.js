import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { getEntriesRange, hasIdenticalEntries } from '@/domain/entries/entries';
import { getValuesRange, isRangeOutsideCampaign } from '@/domain/entries/entryForm';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadCampaignEntries } from '../loadCampaignEntries';

export function IdenticalEntryNotice({ form: { values, draftEntries } }) {
  // The params exclude the typed figure, so that typing runs no query.
  const { data: storedEntries } = useRepositoryQuery(loadCampaignEntries, {
    campaignId: values.campaignId,
    range: getValuesRange(values),
  });
  if (!draftEntries || !storedEntries || !hasIdenticalEntries(draftEntries, storedEntries)) {
    return null;
  }
  const message =
    draftEntries.length > 1
      ? 'Identical entries already exist on these dates.'
      : 'An identical entry already exists.';
  return <Notice tone="warning" message={message} />;
}

export function CampaignDatesNotice({ campaign, range }) {
  const { formatDate, formatRange } = useFormatter();
  if (!isRangeOutsideCampaign(range, campaign)) return null;
  const datesText = campaign.endDate
    ? formatRange(campaign)
    : `from ${formatDate(campaign.startDate)}`;
  return <Notice message={`Outside this campaign’s dates (${datesText}). It still counts.`} />;
}

export function BatchNotice({ batchEntries, onEditBatch }) {
  const { formatRange } = useFormatter();
  const rangeText = formatRange(getEntriesRange(batchEntries));
  return (
    <Notice
      message={`One of ${batchEntries.length} entries spread over ${rangeText}. Changes apply to this day only.`}
    >
      <TextButton
        label="Edit all"
        aria-label={`Edit all ${batchEntries.length} days`}
        onPress={onEditBatch}
      />
    </Notice>
  );
}
