import { create } from 'zustand';

import type { SecretKind } from '@/core/lock/lock-types';

export interface UnlockRequest {
  readonly id: number;
  readonly secretKind: SecretKind;
  /** 'confirm' asks for the secret before a change to the lock, even while unlocked. */
  readonly purpose: 'unlock' | 'confirm';
}

interface UnlockRequestState {
  /** The latest request. It outlives its result so that the sheet can animate out. */
  readonly request: UnlockRequest | null;
  readonly resultListeners: readonly ((isAccepted: boolean) => void)[];
}

export const useUnlockRequestStore = create<UnlockRequestState>(() => ({
  request: null,
  resultListeners: [],
}));

/** Opens the Unlock sheet, or joins the open one. Resolves to whether the secret was accepted. */
export function openUnlockRequest(options: Omit<UnlockRequest, 'id'>): Promise<boolean> {
  return new Promise((resolve) => {
    useUnlockRequestStore.setState(({ request, resultListeners }) => ({
      request: resultListeners.length > 0 ? request : { ...options, id: (request?.id ?? 0) + 1 },
      resultListeners: [...resultListeners, resolve],
    }));
  });
}

export function resolveUnlockRequest(isAccepted: boolean): void {
  const { resultListeners } = useUnlockRequestStore.getState();
  useUnlockRequestStore.setState({ resultListeners: [] });
  for (const listener of resultListeners) listener(isAccepted);
}
