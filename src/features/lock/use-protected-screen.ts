import { useLayoutEffect } from 'react';
import { create } from 'zustand';

const useProtectedScreenCount = create<number>(() => 0);

/** While `isProtected`, LockHost blocks screen capture and covers the app when it is not active. */
export function useProtectedScreen(isProtected: boolean): void {
  useLayoutEffect(() => {
    if (!isProtected) return;
    useProtectedScreenCount.setState((count) => count + 1);
    return () => useProtectedScreenCount.setState((count) => count - 1);
  }, [isProtected]);
}

export function useHasProtectedScreen(): boolean {
  return useProtectedScreenCount((count) => count > 0);
}
