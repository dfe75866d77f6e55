import { renderApp } from './render-app';

import { screen, waitFor } from '@testing-library/react-native';

import { createTextPage } from './builders';
import {
  createProtectedDevice,
  PROTECTED_TITLE,
  queryUnlockPrompt,
  submitPassword,
} from './lock-steps';
import type { TestDeviceOptions } from './test-device';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Whether the title is in a text or an input of the view tree, covered or not. */
export function isTitleMounted(): boolean {
  return (
    screen.queryAllByText(PROTECTED_TITLE, INCLUDE_HIDDEN).length > 0 ||
    screen.queryAllByDisplayValue(PROTECTED_TITLE, INCLUDE_HIDDEN).length > 0
  );
}

export async function waitForUnlockPrompt(): Promise<void> {
  await waitFor(() => expect(queryUnlockPrompt()).toBeOnTheScreen());
}

/** `route` has ":id" in place of the protected entry's id. */
export async function openLockedRoute(route: string, deviceOptions?: TestDeviceOptions) {
  const entryValues = { pages: [createTextPage('On the canvas')] };
  const { device, entryId } = await createProtectedDevice({ ...deviceOptions, entryValues });
  return renderApp({ device, url: route.replace(':id', entryId) });
}

export async function openUnlockedRoute(route: string, deviceOptions?: TestDeviceOptions) {
  const app = await openLockedRoute(route, deviceOptions);
  await submitPassword(app);
  await waitFor(() => expect(screen.queryByText('Unlock your journal to open it.')).toBeNull());
  await app.advanceTime(1000);
  return app;
}
