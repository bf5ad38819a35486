import { RESULT_TYPES } from '@/constants/options';

/**
 * Returns the funnel's steps that have data: { type, quantity, previousType, rate }. rate is
 * relative to the previous step with data, and both are null for the first step.
 */
export function createFunnelSteps(quantityByType) {
  const types = Object.keys(RESULT_TYPES).filter((type) => quantityByType[type] > 0);
  return types.map((type, index) => {
    const previousType = types[index - 1] ?? null;
    const quantity = quantityByType[type];
    const rate = previousType && quantity / quantityByType[previousType];
    return { type, quantity, previousType, rate };
  });
}
