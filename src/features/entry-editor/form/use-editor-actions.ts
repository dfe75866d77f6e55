import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { EditorSession } from '@/core/editor/editor-types';
import type { EntryContent } from '@/core/entries/entry-types';
import { getUserMessage } from '@/core/errors';
import { confirmAction, showToast } from '@/shared/feedback/feedback';
import { playHaptic } from '@/shared/haptics';
import { useExclusiveTask } from '@/shared/hooks/use-exclusive-task';
import { useSessionState } from '@/shared/hooks/use-session-state';
import { goBack } from '@/shared/navigation';

import { discardDraft } from '../discard-draft';

interface EditorActions {
  readonly isBusy: boolean;
  /** Why the last action failed. Null once the content has changed since. */
  readonly failureMessage: string | null;
  readonly saveEntry: () => Promise<void>;
  readonly saveAsDraft: () => Promise<void>;
  readonly discard: () => Promise<void>;
}

function confirmDiscard(isEditingSavedEntry: boolean): Promise<boolean> {
  return confirmAction({
    title: isEditingSavedEntry ? 'Discard your changes?' : 'Discard this entry?',
    message: isEditingSavedEntry
      ? 'The saved entry stays as it was.'
      : 'Its text, photos and canvas pages will be deleted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    icon: 'delete',
    isDestructive: true,
  });
}

/** The three actions that end a session. Each leaves the editor when it succeeds. */
export function useEditorActions(session: EditorSession): EditorActions {
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<{ message: string; content: EntryContent | null } | null>(
    null,
  );
  const failureMessage = useSessionState(session, ({ content }) =>
    failure !== null && failure.content === content ? failure.message : null,
  );

  function leaveEditor(): void {
    Keyboard.dismiss();
    goBack();
  }

  async function saveAndLeave(save: () => Promise<unknown>, successMessage: string): Promise<void> {
    // The screen still receives taps while it animates out.
    if (session.getState().isClosed) return;
    setFailure(null);
    try {
      await save();
    } catch (error) {
      playHaptic('error');
      const message = getUserMessage(error, 'Couldn’t save. What you wrote is still here.');
      setFailure({ message, content: session.getState().content });
      return;
    }
    leaveEditor();
    playHaptic('success');
    showToast(successMessage);
  }

  async function saveEntry(): Promise<void> {
    await runTask(() => saveAndLeave(() => session.saveEntry(), 'Entry saved'));
  }

  async function saveAsDraft(): Promise<void> {
    await runTask(() => saveAndLeave(() => session.saveAsDraft(), 'Draft saved'));
  }

  async function discard(): Promise<void> {
    if (!(await confirmDiscard(session.sourceEntryId !== null))) return;
    await discardDraft(session);
    leaveEditor();
  }

  return { isBusy: isRunning, failureMessage, saveEntry, saveAsDraft, discard };
}
