import { useSyncExternalStore } from 'react';

import { useJournal } from '@/shared/contexts/journal-context';

const POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The whole seconds until the next unlock attempt is accepted; 0 when there is no back-off. */
export function useBackoffSeconds(): number {
  const { lock } = useJournal();
  return useSyncExternalStore(subscribeToInterval, () =>
    Math.ceil(lock.getBackoffRemainingMs() / 1000),
  );
}
