import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { EntryListRepository, EntrySummary } from '@/core/lists/entry-list-repository';
import type { LocalDate } from '@/core/local-date';
import { useJournal } from '@/shared/contexts/journal-context';

export interface HomeData {
  readonly recentEntries: readonly EntrySummary[];
  readonly todayEntryCount: number;
  /** The latest entry with today's date in an earlier year. */
  readonly onThisDayEntry: EntrySummary | null;
  readonly onThisDayCount: number;
}

async function loadHomeData(lists: EntryListRepository, today: LocalDate): Promise<HomeData> {
  const [recentEntries, todayEntryCount, onThisDayPage, onThisDayCount] = await Promise.all([
    lists.listRecentEntries(),
    lists.countEntries({ type: 'date', entryDate: today }),
    lists.listEntries({ type: 'onThisDay', today }, null),
    lists.countEntries({ type: 'onThisDay', today }),
  ]);
  const onThisDayEntry = onThisDayPage.summaries[0] ?? null;
  return { recentEntries, todayEntryCount, onThisDayEntry, onThisDayCount };
}

/** One query, so that the sections appear together and do not shift each other. */
export function useHomeData(today: LocalDate): UseQueryResult<HomeData> {
  const { lists } = useJournal();
  return useQuery({
    queryKey: ['entries', 'home', today],
    queryFn: () => loadHomeData(lists, today),
    placeholderData: keepPreviousData,
  });
}
