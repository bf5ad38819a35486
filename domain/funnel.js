import { RESULT_TYPES } from '@/constants/options';

/**
 * Returns the funnel's steps that have data: { type, quantity, baseType, rate }. rate is relative
 * to baseType, the nearest earlier step that is at least as large, so that a shop with more sales
 * than leads sees its sales per click. Both are null when there is no such step.
 */
export function createFunnelSteps(quantityByType) {
  const types = Object.keys(RESULT_TYPES).filter((type) => quantityByType[type] > 0);
  return types.map((type, index) => {
    const quantity = quantityByType[type];
    const baseType =
      types.slice(0, index).findLast((earlierType) => quantityByType[earlierType] >= quantity) ??
      null;
    return { type, quantity, baseType, rate: baseType && quantity / quantityByType[baseType] };
  });
}
