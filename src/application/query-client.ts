import { QueryClient } from '@tanstack/react-query';

import type { ChangeScope } from '@/core/change-notifier';

/** All data is local: a query needs no network, and only a change to the journal makes it stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function refreshQueries(queryClient: QueryClient, scope: ChangeScope): void {
  const filters = scope === 'drafts' ? { queryKey: ['drafts'] } : {};
  // A screen that opens later must not start from stale rows, such as a title that is now protected.
  queryClient.removeQueries({ ...filters, predicate: (query) => query.getObserversCount() === 0 });
  // Invalidation alone would keep a first read that started before the change.
  void queryClient.cancelQueries(filters);
  void queryClient.invalidateQueries(filters);
}
