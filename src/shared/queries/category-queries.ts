import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Category, CategoryCounts } from '@/core/categories/category-types';

import { useJournal } from '../contexts/journal-context';

/** Every category, sorted by name. */
export function useCategories(): UseQueryResult<Category[]> {
  const { categories } = useJournal();
  return useQuery({ queryKey: ['categories'], queryFn: () => categories.listCategories() });
}

export function useCategoryCounts(): UseQueryResult<CategoryCounts> {
  const { categories } = useJournal();
  return useQuery({
    queryKey: ['categories', 'counts'],
    queryFn: () => categories.countEntriesByCategory(),
  });
}
