import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Journal } from '@/core/journal';
import { JournalContext } from '@/shared/contexts/journal-context';

import { createQueryClient, refreshQueries } from './query-client';

interface JournalProviderProps {
  readonly journal: Journal;
  readonly children: ReactNode;
}

/** Provides the journal, keeps queries in step with it and reports the app's status to it. */
export function JournalProvider({ journal, children }: JournalProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => journal.changes.subscribe((scope) => refreshQueries(queryClient, scope)),
    [journal, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' || status === 'inactive' || status === 'background') {
        journal.lifecycle.handleAppStatus(status);
      }
    });
    return () => {
      subscription.remove();
      // The journal outlives an Android activity, and no longer learns the app's status.
      journal.lock.lock();
    };
  }, [journal]);

  return (
    <JournalContext value={journal}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </JournalContext>
  );
}
