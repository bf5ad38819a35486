import * as z from 'zod';

import { CHANNEL_COLORS } from '@/constants/theme';

import { getNameKey } from '../names';
import { channelShape } from '../schemas';

/** otherChannels excludes the edited channel. budgetSchema is from createBudgetFieldsSchema. */
export function createChannelFormSchema({ otherChannels, budgetSchema }) {
  const usedNameKeys = new Set(otherChannels.map(({ name }) => getNameKey(name)));
  return z.object({
    ...channelShape,
    name: channelShape.name.refine(
      (name) => !usedNameKeys.has(getNameKey(name)),
      'You already have a channel with this name',
    ),
    budget: budgetSchema,
  });
}

/** Returns the first palette colour that the fewest channels use. */
export function findLeastUsedColor(channels) {
  const useCounts = CHANNEL_COLORS.map(
    ({ value }) => channels.filter(({ color }) => color.toUpperCase() === value).length,
  );
  return CHANNEL_COLORS[useCounts.indexOf(Math.min(...useCounts))].value;
}
