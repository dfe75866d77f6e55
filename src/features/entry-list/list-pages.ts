import type { EntrySummary, ListCursor, SummaryPage } from '@/core/lists/entry-list-repository';

/** A page whose rows were dropped in a refresh. It keeps its length, so the scroll offset holds. */
interface UnloadedPage {
  readonly rowCount: number;
  readonly nextCursor: ListCursor | null;
}

export type ListPage<Summary extends EntrySummary> = SummaryPage<Summary> | UnloadedPage;

export interface ListRow<Summary extends EntrySummary> {
  readonly key: string;
  readonly pageIndex: number;
  /** Null in an unloaded page. */
  readonly summary: Summary | null;
}

export function isUnloadedPage(page: ListPage<EntrySummary>): page is UnloadedPage {
  return 'rowCount' in page;
}

export function unloadPage(page: ListPage<EntrySummary>): UnloadedPage {
  if (isUnloadedPage(page)) return page;
  return { rowCount: page.summaries.length, nextCursor: page.nextCursor };
}

export function createListRows<Summary extends EntrySummary>(
  pages: readonly ListPage<Summary>[],
): ListRow<Summary>[] {
  return pages.flatMap((page, pageIndex): ListRow<Summary>[] => {
    if (!isUnloadedPage(page)) {
      return page.summaries.map((summary) => ({ key: summary.id, pageIndex, summary }));
    }
    return Array.from({ length: page.rowCount }, (_, rowIndex) => ({
      key: `${pageIndex}-${rowIndex}`,
      pageIndex,
      summary: null,
    }));
  });
}
