import { useEffect, useEffectEvent } from 'react';

import {
  createEntryFormSchema,
  createNewEntryValues,
  createStoredEntryValues,
  findDefaultCampaignId,
} from '@/domain/entries/entryForm';
import { useFormatter, useLocale, useSettings, useToday } from '@/hooks/useEnvironment';
import { useForm } from '@/hooks/useForm';

/** Returns a useForm result with draftEntries: what a save would write, or null while invalid. */
export function useEntryForm({ params, entry, campaigns, lastCampaignId }) {
  const { entryType, createdCampaignId } = params;
  const today = useToday();
  const formatter = useFormatter();
  const { decimalSeparator } = useLocale();
  const { conversionEvent } = useSettings();

  const campaignIds = campaigns.map((campaign) => campaign.id);
  const date = params.date ?? today;
  const schema = createEntryFormSchema({ entryType, campaignIds, today, decimalSeparator });
  const initialValues = entry
    ? createStoredEntryValues(entry, formatter)
    : createNewEntryValues({
        entryType,
        conversionEvent,
        campaignId:
          params.campaignId ??
          findDefaultCampaignId({ campaigns, lastCampaignId, scope: params.scope, date }),
        date,
      });
  const form = useForm({ initialValues, schema });

  const selectCampaign = useEffectEvent((campaignId) => form.setValues({ campaignId }));
  useEffect(() => {
    if (createdCampaignId) selectCampaign(createdCampaignId);
  }, [createdCampaignId]);

  const draftEntries = schema.safeParse(form.values).data;
  return { ...form, draftEntries: draftEntries?.map((draft) => ({ ...entry, ...draft })) ?? null };
}
