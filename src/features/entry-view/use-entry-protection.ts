import { useUnlock } from '@/features/lock/use-unlock';
import { useJournal } from '@/shared/contexts/journal-context';
import { runWithProgress, showError, showToast } from '@/shared/feedback/feedback';
import { playHaptic } from '@/shared/haptics';

interface EntryProtection {
  readonly protectEntry: () => Promise<void>;
  readonly unprotectEntry: () => Promise<void>;
}

export function useEntryProtection(entryId: string): EntryProtection {
  const { entries } = useJournal();
  const { requestLockKey } = useUnlock();

  async function protectEntry(): Promise<void> {
    if (!(await requestLockKey())) return;
    try {
      await runWithProgress({ title: 'Protecting this entry', icon: 'lock' }, () =>
        entries.protectEntry(entryId),
      );
      playHaptic('success');
      showToast('Entry protected');
    } catch (error) {
      await showError('Couldn’t protect this entry', error);
    }
  }

  async function unprotectEntry(): Promise<void> {
    try {
      await runWithProgress({ title: 'Removing protection', icon: 'lock_open' }, () =>
        entries.unprotectEntry(entryId),
      );
      showToast('Protection removed');
    } catch (error) {
      await showError('Couldn’t unprotect this entry', error);
    }
  }

  return { protectEntry, unprotectEntry };
}
