import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { EntrySummary, ListCursor } from '@/core/lists/entry-list-repository';

import { usePagedSummaries } from './use-paged-summaries';

const PAGE_SIZE = 2;
const PAGE_COUNT = 20;

function createSummary(createdAt: number): EntrySummary {
  return { id: `entry-${createdAt}`, createdAt } as EntrySummary;
}

/** `storedSummaries` stands in for the table. It is sorted by `createdAt`, with gaps of 10. */
async function renderList() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const storedSummaries = Array.from({ length: PAGE_SIZE * PAGE_COUNT }, (_, index) =>
    createSummary(10 * (index + 1)),
  );
  const loadPage = jest.fn(async (after: ListCursor | null) => {
    const remaining = storedSummaries.filter(
      ({ createdAt }) => createdAt > (after?.createdAt ?? 0),
    );
    const nextCursor = remaining.length > PAGE_SIZE ? remaining[PAGE_SIZE - 1] : null;
    return { summaries: remaining.slice(0, PAGE_SIZE), nextCursor };
  });
  const { result } = await renderHook(() => usePagedSummaries({ queryKey: ['list'], loadPage }), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });

  async function runUntilIdle(action: () => unknown): Promise<void> {
    await act(async () => void action());
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await act(() => jest.runOnlyPendingTimersAsync());
  }

  await runUntilIdle(() => undefined);
  return {
    result,
    loadPage,
    storedSummaries,
    runUntilIdle,
    startRefresh: () => void queryClient.invalidateQueries(),
    refresh: () => runUntilIdle(() => queryClient.invalidateQueries()),
    getLoadedSummaries: () => result.current.rows?.flatMap((row) => row.summary ?? []),
  };
}

async function renderListAtPage(pageIndex: number) {
  const list = await renderList();
  while (list.result.current.hasNextPage) {
    await list.runUntilIdle(list.result.current.requestNextPage);
  }
  await list.runUntilIdle(() => list.result.current.setVisiblePageIndex(pageIndex));
  return list;
}

beforeEach(() => jest.useFakeTimers());

describe('usePagedSummaries', () => {
  it('loads only the first page until more is requested', async () => {
    const list = await renderList();

    expect(list.loadPage).toHaveBeenCalledTimes(1);
  });

  it('loads every row once, in order', async () => {
    const list = await renderListAtPage(0);

    expect(list.getLoadedSummaries()).toEqual(list.storedSummaries);
  });

  it('reads five pages in a refresh, however many are loaded', async () => {
    const list = await renderListAtPage(10);
    list.loadPage.mockClear();

    await list.refresh();

    expect(list.loadPage).toHaveBeenCalledTimes(5);
  });

  it('keeps the index of a visible row through a refresh', async () => {
    const list = await renderListAtPage(10);

    await list.refresh();

    expect(list.result.current.rows?.[20].summary).toEqual(list.storedSummaries[20]);
  });

  it('drops the content of the pages that a refresh skips', async () => {
    const list = await renderListAtPage(10);

    await list.refresh();

    expect(list.getLoadedSummaries()).toEqual(list.storedSummaries.slice(16, 26));
  });

  it('reads a skipped page, with its changes, when it comes into view', async () => {
    const list = await renderListAtPage(10);
    list.storedSummaries.splice(1, 0, createSummary(15));
    await list.refresh();

    await list.runUntilIdle(() => list.result.current.setVisiblePageIndex(0));

    expect(list.getLoadedSummaries()).toEqual(list.storedSummaries.slice(0, 6));
  });

  it('finishes a refresh before it loads a page requested meanwhile', async () => {
    const list = await renderList();
    list.storedSummaries.shift();

    await list.runUntilIdle(() => {
      list.startRefresh();
      list.result.current.requestNextPage();
    });

    await waitFor(() =>
      expect(list.getLoadedSummaries()).toEqual(list.storedSummaries.slice(0, 4)),
    );
  });

  it('retries only the page that failed', async () => {
    const list = await renderList();
    list.loadPage.mockRejectedValueOnce(new Error('Read failed'));
    await list.runUntilIdle(list.result.current.requestNextPage);
    list.loadPage.mockClear();

    await list.runUntilIdle(list.result.current.retry);

    expect(list.loadPage.mock.calls.map(([after]) => after)).toEqual([list.storedSummaries[1]]);
  });
});
