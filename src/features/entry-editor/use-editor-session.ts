import { useEffect, useState } from 'react';

import type { EditorSession } from '@/core/editor/editor-types';
import { LockedError } from '@/core/errors';
import { useLockState } from '@/features/lock/use-lock-state';
import { useJournal } from '@/shared/contexts/journal-context';

import { NEW_ENTRY_ID, type EditorRoute } from './editor-route';

type OpenState =
  | { readonly type: 'opening' }
  | { readonly type: 'locked' }
  | { readonly type: 'failed'; readonly error: unknown }
  | { readonly type: 'open'; readonly session: EditorSession };

const OPENING: OpenState = { type: 'opening' };

async function resolveOpenState(pendingSession: Promise<EditorSession>): Promise<OpenState> {
  try {
    return { type: 'open', session: await pendingSession };
  } catch (error) {
    return error instanceof LockedError ? { type: 'locked' } : { type: 'failed', error };
  }
}

/** Opens a session and closes it on unmount, even if it finishes opening after that. */
export function useEditorSession({ id, date }: EditorRoute): {
  state: OpenState;
  retry: () => void;
} {
  const { editor } = useJournal();
  const { isUnlocked } = useLockState();
  const [state, setState] = useState(OPENING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const pendingSession =
      id === NEW_ENTRY_ID ? editor.openNewEntry(date) : editor.openExistingEntry(id);
    void resolveOpenState(pendingSession).then((nextState) => {
      if (isCurrent) setState(nextState);
    });
    return () => {
      isCurrent = false;
      // Failures were already shown: by this hook for opening, and by useLeaveGuard for writing.
      pendingSession.then((session) => session.close()).catch(() => undefined);
    };
  }, [editor, id, date, attemptCount]);

  function retry(): void {
    setState(OPENING);
    setAttemptCount((count) => count + 1);
  }

  if (state.type === 'locked' && isUnlocked) retry();

  return { state, retry };
}
