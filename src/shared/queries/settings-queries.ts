import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Settings } from '@/core/settings/settings-types';

import { useJournal } from '../contexts/journal-context';

export function useSettings(): UseQueryResult<Settings> {
  const { settings } = useJournal();
  return useQuery({ queryKey: ['settings'], queryFn: () => settings.getSettings() });
}
