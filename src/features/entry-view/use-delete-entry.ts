import { useState } from 'react';

import { useUnlock } from '@/features/lock/use-unlock';
import { useJournal } from '@/shared/contexts/journal-context';
import { confirmAction, showError, showToast } from '@/shared/feedback/feedback';
import { goBack } from '@/shared/navigation';

interface EntryDeletion {
  /** True from the confirmation until the screen closes, unless the deletion fails. */
  readonly isDeleting: boolean;
  /** Asks first, and leaves the screen afterwards. */
  readonly deleteEntry: () => Promise<void>;
}

export function useDeleteEntry(entryId: string): EntryDeletion {
  const { entries } = useJournal();
  const { runUnlocked } = useUnlock();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this entry?',
      message: 'Its text, photos and canvas pages will be deleted. This can’t be undone.',
      confirmLabel: 'Delete',
      icon: 'delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    const isDeleted = await runUnlocked(() => entries.deleteEntry(entryId)).catch(
      (error: unknown) => {
        void showError('Couldn’t delete this entry', error);
        return false;
      },
    );
    setIsDeleting(isDeleted);
    if (!isDeleted) return;
    goBack();
    showToast('Entry deleted');
  }

  return { isDeleting, deleteEntry };
}
