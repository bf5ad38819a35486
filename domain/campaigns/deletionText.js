import { joinPhrases } from '../formatting/joinPhrases';

/** Returns the sentences that say what is deleted with a channel or campaign. */
export function describeDependents(
  { campaignCount = 0, entryCount = 0, budgetCount },
  { formatCountOf },
) {
  const phrases = [
    campaignCount > 0 && formatCountOf(campaignCount, 'campaign'),
    entryCount > 0 && formatCountOf(entryCount, 'entry', 'entries'),
    budgetCount > 0 && formatCountOf(budgetCount, 'budget'),
  ].filter(Boolean);
  const deletedText =
    phrases.length > 0
      ? `This also deletes ${joinPhrases(phrases)}, and any`
      : 'This also deletes any';
  return `${deletedText} plan rows and scenarios that use it. You cannot undo this.`;
}
