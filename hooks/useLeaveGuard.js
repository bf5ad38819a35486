import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { requestConfirmation } from '@/context/feedbackStore';

function confirmDiscard() {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed while isDirty. leaveScreen(navigate) skips the question, and calls
 * navigate, or goes back without it.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [pendingNavigation, setPendingNavigation] = useState(null);

  usePreventRemove(isDirty && !pendingNavigation, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // usePreventRemove reads the last render's flag, so navigation waits for the next render.
  useEffect(() => {
    pendingNavigation?.navigate();
  }, [pendingNavigation]);

  return {
    isLeaving: pendingNavigation !== null,
    leaveScreen: (navigate) => setPendingNavigation({ navigate: navigate ?? navigation.goBack }),
  };
}
