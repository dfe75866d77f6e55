import { renderApp, restartApp } from '../support/render-app';

import { act, screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { THEMES } from '@/shared/theme/colors';

import { createUnlockedJournal, saveTestEntry, TEST_SECRET } from '../support/builders';
import { createTestDevice } from '../support/test-device';
import { createTestJournal } from '../support/test-journal';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const EMPTY_JOURNAL_MESSAGE = /Your journal is empty/;

beforeEach(() => {
  jest.mocked(hideSplashScreen).mockClear();
  jest.mocked(setBackgroundColorAsync).mockClear();
});

function createUnreadableDevice() {
  const device = createTestDevice();
  device.beforeDatabaseRead = () => Promise.reject(new Error('file is not a database'));
  return device;
}

describe('startup', () => {
  it('hides the splash screen once the journal is open', async () => {
    await renderApp();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('uses the stored appearance from the first frame', async () => {
    const { journal, device } = await createTestJournal();
    await journal.settings.updateSettings({ appearance: 'dark' });

    await renderApp({ device });

    expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([
      [THEMES.dark.colors.background],
    ]);
  });

  it('shows the entries of the previous launch', async () => {
    const app = await renderApp();
    await act(() => saveTestEntry(app.journal, { title: 'Beach day' }));

    await restartApp(app);

    expect(await screen.findByText('Beach day')).toBeOnTheScreen();
  });
});

describe('a journal that cannot be opened', () => {
  it('replaces the splash screen with the reason', async () => {
    await renderApp({ device: createUnreadableDevice() });

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be read/);
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('opens on Retry once the fault is gone', async () => {
    const { device, user } = await renderApp({ device: createUnreadableDevice() });
    device.beforeDatabaseRead = () => undefined;

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(EMPTY_JOURNAL_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  afterEach(() => {
    jest.mocked(console.error).mockRestore();
  });

  it('shows the error screen, whose Retry returns to the app', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { device, journal } = await createTestJournal();
    await saveTestEntry(journal, { title: 'Beach day' });
    await device.executeSql("UPDATE Entry SET entryDate = 'not a date'");
    const { user } = await renderApp({ device });
    await screen.findByText('Something went wrong');
    await device.executeSql("UPDATE Entry SET entryDate = '2027-01-10'");

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Beach day')).toBeOnTheScreen();
  });
});

it('refreshes the open screen when the journal changes', async () => {
  const app = await renderApp();
  await screen.findByText(EMPTY_JOURNAL_MESSAGE);

  await act(() => saveTestEntry(app.journal, { title: 'Beach day' }));

  expect(await screen.findByText('Beach day')).toBeOnTheScreen();
});

it('locks the journal when the app goes to the background', async () => {
  const { device } = await createUnlockedJournal();
  const app = await renderApp({ device });
  await act(() => app.journal.lock.unlock(TEST_SECRET.value));
  expect(app.journal.lock.getState().isUnlocked).toBe(true);

  await app.setAppStatus('background');

  expect(app.journal.lock.getState().isUnlocked).toBe(false);
});

describe('links', () => {
  it('leads from an unknown link to Home', async () => {
    const { user } = await renderApp({ url: '/no-such-screen' });

    await user.press(await screen.findByRole('button', { name: 'Go to Home' }));

    expect(await screen.findByText(EMPTY_JOURNAL_MESSAGE)).toBeOnTheScreen();
  });

  it('puts Home beneath a linked screen', async () => {
    const app = await renderApp({ url: '/lock-setup' });

    await testRouter.back();

    expect(app.getPathname()).toBe('/');
  });
});
