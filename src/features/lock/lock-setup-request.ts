import { router } from 'expo-router';

let closeListeners: (() => void)[] = [];

/** Opens Lock Setup above the current screen. Resolves when it closes, with or without a lock. */
export function openLockSetup(): Promise<void> {
  if (closeListeners.length === 0) router.push('/lock-setup');
  return new Promise((resolve) => closeListeners.push(resolve));
}

export function notifyLockSetupClosed(): void {
  const listeners = closeListeners;
  closeListeners = [];
  for (const listener of listeners) listener();
}
