import { findOverlappingBudgets } from '../budgets/budgets';
import { getPeriodRange } from '../dates';
import { getNameKey } from '../names';
import { COLLECTION_NAMES } from './format';

/** Adds value to set, and returns whether it was absent. */
function addUnique(set, value) {
  const previousSize = set.size;
  return set.add(value).size > previousSize;
}

/**
 * Checks the rules that span fields or records. Records must arrive in the order of
 * COLLECTION_NAMES, so that each one's references have already been seen.
 */
export function createConsistencyChecker() {
  const idsByCollection = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Set()]));
  const { channels: channelIds, campaigns: campaignIds } = idsByCollection;
  const channelNameKeys = new Set();
  const budgetsByTargetId = new Map();

  function getTargetType(targetId) {
    if (channelIds.has(targetId)) return 'channel';
    return campaignIds.has(targetId) ? 'campaign' : null;
  }

  function checkTarget({ targetType, targetId }) {
    return getTargetType(targetId) === targetType ? null : `has no ${targetType}`;
  }

  function checkEntry({ campaignId }) {
    return campaignIds.has(campaignId) ? null : 'has no campaign';
  }

  function checkOverlap(budget) {
    if (!budgetsByTargetId.has(budget.targetId)) budgetsByTargetId.set(budget.targetId, []);
    const targetBudgets = budgetsByTargetId.get(budget.targetId);
    if (findOverlappingBudgets(targetBudgets, getPeriodRange(budget)).length > 0) {
      return `overlaps another budget of the same ${budget.targetType}`;
    }
    targetBudgets.push(budget);
    return null;
  }

  const checks = {
    channels: ({ name }) =>
      addUnique(channelNameKeys, getNameKey(name)) ? null : 'has the same name as another',
    campaigns({ id, channelId }) {
      // A dismissal names its target by id alone.
      if (channelIds.has(id)) return 'has the same ID as a channel';
      return channelIds.has(channelId) ? null : 'has no channel';
    },
    budgets: (budget) => checkTarget(budget) ?? checkOverlap(budget),
    spendEntries: checkEntry,
    resultEntries(entry) {
      if (entry.type !== 'sales' && entry.revenueCents !== null) return 'has revenue but no sales';
      return checkEntry(entry);
    },
    budgetPlans({ allocations }) {
      const targetIds = new Set();
      for (const allocation of allocations) {
        const { targetType, targetId } = allocation;
        if (checkTarget(allocation)) return `has an allocation with no ${targetType}`;
        if (!addUnique(targetIds, targetId)) return `lists the same ${targetType} twice`;
      }
      return null;
    },
    scenarios: checkTarget,
    signalDismissals: ({ targetId }) =>
      getTargetType(targetId) ? null : 'has no channel or campaign',
  };

  return {
    getTargetType,

    /** Registers record. Returns its problem as the end of a sentence, or null. */
    checkRecord(collectionName, record) {
      const isNewId = addUnique(idsByCollection[collectionName], record.id);
      return isNewId ? checks[collectionName](record) : 'has the same ID as another';
    },
  };
}
