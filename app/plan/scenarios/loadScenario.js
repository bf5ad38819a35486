import { getTrailingRange } from '@/domain/dates';
import { DEFAULT_BASELINE_DAYS } from '@/domain/plans/scenarios';

import { loadTargetTotals } from '../loadTargetTotals';

/**
 * Returns the saved scenario `id`, or null, and every target with its baseline totals.
 * baselineDays is optional and overrides the scenario's.
 */
export async function loadScenario(repository, { id, baselineDays, today }) {
  const scenario = id ? await repository.getScenario(id) : null;
  const dayCount = baselineDays ?? scenario?.baselineDays ?? DEFAULT_BASELINE_DAYS;
  const targets = await loadTargetTotals(repository, getTrailingRange(today, dayCount));
  return { scenario, targets, baselineDays: dayCount };
}
