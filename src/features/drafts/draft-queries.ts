import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedSummaries, type PagedSummaries } from '@/features/entry-list/use-paged-summaries';
import { useJournal } from '@/shared/contexts/journal-context';

// An autosave refreshes only the queries whose key starts with 'drafts'.

export function useDraftCount(): UseQueryResult<number> {
  const { lists } = useJournal();
  return useQuery({ queryKey: ['drafts', 'count'], queryFn: () => lists.countDrafts() });
}

export function useHasDraft(entryId: string): boolean {
  const { lists } = useJournal();
  const query = useQuery({
    queryKey: ['drafts', 'ofEntry', entryId],
    queryFn: () => lists.hasDraft(entryId),
  });
  return query.data ?? false;
}

export function useDraftList(): PagedSummaries {
  const { lists } = useJournal();
  return usePagedSummaries({
    queryKey: ['drafts', 'list'],
    loadPage: (after) => lists.listDrafts(after),
  });
}
