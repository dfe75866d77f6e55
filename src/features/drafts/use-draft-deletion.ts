import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { EntrySummary } from '@/core/lists/entry-list-repository';
import { useUnlock } from '@/features/lock/use-unlock';
import { useJournal } from '@/shared/contexts/journal-context';
import { showError, showToast } from '@/shared/feedback/feedback';

interface DraftDeletion {
  readonly hiddenDraftIds: readonly string[];
  /** Hides the draft and offers Undo. */
  readonly requestDeletion: (draft: EntrySummary) => Promise<void>;
}

/** A draft is deleted only when its Undo toast expires, or when the screen loses focus. */
export function useDraftDeletion(): DraftDeletion {
  const { entries } = useJournal();
  const { requestUnlock, runUnlocked } = useUnlock();
  const [hiddenDraftIds, setHiddenDraftIds] = useState<readonly string[]>([]);
  const expireToastRef = useRef<() => void>(null);

  useFocusEffect(useCallback(() => () => expireToastRef.current?.(), []));

  function showDraft(draftId: string): void {
    setHiddenDraftIds((ids) => ids.filter((id) => id !== draftId));
  }

  async function deleteDraft(draftId: string): Promise<void> {
    try {
      const isDeleted = await runUnlocked(() => entries.deleteEntry(draftId));
      if (!isDeleted) showDraft(draftId);
    } catch (error) {
      showDraft(draftId);
      await showError('Couldn’t delete the draft', error);
    }
  }

  async function requestDeletion({ id, isProtected }: EntrySummary): Promise<void> {
    if (isProtected && !(await requestUnlock())) return;
    setHiddenDraftIds((ids) => [...ids, id]);
    expireToastRef.current = showToast('Draft deleted', {
      onUndo: () => showDraft(id),
      onExpire: () => void deleteDraft(id),
    });
  }

  return { hiddenDraftIds, requestDeletion };
}
