import { usePreventRemove } from 'expo-router';
import { useEffect } from 'react';

import type { EditorSession } from '@/core/editor/editor-types';
import { getUserMessage } from '@/core/errors';
import { chooseOption, confirmAction, showToast } from '@/shared/feedback/feedback';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { useSessionState } from '@/shared/hooks/use-session-state';

import { discardDraft } from './discard-draft';

/** The screen beneath the editor usually shows no drafts, so this says where the content is. */
function reportStoredDraft(session: EditorSession): void {
  if (session.getState().draftStatus.type === 'saved') showToast('Kept in Drafts');
}

/** Resolves to false if the write failed and the user chose to keep editing. */
async function closeOrDiscard(session: EditorSession): Promise<boolean> {
  try {
    await session.close();
    reportStoredDraft(session);
    return true;
  } catch (error) {
    const choice = await chooseOption({
      title: getUserMessage(error, 'Your draft couldn’t be saved'),
      message: 'Retry to keep what you wrote. Discard deletes this draft and leaves the editor.',
      icon: 'warning',
      tone: 'danger',
      options: [
        { value: 'retry', label: 'Retry', variant: 'primary' },
        { value: 'discard', label: 'Discard', variant: 'destructive' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === null) return false;
    if (choice === 'retry') return closeOrDiscard(session);
    await discardDraft(session);
    return true;
  }
}

function confirmStoppingImport(): Promise<boolean> {
  return confirmAction({
    title: 'Stop adding photos?',
    message: 'The photos added so far stay in your draft.',
    confirmLabel: 'Stop and leave',
    cancelLabel: 'Keep editing',
    icon: 'photo_library',
  });
}

/** Defers the Back button, the iOS swipe and any other navigation until the draft is written. */
export function useLeaveGuard(session: EditorSession, isImportingPhotos: boolean): void {
  const isClosed = useSessionState(session, (state) => state.isClosed);
  const hasUnwrittenChanges = useSessionState(
    session,
    ({ draftStatus }) => draftStatus.type === 'pending' || draftStatus.type === 'failed',
  );
  const { runTask } = useExclusiveTask();
  const isGuarded = (hasUnwrittenChanges || isImportingPhotos) && !isClosed;

  // A draft that is already written needs no guard, and its session is still open on unmount.
  useEffect(
    () => () => {
      if (!session.getState().isClosed) reportStoredDraft(session);
    },
    [session],
  );

  usePreventRemove(isGuarded, ({ repeat }) => {
    void runTask(async () => {
      if (isImportingPhotos && !(await confirmStoppingImport())) return;
      if (await closeOrDiscard(session)) repeat();
    });
  });
}
