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

async function startJournal(dependencies: AppDependencies): Promise<StartupResult> {
  try {
    const journal = await openJournal({ ...dependencies, imageRenderer: skiaImageRenderer });
    return { status: 'ready', journal };
  } catch (error) {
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
