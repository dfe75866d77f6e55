import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { usePlatform } from '@/shared/contexts/platform-context';
import { dismissAll, showToast } from '@/shared/feedback/feedback';

import { PrivacyOverlay } from './privacy-overlay';
import { UnlockSheet } from './unlock-sheet';
import { useLockListener } from './use-lock-listener';
import { useHasProtectedScreen } from './use-protected-screen';

/** Mounted once at the root. It is the only caller of the capture guard, which keeps no count. */
export function LockHost(): ReactElement {
  const { screenCaptureGuard } = usePlatform();
  const hasProtectedScreen = useHasProtectedScreen();

  useEffect(() => {
    screenCaptureGuard.setCaptureBlocked(hasProtectedScreen).catch(() => {
      if (hasProtectedScreen) showToast('Screenshots couldn’t be blocked on this screen');
    });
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
