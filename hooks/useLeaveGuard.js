import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { requestConfirmation } from '@/context/feedbackStore';

export function confirmDiscard() {
  return requestConfirmation({
    title: 'Discard changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed while isDirty. leave(navigate) skips the question, and calls
 * navigate, or goes back without it.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);

  usePreventRemove(isDirty && !exit, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // usePreventRemove reads the last render's flag, so navigation waits for the next render.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return {
    isLeaving: exit !== null,
    leave: (navigate) => setExit({ navigate: navigate ?? navigation.goBack }),
  };
}
