import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureGuard } from '@/core/platform/system';
import { createTaskQueue } from '@/core/task-queue';

const MAX_BLUR_INTENSITY = 1;

// Android has no app switcher functions: its FLAG_SECURE already blanks the snapshot.
async function blockCapture(): Promise<void> {
  await preventScreenCaptureAsync();
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}

async function allowCapture(): Promise<void> {
  await allowScreenCaptureAsync();
  if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
}

export function createDeviceScreenCaptureGuard(): ScreenCaptureGuard {
  // Each change takes two native calls, which must not interleave with those of the next change.
  const queue = createTaskQueue();
  return {
    setCaptureBlocked: (isBlocked) => queue.enqueue(isBlocked ? blockCapture : allowCapture),
  };
}
