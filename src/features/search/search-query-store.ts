import { create } from 'zustand';

import type { SearchQuery } from '@/core/search/search-service';

/** The Search tab's query. It is not a route parameter, because it holds journal content. */
export const useSearchQueryStore = create<SearchQuery>(() => ({ text: '', scope: 'titles' }));

export function updateSearchQuery(changes: Partial<SearchQuery>): void {
  useSearchQueryStore.setState(changes);
}

/** The `#` makes a tag of one character long enough to search for. */
export function setTagQuery(tag: string): void {
  updateSearchQuery({ text: `#${tag}`, scope: 'titles' });
}
