import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type {
  EntryFilter,
  EntrySummary,
  ListCursor,
  SummaryPage,
} from '@/core/lists/entry-list-repository';
import { useJournal } from '@/shared/contexts/journal-context';

import {
  createListRows,
  isUnloadedPage,
  unloadPage,
  type ListPage,
  type ListRow,
} from './list-pages';

/** A refresh reads the visible page and this many on each side of it, and unloads the others. */
const REFRESH_PAGE_RADIUS = 2;

interface PageParam {
  readonly pageIndex: number;
  readonly after: ListCursor | null;
}

const FIRST_PAGE_PARAM: PageParam = { pageIndex: 0, after: null };

interface PagedSummariesOptions<Summary extends EntrySummary> {
  readonly queryKey: QueryKey;
  readonly loadPage: (
    after: ListCursor | null,
    signal: AbortSignal,
  ) => Promise<SummaryPage<Summary>>;
  readonly isEnabled?: boolean;
  /** Shows the rows of the previous `queryKey`, not a skeleton, while the new one loads. */
  readonly keepsPreviousResults?: boolean;
}

export interface PagedSummaries<Summary extends EntrySummary = EntrySummary> {
  /** Undefined until the first page has loaded. */
  readonly rows: readonly ListRow<Summary>[] | undefined;
  /** Whether `rows` belong to the previous `queryKey`. */
  readonly isPlaceholderData: boolean;
  readonly error: Error | null;
  /** True when `error` concerns the next page only, so that `rows` are still current. */
  readonly isNextPageError: boolean;
  readonly hasNextPage: boolean;
  readonly requestNextPage: () => void;
  readonly retry: () => void;
  /** The page on screen decides which pages a refresh reads. */
  readonly setVisiblePageIndex: (pageIndex: number) => void;
}

export function usePagedSummaries<Summary extends EntrySummary>({
  queryKey,
  loadPage,
  isEnabled = true,
  keepsPreviousResults = false,
}: PagedSummariesOptions<Summary>): PagedSummaries<Summary> {
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const [requestedPageKey, setRequestedPageKey] = useState<string | null>(null);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ client, pageParam, signal }): Promise<ListPage<Summary>> => {
      const { pageIndex, after } = pageParam;
      const cachedData = client.getQueryData<InfiniteData<ListPage<Summary>>>(queryKey);
      const cachedPage = cachedData?.pages[pageIndex];
      const isDistant = Math.abs(pageIndex - visiblePageIndex) > REFRESH_PAGE_RADIUS;
      return cachedPage && isDistant ? unloadPage(cachedPage) : loadPage(after, signal);
    },
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam: (lastPage, pages) =>
      lastPage.nextCursor && { pageIndex: pages.length, after: lastPage.nextCursor },
    enabled: isEnabled,
    placeholderData: keepsPreviousResults ? keepPreviousData : undefined,
    // Rows hold titles and excerpts, so they leave the cache with the screen that showed them.
    gcTime: 0,
  });
  const { data, error, isFetching, hasNextPage, refetch, fetchNextPage } = query;

  const pages = data?.pages ?? [];
  const adjacentPages = pages.slice(Math.max(0, visiblePageIndex - 1), visiblePageIndex + 2);
  const isNearUnloadedPage = adjacentPages.some(isUnloadedPage);
  const nextPageKey = hashKey([queryKey, pages.length]);
  const needsNextPage = hasNextPage && requestedPageKey === nextPageKey;
  // Waiting for the running fetch matters: a new one would cancel a refresh and keep stale rows.
  const canFetch = !isFetching && error === null;

  useEffect(() => {
    if (!canFetch) return;
    if (isNearUnloadedPage) void refetch();
    else if (needsNextPage) void fetchNextPage();
  }, [canFetch, isNearUnloadedPage, needsNextPage, data, refetch, fetchNextPage]);

  return {
    rows: data && createListRows(data.pages),
    isPlaceholderData: query.isPlaceholderData,
    error,
    isNextPageError: query.isFetchNextPageError,
    hasNextPage,
    requestNextPage: () => setRequestedPageKey(hasNextPage ? nextPageKey : null),
    retry: () => void (query.isFetchNextPageError ? fetchNextPage() : refetch()),
    setVisiblePageIndex,
  };
}

export function useFilteredEntries(
  filter: EntryFilter,
  options: Pick<PagedSummariesOptions<EntrySummary>, 'keepsPreviousResults'> = {},
): PagedSummaries {
  const { lists } = useJournal();
  return usePagedSummaries({
    queryKey: ['entries', 'list', filter],
    loadPage: (after) => lists.listEntries(filter, after),
    ...options,
  });
}
