import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DatedMood } from '@/core/lists/entry-list-repository';
import type { LocalDate } from '@/core/local-date';

import { useJournal } from '../contexts/journal-context';

/** One item for each saved entry in the inclusive range, oldest first. */
export function useDatedMoods(
  firstDate: LocalDate,
  lastDate: LocalDate,
): UseQueryResult<DatedMood[]> {
  const { lists } = useJournal();
  return useQuery({
    queryKey: ['entries', 'moods', firstDate, lastDate],
    queryFn: () => lists.listDatedMoods(firstDate, lastDate),
  });
}
