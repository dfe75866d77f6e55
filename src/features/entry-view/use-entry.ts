import { useEffect, useState } from 'react';

import type { Entry } from '@/core/entries/entry-types';
import { LockedError } from '@/core/errors';
import { useLockState } from '@/features/lock/use-lock-state';
import { useJournal } from '@/shared/contexts/journal-context';

type EntryState =
  | { readonly type: 'loading' }
  | { readonly type: 'locked' }
  | { readonly type: 'failed'; readonly error: unknown }
  | { readonly type: 'loaded'; readonly entry: Entry };

const LOADING: EntryState = { type: 'loading' };
const LOCKED: EntryState = { type: 'locked' };

/** Holds the entry in component state, because decrypted content must not enter the query cache. */
export function useEntry(entryId: string): { state: EntryState; retry: () => void } {
  const { entries, changes } = useJournal();
  const { isUnlocked } = useLockState();
  const [state, setState] = useState(LOADING);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    return changes.subscribe((scope) => {
      if (scope === 'journal') setLoadCount((count) => count + 1);
    });
  }, [changes]);

  useEffect(() => {
    let isCurrent = true;
    void entries
      .loadEntry(entryId)
      .then(
        (entry): EntryState => ({ type: 'loaded', entry }),
        (error: unknown): EntryState =>
          error instanceof LockedError ? LOCKED : { type: 'failed', error },
      )
      .then((nextState) => {
        if (isCurrent) setState(nextState);
      });
    return () => {
      isCurrent = false;
    };
  }, [entries, entryId, loadCount]);

  function retry(): void {
    setState(LOADING);
    setLoadCount((count) => count + 1);
  }

  // React applies state that is set during rendering before it commits, so no frame shows or
  // retains a protected entry after the lock.
  if (state.type === 'loaded' && state.entry.isProtected && !isUnlocked) setState(LOCKED);
  if (state.type === 'locked' && isUnlocked) retry();

  return { state, retry };
}
