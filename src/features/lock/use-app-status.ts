import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { AppStatus } from '@/core/lifecycle/app-lifecycle';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getAppStatus(): AppStatus {
  const { currentState } = AppState;
  return currentState === 'inactive' || currentState === 'background' ? currentState : 'active';
}

export function useAppStatus(): AppStatus {
  return useSyncExternalStore(subscribeToAppState, getAppStatus);
}
