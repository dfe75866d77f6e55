import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '@/shared/contexts/platform-context';
import { dismissAll, showToast } from '@/shared/feedback/feedback';

import { PrivacyOverlay } from './privacy-overlay';
import { UnlockSheet } from './unlock-sheet';
import { useLockListener } from './use-lock-listener';
import { useHasProtectedScreen } from './use-protected-screen';

/** A screen stays visible after it unmounts, until the native stack's exit transition ends. */
const CAPTURE_RELEASE_DELAY_MS = 600;

/** Mounted once at the root. It is the only caller of the capture guard, which keeps no count. */
export function LockHost(): ReactElement {
  const { screenCaptureGuard } = usePlatform();
  const hasProtectedScreen = useHasProtectedScreen();

  useEffect(() => {
    if (hasProtectedScreen) {
      screenCaptureGuard
        .setCaptureBlocked(true)
        .catch(() => showToast('Screenshots couldn’t be blocked on this screen'));
      return;
    }
    const timeoutId = setTimeout(() => {
      // On failure, capture stays blocked, which is safe.
      screenCaptureGuard.setCaptureBlocked(false).catch(() => undefined);
    }, CAPTURE_RELEASE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [screenCaptureGuard, hasProtectedScreen]);

  // A dialog, a toast or the keyboard's suggestions can quote protected content.
  useLockListener(() => {
    dismissAll();
    Keyboard.dismiss();
  });

  return (
    <>
      <UnlockSheet />
      <PrivacyOverlay />
    </>
  );
}
