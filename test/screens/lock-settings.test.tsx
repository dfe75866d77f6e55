import { renderApp, type RenderedApp } from '../support/render-app';

import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_SECRET } from '../support/builders';
import {
  createProtectedDevice,
  drawPattern,
  fillNewPassword,
  findPasswordField,
  leaveAndReturn,
  PATTERN_SECRET,
  PROTECTED_TITLE,
  queryUnlockPrompt,
  submitPassword,
} from '../support/lock-steps';
import { pressButton } from '../support/screen-steps';
import { launchJournal } from '../support/test-journal';

async function drawNewPattern(app: RenderedApp, pattern: string, confirmation = pattern) {
  await app.user.press(await screen.findByRole('radio', { name: 'Pattern' }));
  await drawPattern(app, pattern);
  await drawPattern(app, confirmation);
}

async function renderUnlockedApp(url: string) {
  const { device, entryId } = await createProtectedDevice();
  const app = await renderApp({ device, url });
  await act(() => app.journal.lock.unlock(TEST_SECRET.value));
  return { app, entryId };
}

/** Restarts the app's services and opens the entry with `secretValue`. */
async function readTitleAfterRestart(app: RenderedApp, secretValue: string, entryId: string) {
  await screen.unmount();
  const journal = await launchJournal(app.device);
  await journal.lock.unlock(secretValue);
  return (await journal.entries.loadEntry(entryId)).content.title;
}

describe('Lock Setup', () => {
  test('is reached from Settings, and returns with the password set', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressButton(app, /Lock.*Not set up/);
    await pressButton(app, 'Set up lock');

    await fillNewPassword(app, 'correct horse');
    await pressButton(app, 'Set lock');

    expect(await screen.findByRole('heading', { name: 'Unlocked' })).toBeOnTheScreen();
    expect(app.journal.lock.getState().kind).toBe('password');
  });

  test('warns about a forgotten secret, a weak pattern and what stays visible', async () => {
    await renderApp({ url: '/lock-setup' });

    expect(await screen.findByText(/forgotten password cannot be recovered/)).toBeOnTheScreen();
    expect(screen.getByText('A password is stronger than a pattern.')).toBeOnTheScreen();
    expect(screen.getByText(/date and category stay visible/)).toBeOnTheScreen();
  });

  test.each([
    ['short', 'short', 'A password needs at least 6 characters.'],
    ['correct horse', 'correct house', 'The passwords don’t match.'],
  ])('refuses "%s" confirmed as "%s"', async (password, confirmation, expectedMessage) => {
    const app = await renderApp({ url: '/lock-setup' });

    await fillNewPassword(app, password, confirmation);
    await pressButton(app, 'Set lock');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(app.journal.lock.getState().kind).toBe('none');
  });

  test('"Show password" reveals the text and leaves autocorrect off', async () => {
    const app = await renderApp({ url: '/lock-setup' });
    expect(await findPasswordField()).toHaveProp('secureTextEntry', true);

    await app.user.press(screen.getAllByRole('button', { name: 'Show password' })[0]);

    expect(await findPasswordField()).toHaveProp('secureTextEntry', false);
    expect(await findPasswordField()).toHaveProp('autoCorrect', false);
  });

  test('typed passwords are cleared when the app goes to the background', async () => {
    const app = await renderApp({ url: '/lock-setup' });
    await fillNewPassword(app, 'correct horse');

    await leaveAndReturn(app);

    expect(await findPasswordField()).toHaveDisplayValue('');
  });

  test('a full disk is reported and sets no lock', async () => {
    const app = await renderApp({ url: '/lock-setup' });
    app.device.faults.isStorageFull = true;

    await fillNewPassword(app, 'correct horse');
    await pressButton(app, 'Set lock');

    expect(await screen.findByText('Not enough storage to save')).toBeOnTheScreen();
    expect(app.journal.lock.getState().kind).toBe('none');
  });

  test('a pattern that is drawn twice becomes the secret', async () => {
    const app = await renderApp({ url: '/lock-setup' });

    await drawNewPattern(app, '0-4-8-5');
    await pressButton(app, 'Set lock');

    await screen.findByText('Lock set');
    expect(await act(() => app.journal.lock.unlock('0-4-8-5'))).toBe('unlocked');
  });

  test('a different second pattern cannot be set', async () => {
    const app = await renderApp({ url: '/lock-setup' });

    await drawNewPattern(app, '0-4-8-5', '0-4-8-7');

    expect(screen.getByText('The patterns don’t match. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set lock' })).toBeDisabled();
  });
});

describe('changing the secret', () => {
  test('a direct link asks for the old secret, even while unlocked', async () => {
    await renderUnlockedApp('/lock-setup');

    expect(queryUnlockPrompt()).toHaveTextContent('Enter your current password');
    expect(screen.queryByLabelText('Confirm password')).toBeNull();
  });

  test('a wrong old secret does not lead to the form', async () => {
    const { app } = await renderUnlockedApp('/lock-setup');

    await submitPassword(app, 'wrong password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong password. Try again.');
    expect(screen.queryByLabelText('Confirm password')).toBeNull();
  });

  test('the old secret is asked for again after the app was in the background', async () => {
    const { app } = await renderUnlockedApp('/lock-setup');
    await submitPassword(app);
    await screen.findByLabelText('Confirm password');

    await leaveAndReturn(app);

    await waitFor(() => expect(queryUnlockPrompt()).toBeOnTheScreen());
    expect(screen.queryByLabelText('Confirm password')).toBeNull();
  });

  test('a password can be replaced by a pattern', async () => {
    const { app, entryId } = await renderUnlockedApp('/lock');
    await pressButton(app, /Change lock/);
    await submitPassword(app);

    await drawNewPattern(app, '0-4-8-5');
    await pressButton(app, 'Change lock');

    await screen.findByText('Lock changed');
    expect(await readTitleAfterRestart(app, '0-4-8-5', entryId)).toBe(PROTECTED_TITLE);
  });

  test('a pattern can be replaced by a password', async () => {
    const { device, entryId } = await createProtectedDevice({ secret: PATTERN_SECRET });
    const app = await renderApp({ device, url: '/lock-setup' });
    await drawPattern(app, PATTERN_SECRET.value);

    await fillNewPassword(app, 'battery staple');
    await pressButton(app, 'Change lock');

    await screen.findByText('Lock changed');
    expect(await readTitleAfterRestart(app, 'battery staple', entryId)).toBe(PROTECTED_TITLE);
  });
});

describe('the Lock screen', () => {
  test('"Lock now" locks the journal', async () => {
    const { app } = await renderUnlockedApp('/lock');

    await pressButton(app, 'Lock now');

    expect(screen.getByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
    expect(app.journal.lock.getState().isUnlocked).toBe(false);
  });

  test('removing the lock asks for the secret, even while unlocked', async () => {
    const { app } = await renderUnlockedApp('/lock');

    await pressButton(app, /Remove lock/);

    expect(queryUnlockPrompt()).toHaveTextContent('Enter your current password');
  });

  test('the lock stays when the user declines to decrypt the entries', async () => {
    const { app } = await renderUnlockedApp('/lock');
    await pressButton(app, /Remove lock/);
    await submitPassword(app);
    await screen.findByText(/This decrypts 1 protected entry/);

    await pressButton(app, 'Cancel');

    expect(app.journal.lock.getState().kind).toBe('password');
  });

  test('removing the lock decrypts every entry', async () => {
    const { app } = await renderUnlockedApp('/lock');
    await pressButton(app, /Remove lock/);
    await submitPassword(app);

    await pressButton(app, 'Decrypt all and remove lock');

    expect(await screen.findByRole('button', { name: 'Set up lock' })).toBeOnTheScreen();
    expect(await app.device.executeSql('SELECT title, isProtected FROM Entry')).toEqual([
      { title: PROTECTED_TITLE, isProtected: 0 },
    ]);
  });

  test('a forgotten secret with nothing protected is reset without a typed confirmation', async () => {
    const { journal, device, entryId } = await createProtectedDevice();
    await journal.entries.deleteEntry(entryId);
    const app = await renderApp({ device, url: '/lock' });

    await pressButton(app, /Forgot your password/);
    await pressButton(app, 'Remove lock');

    expect(await screen.findByRole('button', { name: 'Set up lock' })).toBeOnTheScreen();
  });
});
