import { router } from 'expo-router';

import type { EntrySummary } from '@/core/lists/entry-list-repository';
import { useUnlock } from '@/features/lock/use-unlock';

/** Opens a saved entry in Entry View and a draft in the editor, after the unlock if protected. */
export function useOpenEntry(): (summary: EntrySummary) => Promise<void> {
  const { requestUnlock } = useUnlock();
  return async function openEntry({ id, status, isProtected }) {
    if (isProtected && !(await requestUnlock())) return;
    router.navigate(status === 'draft' ? `/editor/${id}` : `/entry/${id}`);
  };
}
