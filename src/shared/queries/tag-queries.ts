import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useJournal } from '../contexts/journal-context';

/** Names of the tags that contain `text`, most used first. */
export function useTagNames(text: string, maxCount: number): UseQueryResult<string[]> {
  const { tags } = useJournal();
  return useQuery({
    queryKey: ['tags', text, maxCount],
    queryFn: () => tags.listTagNames(text, maxCount),
    placeholderData: keepPreviousData,
    // `text` and the names can belong to an entry that is protected later.
    gcTime: 0,
  });
}
