import { renderApp } from '../support/render-app';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  createUnlockedJournal,
  saveTestDraft,
  saveTestEntry,
  type TestEntryValues,
} from '../support/builders';
import { chooseMenuAction, fillField } from '../support/editor-driver';
import { submitPassword } from '../support/lock-steps';
import { pressButton, waitForPathname } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

async function openEntry(values: TestEntryValues = {}) {
  const { journal, device } = await createTestJournal();
  const entryId = await saveTestEntry(journal, values);
  return renderApp({ device, url: `/entry/${entryId}` });
}

/** The app starts locked. */
async function openEntryWithLock(values: TestEntryValues) {
  const { journal, device } = await createUnlockedJournal();
  const entryId = await saveTestEntry(journal, values);
  return { entryId, app: await renderApp({ device, url: `/entry/${entryId}` }) };
}

describe('reading', () => {
  it('shows every field', async () => {
    await openEntry({
      title: 'Pass',
      body: 'Loose stone',
      mood: 5,
      weather: 'windy',
      tags: ['trip'],
    });

    for (const text of ['Pass', 'Loose stone', 'Great', 'Windy', '#trip', 'Uncategorized']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('aligns a right-to-left title to the right', async () => {
    await openEntry({ title: 'يوم على الشاطئ' });

    expect(await screen.findByText('يوم على الشاطئ')).toHaveStyle({ textAlign: 'right' });
  });

  it('aligns each paragraph by its own direction', async () => {
    await openEntry({ body: 'יום בים\nThen home.' });

    expect(await screen.findByText('יום בים')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('Then home.')).not.toHaveStyle({ textAlign: 'right' });
  });

  it('searches for a tapped tag', async () => {
    const app = await openEntry({ tags: ['trip'] });

    await app.user.press(await screen.findByRole('link', { name: '#trip' }));

    expect(await screen.findByDisplayValue(/trip/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/search');
  });

  it('shows that a linked entry does not exist', async () => {
    await renderApp({ url: '/entry/missing' });

    expect(await screen.findByText('Entry not found')).toBeVisible();
  });

  it('opens the editor for a link to a draft', async () => {
    const { journal, device } = await createTestJournal();
    const draftId = await saveTestDraft(journal, { title: 'Half done' });

    await renderApp({ device, url: `/entry/${draftId}` });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half done');
  });
});

describe('photos', () => {
  it('swipes from the tapped photo to the next', async () => {
    const app = await openEntry({ photoContents: ['dogs', 'fig', 'stream'] });
    await pressButton(app, 'Photo 2 of 3');

    await fireEvent(screen.getByTestId('pager'), 'pageIndexChange', 2);

    expect(screen.getByRole('img', { name: 'Photo 3 of 3' })).toBeOnTheScreen();
  });

  it('counts the photos that have no tile', async () => {
    await openEntry({ photoContents: Array(9).fill('dogs') });

    expect(await screen.findByText('+3')).toBeOnTheScreen();
  });

  it('finds the files after the documents directory moved', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['dogs'] });
    device.filesDirectoryUri = 'file:///moved';

    await renderApp({ device, url: `/entry/${entryId}` });

    const image = await screen.findByTestId('photo-image');
    expect(image).toHaveProp('source', [{ uri: expect.stringMatching(/^file:\/\/\/moved\//) }]);
  });

  it('says in the viewer that a photo cannot be shown', async () => {
    const app = await openEntry({ photoContents: ['ridge'] });
    await pressButton(app, 'Photo 1 of 1');

    await fireEvent(await screen.findByTestId('photo-image'), 'error', { nativeEvent: {} });

    expect(screen.getByText('This photo is missing or damaged.')).toBeOnTheScreen();
  });

  it('keeps a decrypted photo out of the image caches', async () => {
    const { app } = await openEntryWithLock({ isProtected: true, photoContents: ['dogs'] });

    await submitPassword(app);

    expect(await screen.findByTestId('photo-image')).toHaveProp('cachePolicy', 'none');
  });

  it('shows a placeholder for a missing encrypted file', async () => {
    const { app } = await openEntryWithLock({ isProtected: true, photoContents: ['dogs'] });
    app.device.files.clear();

    await submitPassword(app);

    expect(await screen.findByLabelText('Photo unavailable')).toBeOnTheScreen();
  });
});

describe('editing and deleting', () => {
  it('shows the change after Save', async () => {
    const app = await openEntry({ title: 'Before' });
    await pressButton(app, 'Edit');
    await fillField('Title', 'After');

    await pressButton(app, 'Save');

    expect(await screen.findByRole('heading', { name: 'After' })).toBeOnTheScreen();
  });

  it('shows the saved text and leads to the draft after the editor is left', async () => {
    const app = await openEntry({ title: 'Before' });
    await pressButton(app, 'Edit');
    await fillField('Title', 'After');
    await pressButton(app, 'Back');
    await screen.findByRole('heading', { name: 'Before' });

    await pressButton(app, 'Continue your unsaved changes');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('After');
  });

  it('deletes the entry after confirmation', async () => {
    const app = await openEntry();

    await chooseMenuAction(app, 'Delete');
    await pressButton(app, 'Delete');
    await waitForPathname(app, '/');

    expect(await app.journal.lists.countEntries({ type: 'all' })).toBe(0);
  });

  it('reports a failed deletion and keeps showing the entry', async () => {
    const app = await openEntry({ title: 'Kept' });
    await chooseMenuAction(app, 'Delete');
    app.device.faults.areWritesFailing = true;

    await pressButton(app, 'Delete');
    await screen.findByText('Couldn’t delete this entry');
    await pressButton(app, 'OK');

    expect(await screen.findByRole('heading', { name: 'Kept' })).toBeOnTheScreen();
  });
});

describe('protection', () => {
  it('protects an entry after the unlock', async () => {
    const { app, entryId } = await openEntryWithLock({});

    await chooseMenuAction(app, 'Protect');
    await submitPassword(app);
    await screen.findByText('Protected');

    expect((await app.journal.entries.loadEntry(entryId)).isProtected).toBe(true);
  });

  it('unprotects an entry', async () => {
    const { app, entryId } = await openEntryWithLock({ isProtected: true });
    await submitPassword(app);

    await chooseMenuAction(app, 'Unprotect');
    await screen.findByText('Protection removed');

    expect((await app.journal.entries.loadEntry(entryId)).isProtected).toBe(false);
  });

  it('unmounts the text and the open photo viewer in the background', async () => {
    const values = { title: 'Private', isProtected: true, photoContents: ['dogs'] };
    const { app } = await openEntryWithLock(values);
    await submitPassword(app);
    await pressButton(app, 'Photo 1 of 1');

    await app.setAppStatus('background');

    expect(screen.queryByText('Private', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByTestId('photo-image', { includeHiddenElements: true })).toBeNull();
  });

  it('offers to delete a damaged entry', async () => {
    const { app } = await openEntryWithLock({ isProtected: true });
    await screen.findByLabelText('Password');
    await app.device.executeSql('UPDATE Entry SET cipherPayload = substr(cipherPayload, 1, 20)');
    await submitPassword(app);
    await screen.findByText('Damaged entry');

    await pressButton(app, 'Delete entry');
    await pressButton(app, 'Delete');
    await waitForPathname(app, '/');

    expect(await app.journal.lists.countEntries({ type: 'all' })).toBe(0);
  });
});
