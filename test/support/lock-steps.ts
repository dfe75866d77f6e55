import { act, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Secret } from '@/core/lock/lock-types';
import { getDotCenter } from '@/core/lock/pattern';

import { saveTestEntry, TEST_SECRET, type TestEntryValues } from './builders';
import type { RenderedApp } from './render-app';
import { pressButton } from './screen-steps';
import type { TestDeviceOptions } from './test-device';
import { createTestJournal } from './test-journal';

export const PROTECTED_TITLE = 'What Dad said';
export const PATTERN_SECRET: Secret = { kind: 'pattern', value: '0-4-8-5' };

interface ProtectedDeviceOptions extends TestDeviceOptions {
  readonly secret?: Secret;
  readonly entryValues?: TestEntryValues;
}

/** A device with a lock and one protected entry. The app starts locked on it. */
export async function createProtectedDevice(options: ProtectedDeviceOptions = {}) {
  const { journal, device } = await createTestJournal(options);
  await journal.lock.setUpLock(options.secret ?? TEST_SECRET);
  const values = { title: PROTECTED_TITLE, ...options.entryValues, isProtected: true };
  return { journal, device, entryId: await saveTestEntry(journal, values) };
}

export function findPasswordField() {
  // The Password option of Lock Setup has the same accessible name.
  return waitFor(() => {
    const field = screen.getAllByLabelText('Password').find(({ type }) => type === 'TextInput');
    if (!field) throw new Error('No text input is labelled "Password"');
    return field;
  });
}

export function queryUnlockPrompt() {
  return screen.queryByRole('heading', { name: /^(Enter|Draw) your/ });
}

/** Submits the prompt that is open, and lets the check finish. */
export async function submitPassword(app: RenderedApp, password = TEST_SECRET.value) {
  await app.user.paste(await findPasswordField(), password);
  await pressButton(app, /^(Unlock|Continue)$/);
  await app.advanceTime(0);
}

export async function submitWrongPasswords(app: RenderedApp, attemptCount: number): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await submitPassword(app, 'wrong password');
  }
}

export async function fillNewPassword(app: RenderedApp, password: string, confirmation = password) {
  const confirmationField = await screen.findByLabelText('Confirm password');
  await app.user.paste(await findPasswordField(), password);
  await app.user.paste(confirmationField, confirmation);
}

/** Draws one stroke with a touch sample on each listed dot, such as "0-4-8-5". */
export async function drawPattern(app: RenderedApp, encodedPattern: string): Promise<void> {
  const firstDot = await screen.findByRole('checkbox', { name: /^Dot 1/ });
  const cellSize = StyleSheet.flatten(firstDot.props.style).width;
  const points = encodedPattern.split('-').map((indexText) => {
    const { x, y } = getDotCenter(Number(indexText));
    return { x: x * cellSize, y: y * cellSize };
  });
  await act(() =>
    fireGestureHandler(getByGestureTestId('pattern-stroke'), [
      { ...points[0], state: State.BEGAN },
      ...points.map((point) => ({ ...point, state: State.ACTIVE })),
      { ...points.at(-1), state: State.END },
    ]),
  );
  await app.advanceTime(0);
}

/** Leaves the app as iOS reports it, and returns. */
export async function leaveAndReturn(app: RenderedApp): Promise<void> {
  await app.setAppStatus('inactive');
  await app.setAppStatus('background');
  await app.setAppStatus('active');
}
