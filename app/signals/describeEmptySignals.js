import { SHARE_WINDOW_DAY_COUNT } from '@/domain/signals/rules';

/** Returns { title, message, icon, tone } for a loadSignals result without visible signals. */
export function describeEmptySignals({ dismissedSignals, hasEnoughData }, { formatCountOf }) {
  if (!hasEnoughData) {
    return {
      title: 'Not enough data yet',
      message: `Signals need spend and results from the last ${SHARE_WINDOW_DAY_COUNT} days, or a running budget.`,
      icon: 'hourglass-outline',
      tone: 'info',
    };
  }
  if (dismissedSignals.length > 0) {
    return {
      title: 'Nothing new',
      message: `You have dismissed ${formatCountOf(dismissedSignals.length, 'signal')} for now.`,
      icon: 'notifications-off-outline',
      tone: 'success',
    };
  }
  return {
    title: 'All is well',
    message: 'Nothing in your recent figures needs attention.',
    icon: 'shield-checkmark-outline',
    tone: 'success',
  };
}
