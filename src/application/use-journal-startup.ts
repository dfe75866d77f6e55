import { useEffect, useState } from 'react';

import type { Journal } from '@/core/journal';
import { skiaImageRenderer } from '@/features/canvas/rendering/skia-image-renderer';

import type { AppDependencies } from './app-dependencies';
import { openJournal } from './open-journal';

type StartupResult =
  | { readonly status: 'ready'; readonly journal: Journal }
  | { readonly status: 'failed'; readonly error: unknown };

interface JournalStartup {
  /** Null until the first attempt ends. A failure stays here while it is being retried. */
  readonly result: StartupResult | null;
  readonly isRetrying: boolean;
  readonly retry: () => void;
}

/**
 * Android can destroy the activity and mount the app again in the same JavaScript runtime, as when
 * the text size changes. A second journal would clean up files that the first is still writing.
 */
const journalByDependencies = new WeakMap<AppDependencies, Promise<Journal>>();

async function startJournal(dependencies: AppDependencies): Promise<StartupResult> {
  const pendingJournal =
    journalByDependencies.get(dependencies) ??
    openJournal({ ...dependencies, imageRenderer: skiaImageRenderer });
  journalByDependencies.set(dependencies, pendingJournal);
  try {
    return { status: 'ready', journal: await pendingJournal };
  } catch (error) {
    journalByDependencies.delete(dependencies);
    return { status: 'failed', error };
  }
}

export function useJournalStartup(dependencies: AppDependencies): JournalStartup {
  const [result, setResult] = useState<StartupResult | null>(null);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    if (!isOpening) return;
    void startJournal(dependencies).then((newResult) => {
      setResult(newResult);
      setIsOpening(false);
    });
  }, [dependencies, isOpening]);

  return { result, isRetrying: isOpening && result !== null, retry: () => setIsOpening(true) };
}
