import { useEffect, useEffectEvent } from 'react';

import { useJournal } from '@/shared/contexts/journal-context';

/** Calls `onLock` synchronously each time an unlocked journal locks. Removing the lock is no such event. */
export function useLockListener(onLock: () => void): void {
  const { lock } = useJournal();
  const handleLock = useEffectEvent(onLock);

  useEffect(() => {
    let wasUnlocked = lock.getState().isUnlocked;
    return lock.subscribe(() => {
      const { kind, isUnlocked } = lock.getState();
      const hasLocked = wasUnlocked && !isUnlocked && kind !== 'none';
      wasUnlocked = isUnlocked;
      if (hasLocked) handleLock();
    });
  }, [lock]);
}
