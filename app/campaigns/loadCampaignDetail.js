import { addDays } from '@/domain/dates';

/**
 * Reads a campaign with its totals and budgets, or returns null if it is deleted. isAllTime null
 * chooses all time for a campaign that ended before `range`, whose totals would otherwise be zero.
 */
export async function loadCampaignDetail(repository, { id, range, isAllTime, today }) {
  const campaign = await repository.getCampaign(id);
  if (!campaign) return null;

  const scope = { targetType: 'campaign', targetId: id };
  const isEndedBeforeRange = campaign.endDate !== null && campaign.endDate < range.startDate;
  const totalsRange = (isAllTime ?? isEndedBeforeRange) ? null : range;
  const [totals, quantities, budgets, futureEntryCount] = await Promise.all([
    repository.getTotals({ scope, range: totalsRange }),
    repository.getQuantityByType({ scope, range: totalsRange }),
    repository.listTargetBudgets({ targetId: id, today }),
    repository.countEntries({ scope, range: { startDate: addDays(today, 1) } }),
  ]);
  return { campaign, scope, totalsRange, totals, quantities, budgets, futureEntryCount };
}
