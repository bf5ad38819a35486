import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, getMillisecondsUntilMidnight } from '@/domain/dates';

import { useServices } from './useServices';

/** Tracks the clock's local date. Screens read it through useToday. */
export function useClockDate() {
  const { clock } = useServices();
  const [date, setDate] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    let timeoutId;
    function updateDate() {
      const now = clock.getNow();
      setDate(getLocalDate(now));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateDate, getMillisecondsUntilMidnight(now));
    }
    timeoutId = setTimeout(updateDate, getMillisecondsUntilMidnight(clock.getNow()));
    // Timers are suspended in the background, where the time zone can also change.
    const subscription = AppState.addEventListener('change', updateDate);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return date;
}
