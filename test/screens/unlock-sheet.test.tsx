import { renderApp, restartApp } from '../support/render-app';

import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { Secret } from '@/core/lock/lock-types';

import { TEST_SECRET } from '../support/builders';
import {
  createProtectedDevice,
  drawPattern,
  findPasswordField,
  leaveAndReturn,
  PATTERN_SECRET,
  PROTECTED_TITLE,
  queryUnlockPrompt,
  submitPassword,
  submitWrongPasswords,
} from '../support/lock-steps';
import { nodeCrypto } from '../support/node-crypto';
import { pressButton } from '../support/screen-steps';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.mocked(Haptics.notificationAsync).mockClear();
  jest.mocked(Haptics.selectionAsync).mockClear();
});

async function openUnlockSheet(secret: Secret = TEST_SECRET, nativeCrypto?: object) {
  const { device } = await createProtectedDevice({ secret });
  const overrides = { nativeCrypto: { ...nodeCrypto, ...nativeCrypto } };
  const app = await renderApp({ device, overrides });
  await pressButton(app, /^Protected entry/);
  return app;
}

/** Submits the correct password. Its key derivation runs until `finishCheck` is called. */
async function startSlowCheck() {
  let resolveDelay = (): void => undefined;
  const delay = new Promise<void>((resolve) => (resolveDelay = resolve));
  const deriveKey = jest.fn(async (...parameters: Parameters<typeof nodeCrypto.deriveKey>) => {
    await delay;
    return nodeCrypto.deriveKey(...parameters);
  });
  const app = await openUnlockSheet(TEST_SECRET, { deriveKey });
  await submitPassword(app);

  async function finishCheck(): Promise<void> {
    await act(resolveDelay);
    await app.advanceTime(0);
  }
  return { app, deriveKey, finishCheck };
}

async function readFailedAttempts(app: Awaited<ReturnType<typeof renderApp>>) {
  return (await app.device.executeSql('SELECT failedAttempts FROM LockConfig'))[0].failedAttempts;
}

describe('with a password', () => {
  test('a wrong password is reported with a haptic, and the field is emptied', async () => {
    const app = await openUnlockSheet();

    await submitWrongPasswords(app, 1);

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong password. Try again.');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
    expect(await findPasswordField()).toHaveDisplayValue('');
  });

  test('an empty password is not counted as an attempt', async () => {
    const app = await openUnlockSheet();

    await pressButton(app, 'Unlock');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter your password.');
    expect(await readFailedAttempts(app)).toBe(0);
  });

  test('the countdown runs', async () => {
    const app = await openUnlockSheet();
    await submitWrongPasswords(app, 5);

    await app.advanceTime(12_250);

    expect(screen.getByRole('timer')).toHaveTextContent('Try again in 0:18');
  });

  test('the countdown shows again after a restart', async () => {
    const app = await openUnlockSheet();
    await submitWrongPasswords(app, 5);

    await pressButton(await restartApp(app), /^Protected entry/);

    expect(await screen.findByRole('heading', { name: 'Too many attempts' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  test('a typed password is cleared when the sheet closes', async () => {
    const app = await openUnlockSheet();
    await app.user.paste(await findPasswordField(), 'half typed');

    await pressButton(app, 'Close sheet');
    await pressButton(app, /^Protected entry/);

    expect(await findPasswordField()).toHaveDisplayValue('');
  });

  test('a typed password is cleared when the app goes to the background', async () => {
    const app = await openUnlockSheet();
    await app.user.paste(await findPasswordField(), 'half typed');

    await leaveAndReturn(app);

    expect(await findPasswordField()).toHaveDisplayValue('');
  });

  test('a second entry opens without a second prompt', async () => {
    const app = await openUnlockSheet();
    await submitPassword(app);
    await screen.findByRole('heading', { name: PROTECTED_TITLE });
    await pressButton(app, 'Back');

    await pressButton(app, /^Protected entry/);

    expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
  });
});

describe('during key derivation', () => {
  test('the Unlock button is busy, and a second press starts no second check', async () => {
    const { app, deriveKey } = await startSlowCheck();

    await pressButton(app, 'Unlock');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeBusy();
    expect(deriveKey).toHaveBeenCalledTimes(1);
  });

  test('leaving the app discards the unlock', async () => {
    const { app, finishCheck } = await startSlowCheck();

    await leaveAndReturn(app);
    await finishCheck();

    expect(app.journal.lock.getState().isUnlocked).toBe(false);
    await waitFor(() => expect(queryUnlockPrompt()).toBeOnTheScreen());
  });

  test('closing the sheet discards the unlock', async () => {
    const { app, finishCheck } = await startSlowCheck();

    await pressButton(app, 'Close sheet');
    await app.advanceTime(1000);
    await finishCheck();

    expect(app.journal.lock.getState().isUnlocked).toBe(false);
  });

  test('the JavaScript path shows its progress', async () => {
    const app = await openUnlockSheet();
    jest.spyOn(app.journal.lock, 'unlock').mockImplementation((_secretValue, onProgress) => {
      onProgress?.(0.4);
      return new Promise(() => undefined);
    });

    await submitPassword(app);

    const progressBar = screen.getByRole('progressbar', { name: 'Checking your password' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('with a pattern', () => {
  test('a stroke that crosses a dot without a sample on it opens the entry', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    await drawPattern(app, '0-8-5');

    expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
  });

  test('each dot of a stroke plays a haptic', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    await drawPattern(app, '0-1-2-5-8');

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(5);
  });

  test('a wrong pattern is reported and counted', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    await drawPattern(app, '0-1-2-5');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong pattern. Try again.');
    expect(await readFailedAttempts(app)).toBe(1);
  });

  test('fewer than four dots are not counted as an attempt', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    await drawPattern(app, '0-1-2');

    expect(screen.getByRole('alert')).toHaveTextContent('Connect at least 4 dots.');
    expect(await readFailedAttempts(app)).toBe(0);
  });

  test('five wrong patterns disable the grid', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    for (let index = 0; index < 5; index += 1) await drawPattern(app, '0-1-2-5');

    expect(screen.getByRole('timer')).toHaveTextContent('Try again in 0:30');
    expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(9);
  });

  test('a screen reader can select the dots one at a time', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);

    for (const name of ['Dot 1, top left', 'Dot 9, bottom right', 'Dot 6, middle right']) {
      await app.user.press(await screen.findByRole('checkbox', { name }));
    }
    expect(screen.getByRole('checkbox', { name: 'Dot 5, centre' })).toBeChecked();
    await pressButton(app, 'Done');

    expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
  });

  test('a stroke replaces a dot that was tapped by accident', async () => {
    const app = await openUnlockSheet(PATTERN_SECRET);
    await drawPattern(app, '2');

    await drawPattern(app, PATTERN_SECRET.value);

    expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
  });
});
