import { addDays } from '../dates';

export const DISMISSAL_DAY_COUNT = 14;

/** dismissedUntil is the first date on which the signal is visible again. */
export function createDismissal({ ruleId, targetType, targetId }, today) {
  return { ruleId, targetType, targetId, dismissedUntil: addDays(today, DISMISSAL_DAY_COUNT) };
}

/** Returns { signals, dismissedSignals }. A dismissed signal gains its dismissedUntil. */
export function applyDismissals(allSignals, dismissals) {
  const signals = [];
  const dismissedSignals = [];
  for (const signal of allSignals) {
    const dismissal = dismissals.find(
      ({ ruleId, targetId }) => ruleId === signal.ruleId && targetId === signal.targetId,
    );
    if (dismissal) dismissedSignals.push({ ...signal, dismissedUntil: dismissal.dismissedUntil });
    else signals.push(signal);
  }
  return { signals, dismissedSignals };
}
