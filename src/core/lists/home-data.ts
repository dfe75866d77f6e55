import type { LocalDate } from '../local-date';
import type { EntryListRepository, EntrySummary } from './entry-list-repository';

export interface HomeData {
  readonly recentEntries: readonly EntrySummary[];
  readonly todayEntryCount: number;
  /** The latest entry with today's date in an earlier year. */
  readonly onThisDayEntry: EntrySummary | null;
  readonly onThisDayCount: number;
}

export async function loadHomeData(
  lists: EntryListRepository,
  today: LocalDate,
): Promise<HomeData> {
  const [recentEntries, todayEntryCount, onThisDayEntry, onThisDayCount] = await Promise.all([
    lists.listRecentEntries(),
    lists.countEntries({ type: 'date', entryDate: today }),
    lists.findLatestEntry({ type: 'onThisDay', today }),
    lists.countEntries({ type: 'onThisDay', today }),
  ]);
  return { recentEntries, todayEntryCount, onThisDayEntry, onThisDayCount };
}
