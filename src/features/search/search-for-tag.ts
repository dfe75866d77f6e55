import { router } from 'expo-router';

import { setTagQuery } from './search-query-store';

/** Leaves the current stack screen and searches for `tag`. */
export function searchForTag(tag: string): void {
  setTagQuery(tag);
  router.dismissTo('/search');
}
