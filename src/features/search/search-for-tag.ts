import { useRouter } from 'expo-router';

import { updateSearchQuery } from './search-query-store';

/** Returns a function that leaves the current stack screen and searches for `tag`. */
export function useSearchForTag(): (tag: string) => void {
  const router = useRouter();
  return (tag) => {
    updateSearchQuery({ text: `#${tag}`, scope: 'titles' });
    router.dismissTo('/search');
  };
}
