import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadHomeData, type HomeData } from '@/core/lists/home-data';
import type { LocalDate } from '@/core/local-date';
import { useJournal } from '@/shared/contexts/journal-context';

/** One query, so that the sections appear together and do not shift each other. */
export function useHomeData(today: LocalDate): UseQueryResult<HomeData> {
  const { lists } = useJournal();
  return useQuery({
    queryKey: ['entries', 'home', today],
    queryFn: () => loadHomeData(lists, today),
    placeholderData: keepPreviousData,
  });
}
