import { useSyncExternalStore } from 'react';

import type { LockState } from '@/core/lock/lock-types';
import { useJournal } from '@/shared/contexts/journal-context';

export function useLockState(): LockState {
  const { lock } = useJournal();
  return useSyncExternalStore(lock.subscribe, lock.getState);
}
