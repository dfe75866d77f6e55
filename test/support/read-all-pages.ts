import type { EntrySummary, ListCursor, SummaryPage } from '@/core/lists/entry-list-repository';

/** Follows `nextCursor` from the first page to the last, and returns every summary in order. */
export async function readAllPages<Summary extends EntrySummary>(
  loadPage: (after: ListCursor | null) => Promise<SummaryPage<Summary>>,
): Promise<Summary[]> {
  const summaries: Summary[] = [];
  let cursor: ListCursor | null = null;
  do {
    const page: SummaryPage<Summary> = await loadPage(cursor);
    summaries.push(...page.summaries);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return summaries;
}
