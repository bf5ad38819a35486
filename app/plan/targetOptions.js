import { describeTarget } from '@/domain/plans/planTargets';

/** Converts a target to an OptionSheet option. */
export function createTargetOption(target) {
  return {
    value: target.targetId,
    label: target.name,
    description: describeTarget(target),
    source: target,
  };
}
