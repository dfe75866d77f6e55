import { router } from 'expo-router';

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen opened by a link has no history, so its Back button goes Home. */
export function useGoBack(): () => void {
  return goBack;
}
