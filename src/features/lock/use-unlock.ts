import { useMemo } from 'react';

import { LockedError } from '@/core/errors';
import type { LockService } from '@/core/lock/lock-types';
import { useJournal } from '@/shared/contexts/journal-context';

import { openLockSetup } from './lock-setup-request';
import { openUnlockRequest } from './unlock-request-store';

/** Each function resolves to false when the user cancels. */
export interface UnlockActions {
  /** Shows the Unlock sheet, unless the journal is already unlocked. */
  requestUnlock(): Promise<boolean>;
  /** Shows Lock Setup if there is no lock; otherwise acts as `requestUnlock`. */
  requestLockKey(): Promise<boolean>;
  /** Asks for the secret even while the journal is unlocked. */
  confirmSecret(): Promise<boolean>;
  /** Runs `action`. On LockedError it shows the Unlock sheet and retries; other errors propagate. */
  runUnlocked(action: () => Promise<unknown>): Promise<boolean>;
}

function createUnlockActions(lock: LockService): UnlockActions {
  async function requestUnlock(): Promise<boolean> {
    const { kind, isUnlocked } = lock.getState();
    if (kind === 'none') return false;
    return isUnlocked || openUnlockRequest({ secretKind: kind, purpose: 'unlock' });
  }

  async function requestLockKey(): Promise<boolean> {
    if (lock.getState().kind === 'none') await openLockSetup();
    return requestUnlock();
  }

  async function confirmSecret(): Promise<boolean> {
    const { kind } = lock.getState();
    if (kind === 'none') return false;
    return openUnlockRequest({ secretKind: kind, purpose: 'confirm' });
  }

  async function runUnlocked(action: () => Promise<unknown>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      if (!(error instanceof LockedError)) throw error;
      return (await requestUnlock()) && runUnlocked(action);
    }
  }

  return { requestUnlock, requestLockKey, confirmSecret, runUnlocked };
}

/** The returned functions keep their identity, so effects can depend on them. */
export function useUnlock(): UnlockActions {
  const { lock } = useJournal();
  return useMemo(() => createUnlockActions(lock), [lock]);
}
