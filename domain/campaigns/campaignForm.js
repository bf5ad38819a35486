import * as z from 'zod';

import { campaignShape, createDateOrderCheck } from '../schemas';

/** budgetSchema is from createBudgetFieldsSchema. */
export function createCampaignFormSchema({ channels, budgetSchema }) {
  return z
    .object({
      ...campaignShape,
      // The chosen channel can be deleted while the form is open.
      channelId: campaignShape.channelId.refine(
        (channelId) => channels.some(({ id }) => id === channelId),
        'Choose a channel',
      ),
      budget: budgetSchema,
    })
    .check(createDateOrderCheck('startDate', 'endDate'));
}
