import { useRouter } from 'expo-router';

import { setTagQuery } from './search-query-store';

/** Returns a function that leaves the current stack screen and searches for `tag`. */
export function useSearchForTag(): (tag: string) => void {
  const router = useRouter();
  return (tag) => {
    setTagQuery(tag);
    router.dismissTo('/search');
  };
}
