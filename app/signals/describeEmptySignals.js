/** Returns { title, message, icon, tone } for a loadSignals result without visible signals. */
export function describeEmptySignals({ dismissedSignals, hasEnoughData }, { formatCountOf }) {
  if (!hasEnoughData) {
    return {
      title: 'Not enough data yet',
      message: 'Signals need recent spend with revenue, a few weeks of results, or a budget.',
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
