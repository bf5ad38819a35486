import { getTrailingRange } from '@/domain/dates';
import { DEFAULT_BASELINE_DAYS } from '@/domain/plans/scenarios';

import { loadTargetTotals } from '../loadTargetTotals';

/** id is the plan to edit and sourceId the plan to copy. Without either, the plan is new. */
export async function loadPlanEditor(repository, { id, sourceId, today }) {
  const [plan, sourcePlan, targets, runningBudgets] = await Promise.all([
    id ? repository.getBudgetPlan(id) : null,
    sourceId ? repository.getBudgetPlan(sourceId) : null,
    loadTargetTotals(repository, getTrailingRange(today, DEFAULT_BASELINE_DAYS)),
    repository.listRunningBudgets({ today }),
  ]);
  return { plan, sourcePlan, targets, runningBudgets };
}
