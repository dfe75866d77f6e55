import { useJournal } from '@/shared/contexts/journal-context';
import { confirmAction, runWithProgress, showError, showToast } from '@/shared/feedback/feedback';

import { formatProtectedCounts } from '../protected-counts';
import { useUnlock } from '../use-unlock';

function confirmRemoval(countsText: string | null): Promise<boolean> {
  const hasProtectedContent = countsText !== null;
  return confirmAction({
    title: 'Remove the lock?',
    message: hasProtectedContent
      ? `This decrypts ${countsText}. Anyone who can open the app will be able to read your whole journal.`
      : 'No entries are protected. You can set up a new lock at any time.',
    confirmLabel: hasProtectedContent ? 'Decrypt all and remove lock' : 'Remove lock',
    icon: 'lock_open',
    isDestructive: true,
  });
}

/** Returns a function that asks for the secret and for consent, then decrypts every entry. */
export function useRemoveLock(): () => Promise<void> {
  const { lock } = useJournal();
  const { confirmSecret, runUnlocked } = useUnlock();

  async function removeLock(): Promise<void> {
    if (!(await confirmSecret())) return;
    if (!(await confirmRemoval(formatProtectedCounts(await lock.countProtectedEntries())))) return;
    const isRemoved = await runUnlocked(() =>
      runWithProgress({ title: 'Removing the lock', icon: 'lock_open' }, (onProgress) =>
        lock.removeLock(onProgress),
      ),
    );
    if (isRemoved) showToast('Lock removed');
  }

  return () => removeLock().catch((error: unknown) => showError('Couldn’t remove the lock', error));
}
