import { router } from 'expo-router';

/** A screen opened by a link has no history, so its Back button goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}
