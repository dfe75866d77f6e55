import { createContext } from 'react';

import type { Journal } from '@/core/journal';

import { useRequiredContext } from './required-context';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  return useRequiredContext(JournalContext, 'JournalContext');
}
