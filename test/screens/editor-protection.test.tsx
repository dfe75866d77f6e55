import { renderApp, type RenderedApp } from '../support/render-app';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createUnlockedJournal, saveTestEntry, TEST_SECRET } from '../support/builders';
import { addPhotos, fillField, saveEntry } from '../support/editor-driver';
import { fillNewPassword, submitPassword } from '../support/lock-steps';
import { pressButton, waitForPathname } from '../support/screen-steps';

async function linkToProtectedEntry(routeSuffix = '') {
  const { journal, device } = await createUnlockedJournal();
  const values = { title: 'Private', isProtected: true, photoContents: ['dogs'] };
  const entryId = await saveTestEntry(journal, values);
  return renderApp({ device, url: `/editor/${entryId}${routeSuffix}` });
}

async function editProtectedEntry(): Promise<RenderedApp> {
  const app = await linkToProtectedEntry();
  await submitPassword(app);
  await screen.findByLabelText('Title');
  return app;
}

describe('the Protect toggle', () => {
  it('leads through Lock Setup and back with nothing lost', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await fillField('Title', 'Private');

    await app.user.press(screen.getByRole('switch', { name: 'Protect' }));
    await fillNewPassword(app, TEST_SECRET.value);
    await pressButton(app, 'Set lock');
    await screen.findByRole('switch', { name: 'Protect', checked: true });

    expect(await saveEntry(app)).toMatchObject({
      isProtected: true,
      content: { title: 'Private' },
    });
  });

  it('stays off when Lock Setup is left', async () => {
    const app = await renderApp({ url: '/editor/new' });
    await app.user.press(await screen.findByRole('switch', { name: 'Protect' }));
    await waitForPathname(app, '/lock-setup');

    await pressButton(app, 'Back');

    expect(await screen.findByRole('switch', { name: 'Protect' })).not.toBeChecked();
  });
});

describe('a protected entry', () => {
  it('goes Home when the unlock of a linked editor is cancelled', async () => {
    const app = await linkToProtectedEntry();

    await pressButton(app, 'Close sheet');

    await waitForPathname(app, '/');
  });

  it('goes Home, not to the previous tab, when the unlock is cancelled after a lock', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { isProtected: true });
    const app = await renderApp({ device, url: '/calendar' });
    await act(() => router.push(`/editor/${entryId}`));
    await submitPassword(app);
    await fillField('Body', 'Typed just before');
    await app.setAppStatus('background');
    await app.setAppStatus('active');

    await pressButton(app, 'Close sheet');

    await waitForPathname(app, '/');
    expect(await screen.findByRole('button', { name: 'Drafts (1)' })).toBeOnTheScreen();
  });

  it('blocks screenshots', async () => {
    const app = await editProtectedEntry();

    expect(app.platform.screenCaptureGuard.isCaptureBlocked).toBe(true);
  });

  it('unmounts its text, photos and open sheet in the background', async () => {
    const app = await editProtectedEntry();
    await pressButton(app, 'Photo 1 of 1');

    await app.setAppStatus('background');

    expect(screen.queryByDisplayValue('Private', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByTestId('photo-image', { includeHiddenElements: true })).toBeNull();
  });

  it('returns to the same text after the unlock', async () => {
    const app = await editProtectedEntry();
    await fillField('Body', 'Typed just before');

    await app.setAppStatus('background');
    await app.setAppStatus('active');
    await submitPassword(app);

    expect(await screen.findByLabelText('Body')).toHaveDisplayValue('Typed just before');
  });

  it('imports the picked photos after a lock during the picker', async () => {
    const app = await editProtectedEntry();
    app.device.photoLibrary.whilePickerIsOpen = () => app.journal.lock.lock();

    await addPhotos(app, ['fig', 'stream']);
    await submitPassword(app);

    expect(await screen.findByRole('button', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
  });

  it('returns to the canvas after the unlock', async () => {
    const app = await editProtectedEntry();
    await pressButton(app, 'Open canvas');
    await screen.findByRole('button', { name: 'Done' });

    await app.setAppStatus('background');
    expect(screen.queryByRole('button', { name: 'Done', includeHiddenElements: true })).toBeNull();
    await app.setAppStatus('active');
    await submitPassword(app);

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('has the form beneath a linked canvas', async () => {
    const app = await linkToProtectedEntry('/canvas');
    await submitPassword(app);
    await screen.findByRole('button', { name: 'Done' });

    await act(() => router.back());

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Private');
  });
});
