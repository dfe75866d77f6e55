import { renderApp, type RenderedApp } from '../support/render-app';

import { screen, waitFor } from '@testing-library/react-native';

import { createPhone, saveTestBackup } from '../support/backup-steps';
import { saveTestEntry, TEST_SECRET } from '../support/builders';
import { FAST_KDF_OPTIONS } from '../support/fast-kdf';
import {
  createProtectedDevice,
  drawPattern,
  fillNewPassword,
  findPasswordField,
  leaveAndReturn,
  PATTERN_SECRET,
  submitPassword,
} from '../support/lock-steps';
import { pressButton } from '../support/screen-steps';
import { createTestDevice } from '../support/test-device';

const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

async function createDeviceWithEntries(entryCount: number) {
  const { journal, device } = await createPhone();
  for (let index = 0; index < entryCount; index += 1) await saveTestEntry(journal);
  return device;
}

async function createBackupBytes({ hasProtectedEntry = false } = {}) {
  const { journal } = await createPhone(TEST_SECRET);
  await saveTestEntry(journal, { title: 'Up to the pass' });
  if (hasProtectedEntry) await saveTestEntry(journal, { isProtected: true });
  return (await saveTestBackup(journal)).bytes;
}

function renderFreshInstall(url = '/backup') {
  return renderApp({ device: createTestDevice(FAST_KDF_OPTIONS), url });
}

async function chooseBackup(app: RenderedApp, bytes: Uint8Array): Promise<void> {
  app.device.backupStorage.nextPickedBytes = bytes;
  await pressButton(app, 'Restore a backup');
}

async function startProtectedRestore() {
  const bytes = await createBackupBytes({ hasProtectedEntry: true });
  const app = await renderFreshInstall();
  await chooseBackup(app, bytes);
  await pressButton(app, 'Restore');
  return app;
}

describe('saving', () => {
  test('is reached from Settings, and ends in a summary and a new date', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(2), url: '/settings' });
    await pressButton(app, /Backup/);

    await pressButton(app, 'Save a backup');

    expect(await screen.findByLabelText('Entries: 2')).toBeOnTheScreen();
    await pressButton(app, 'Done');
    expect(await findHeading(/^Today/)).toBeOnTheScreen();
  });

  test('a cancelled picker saves nothing', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(1), url: '/backup' });
    app.device.backupStorage.isDirectoryPickerCancelled = true;

    await pressButton(app, 'Save a backup');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Save a backup' })).toBeEnabled(),
    );
    expect(app.device.backupStorage.files.size).toBe(0);
  });

  test('Cancel stops it and leaves no file', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(1), url: '/backup' });
    let resumeWriting = () => {};
    app.device.backupStorage.beforeWrite = () =>
      new Promise((resolve) => (resumeWriting = resolve));
    await pressButton(app, 'Save a backup');

    await pressButton(app, 'Cancel');
    resumeWriting();

    expect(await screen.findByText('Backup cancelled')).toBeOnTheScreen();
    expect(app.device.backupStorage.files.size).toBe(0);
  });

  test('a full destination is named as the cause', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(1), url: '/backup' });
    app.device.backupStorage.availableByteCount = 0;

    await pressButton(app, 'Save a backup');

    expect(await screen.findByText(/isn’t enough space for the backup/)).toBeOnTheScreen();
  });

  test('the summary names an entry whose photo is missing', async () => {
    const { journal, device } = await createPhone();
    await saveTestEntry(journal, { title: 'Hike', photoContents: ['lost'] });
    device.files.clear();
    const app = await renderApp({ device, url: '/backup' });

    await pressButton(app, 'Save a backup');

    expect(await screen.findByText(/a photo is missing/)).toBeOnTheScreen();
    expect(screen.getByText('Hike')).toBeOnTheScreen();
  });
});

describe('saving with a pattern lock', () => {
  async function openNewPasswordDialog() {
    const { device } = await createProtectedDevice({ ...FAST_KDF_OPTIONS, secret: PATTERN_SECRET });
    const app = await renderApp({ device, url: '/backup' });
    await pressButton(app, 'Save a backup');
    await drawPattern(app, PATTERN_SECRET.value);
    await findHeading('Set a backup password');
    await app.advanceTime(1000);
    return app;
  }

  test('asks for a backup password with screenshots blocked', async () => {
    const app = await openNewPasswordDialog();

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });

  test('asks for the pattern again if the journal locked meanwhile, then saves', async () => {
    const app = await openNewPasswordDialog();
    await fillNewPassword(app, 'backup password');
    await leaveAndReturn(app);

    await pressButton(app, 'Continue');
    await drawPattern(app, PATTERN_SECRET.value);

    expect(await findHeading('Backup saved')).toBeOnTheScreen();
    expect(app.device.backupStorage.files.size).toBe(1);
  });
});

describe('restoring', () => {
  test('on a fresh install, Home lists the entry with no further step', async () => {
    const bytes = await createBackupBytes();
    const app = await renderFreshInstall('/');
    await pressButton(app, 'Restore a backup');
    await findHeading('None yet');

    await chooseBackup(app, bytes);
    await pressButton(app, 'Restore');
    await pressButton(app, 'Open my journal');

    expect(await screen.findByRole('button', { name: /Up to the pass/ })).toBeOnTheScreen();
  });

  test('declining releases the file and changes nothing', async () => {
    const bytes = await createBackupBytes();
    const app = await renderFreshInstall();
    await chooseBackup(app, bytes);
    await findHeading('Restore this backup?');
    await app.advanceTime(1000);

    await pressButton(app, 'Cancel');

    await waitFor(() => expect(app.device.backupStorage.unreleasedFileCount).toBe(0));
    expect((await app.journal.backup.countEntries()).entryCount).toBe(0);
  });

  test('a truncated file is named as the cause', async () => {
    const bytes = await createBackupBytes();
    const app = await renderFreshInstall();

    await chooseBackup(app, bytes.subarray(0, 2000));

    expect(await screen.findByText(/This backup is incomplete/)).toBeOnTheScreen();
  });

  test('asks for the password of the backup with screenshots blocked', async () => {
    const app = await startProtectedRestore();

    await findPasswordField();

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });

  test('a wrong password is named beside the field', async () => {
    const app = await startProtectedRestore();

    await submitPassword(app, 'wrong password');

    expect(await screen.findByText('That isn’t this backup’s password.')).toBeOnTheScreen();
  });

  test('protected entries lead through Lock Setup on a phone with no lock', async () => {
    const app = await startProtectedRestore();
    await submitPassword(app);
    await pressButton(app, 'Set up lock');
    await app.advanceTime(1000);

    await fillNewPassword(app, 'new phone password');
    await pressButton(app, 'Set lock');

    expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen();
  });

  test('without the password, the summary says what was left out', async () => {
    const app = await startProtectedRestore();

    await pressButton(app, 'Skip protected entries');

    expect(await screen.findByText(/left out 1 protected entry/)).toBeOnTheScreen();
  });
});

describe('the reminder on Home', () => {
  test('opens the Backup screen', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(10) });

    await pressButton(app, /Time for a backup/);

    expect(app.getPathname()).toBe('/backup');
  });

  test('goes away when it is dismissed', async () => {
    const app = await renderApp({ device: await createDeviceWithEntries(10) });

    await pressButton(app, 'Dismiss reminder');

    await waitFor(() => expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen());
  });
});
