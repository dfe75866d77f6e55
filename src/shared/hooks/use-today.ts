import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate, type LocalDate } from '@/core/local-date';
import type { Clock } from '@/core/platform/system';

import { usePlatform } from '../contexts/platform-context';

/** Timers stop in the background, so each return to the foreground also notifies `listener`. */
function subscribeToDateChanges(clock: Clock, listener: () => void): () => void {
  let midnightTimer: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimer(): void {
    const currentTime = clock.getTime();
    const delayMs = startOfDay(addDays(currentTime, 1)).getTime() - currentTime;
    midnightTimer = setTimeout(notifyListener, delayMs);
  }

  function notifyListener(): void {
    clearTimeout(midnightTimer);
    scheduleMidnightTimer();
    listener();
  }

  scheduleMidnightTimer();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') notifyListener();
  });
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}

/** The local calendar date. It refreshes at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const { clock } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChanges(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => formatLocalDate(clock.getTime()));
}
