import { renderApp } from '../support/render-app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createUnlockedJournal, saveTestEntry } from '../support/builders';
import {
  createProtectedDevice,
  leaveAndReturn,
  PROTECTED_TITLE,
  submitPassword,
} from '../support/lock-steps';
import { createMarkedValues, findPlaintextFields } from '../support/plaintext-scan';
import {
  isTitleMounted,
  openLockedRoute,
  openUnlockedRoute,
  waitForUnlockPrompt,
} from '../support/protected-routes';
import { pressButton } from '../support/screen-steps';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function queryOverlay() {
  return screen.queryByRole('img', { name: 'Journal hidden' });
}

describe.each([
  ['entry', '/entry/:id', () => screen.findByRole('heading', { name: PROTECTED_TITLE })],
  ['editor', '/editor/:id', () => screen.findByDisplayValue(PROTECTED_TITLE)],
  ['canvas', '/editor/:id/canvas', () => screen.findByRole('button', { name: 'Undo' })],
])('a protected %s', (_screenName, route, findContent) => {
  test('opened by a direct link shows the Unlock sheet, then its content', async () => {
    const app = await openLockedRoute(route);

    await waitForUnlockPrompt();
    expect(isTitleMounted()).toBe(false);
    await submitPassword(app);

    expect(await findContent()).toBeOnTheScreen();
  });

  test('shows the Unlock sheet after the background, then the same content', async () => {
    const app = await openUnlockedRoute(route);

    await leaveAndReturn(app);
    await waitForUnlockPrompt();
    expect(isTitleMounted()).toBe(false);
    await submitPassword(app);

    expect(await findContent()).toBeOnTheScreen();
  });

  test('goes Home when the Unlock sheet is cancelled', async () => {
    const app = await openUnlockedRoute(route);
    await leaveAndReturn(app);

    await pressButton(app, 'Close sheet');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test('blocks screen capture', async () => {
    const app = await openUnlockedRoute(route);

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });
});

describe('screen capture', () => {
  test('is blocked on the Unlock sheet', async () => {
    const app = await openLockedRoute('/');
    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(false);

    await pressButton(app, /^Protected entry/);

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });

  test('is blocked on Lock Setup', async () => {
    const app = await renderApp({ url: '/lock-setup' });

    await waitFor(() => expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true));
  });

  test('stays blocked in the background, after the protected content is gone', async () => {
    const app = await openUnlockedRoute('/entry/:id');

    await app.setAppStatus('background');
    await app.advanceTime(5000);

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });

  test('stays blocked when the editor closes over its entry, until the entry closes too', async () => {
    const app = await openUnlockedRoute('/entry/:id');
    await pressButton(app, 'Edit');
    await screen.findByDisplayValue(PROTECTED_TITLE);

    await pressButton(app, 'Back');
    await screen.findByRole('heading', { name: PROTECTED_TITLE });
    await app.advanceTime(1000);
    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
    await pressButton(app, 'Back');

    await waitFor(() => expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(false));
  });
});

describe('the privacy overlay', () => {
  test('covers a protected entry and its sheet in the app switcher', async () => {
    const app = await openUnlockedRoute('/entry/:id');
    await pressButton(app, 'More');

    await app.setAppStatus('inactive');

    expect(queryOverlay()).toBeOnTheScreen();
    expect(screen.queryByText(PROTECTED_TITLE)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Unprotect' })).toBeNull();
  });

  test('lifts without a prompt when the app was only inactive', async () => {
    const app = await openUnlockedRoute('/entry/:id');

    await app.setAppStatus('inactive');
    await app.setAppStatus('active');

    expect(await screen.findByRole('heading', { name: PROTECTED_TITLE })).toBeOnTheScreen();
  });

  test('does not cover a screen without protected content', async () => {
    const app = await openLockedRoute('/');

    await app.setAppStatus('inactive');

    expect(queryOverlay()).toBeNull();
  });

  test.each([
    [['inactive', 'background', 'inactive', 'active']],
    [['background', 'active']],
  ] as const)('no step of %j leaves the entry both mounted and uncovered', async (statuses) => {
    const app = await openUnlockedRoute('/entry/:id');

    for (const status of statuses) {
      await app.setAppStatus(status);

      expect(isTitleMounted() && queryOverlay() === null).toBe(false);
    }
    await waitFor(() => expect(queryOverlay()).toBeNull());
    expect(isTitleMounted()).toBe(false);
  });
});

describe('locking', () => {
  test('dismisses an open dialog', async () => {
    const app = await openUnlockedRoute('/entry/:id');
    await pressButton(app, 'More');
    await pressButton(app, 'Delete');
    await screen.findByRole('button', { name: 'Cancel' });

    await leaveAndReturn(app);
    await app.advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Cancel', ...INCLUDE_HIDDEN })).toBeNull();
  });

  test('dismisses the keyboard', async () => {
    const app = await openUnlockedRoute('/editor/:id');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await app.setAppStatus('background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('keeps what was typed in a protected editor just before', async () => {
    const app = await openUnlockedRoute('/editor/:id');
    await fireEvent.changeText(screen.getByLabelText('Body'), 'Not autosaved yet');

    await leaveAndReturn(app);
    await submitPassword(app);

    expect(await screen.findByDisplayValue('Not autosaved yet')).toBeOnTheScreen();
  });

  test('leaves no picture of an entry that was protected with its photos', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { ...createMarkedValues(1), pages: [] });
    const app = await renderApp({ device, url: `/entry/${entryId}` });
    await screen.findByRole('button', { name: /^Photo/ });
    expect(countMountedImages()).toBeGreaterThan(0);
    await pressButton(app, 'More');
    await pressButton(app, 'Protect');
    await submitPassword(app);
    await screen.findByText('Entry protected');

    await act(() => app.journal.lock.lock());

    await waitFor(() => expect(countMountedImages()).toBe(0));
    expect(findPlaintextFields(device, 1)).toEqual([]);
  });
});

function countMountedImages(): number {
  return screen.container.queryAll((element) => element.props.source !== undefined).length;
}

test('a truncated payload is shown as a damaged entry after the correct password', async () => {
  const { device, entryId } = await createProtectedDevice();
  await device.executeSql('UPDATE Entry SET cipherPayload = substr(cipherPayload, 1, 40)');
  const app = await renderApp({ device, url: `/entry/${entryId}` });

  await submitPassword(app);

  expect(await screen.findByRole('heading', { name: 'Damaged entry' })).toBeOnTheScreen();
});

test('leaving Lock Setup without a lock returns to the editor with nothing lost', async () => {
  const app = await renderApp({ url: '/editor/new' });
  await app.user.paste(await screen.findByLabelText('Title'), 'Beach day');
  await app.user.press(screen.getByRole('switch', { name: 'Protect' }));
  await screen.findByLabelText('Confirm password');

  await pressButton(app, 'Back');

  expect(await screen.findByDisplayValue('Beach day')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Protect' })).not.toBeChecked();
});
