import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ProtectedCounts } from '@/core/lock/lock-types';
import { useJournal } from '@/shared/contexts/journal-context';
import { formatCount } from '@/shared/format/numbers';

export function useProtectedCounts(): UseQueryResult<ProtectedCounts> {
  const { lock } = useJournal();
  // The 'drafts' prefix makes an autosave invalidate the counts too.
  return useQuery({
    queryKey: ['drafts', 'protectedCounts'],
    queryFn: () => lock.countProtectedEntries(),
  });
}

/** Returns text such as "3 protected entries and 1 draft", or null when nothing is protected. */
export function formatProtectedCounts({ entryCount, draftCount }: ProtectedCounts): string | null {
  if (entryCount === 0 && draftCount === 0) return null;
  if (entryCount === 0) return formatCount(draftCount, 'protected draft', 'protected drafts');
  const entriesText = formatCount(entryCount, 'protected entry', 'protected entries');
  if (draftCount === 0) return entriesText;
  return `${entriesText} and ${formatCount(draftCount, 'draft', 'drafts')}`;
}
