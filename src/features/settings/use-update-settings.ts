import type { Settings } from '@/core/settings/settings-types';
import { useJournal } from '@/shared/contexts/journal-context';
import { showError } from '@/shared/feedback/feedback';

/** Returns a function that stores `changes` and reports a failure in a dialog. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useJournal();
  return (changes) =>
    settings
      .updateSettings(changes)
      .catch((error) => showError('Couldn’t save the setting', error));
}
