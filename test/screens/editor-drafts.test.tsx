import { renderApp, restartApp } from '../support/render-app';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveTestDraft, saveTestEntry } from '../support/builders';
import { chooseMenuAction, fillField, loadLatestDraft, saveEntry } from '../support/editor-driver';
import { pressButton, waitForPathname } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

const AUTOSAVE_DELAY_MS = 2000;

const openNewEntry = () => renderApp({ url: '/editor/new' });

async function openSavedEntry() {
  const { journal, device } = await createTestJournal();
  const entryId = await saveTestEntry(journal, { title: 'Original' });
  return { entryId, app: await renderApp({ device, url: `/editor/${entryId}` }) };
}

describe('drafts', () => {
  it('shows when the draft was autosaved', async () => {
    const app = await openNewEntry();
    await fillField('Body', 'abc');

    await app.advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText(/^Draft saved \d/)).toBeVisible();
  });

  it('keeps text typed 200 ms before the app is backgrounded and killed', async () => {
    const app = await openNewEntry();
    await fillField('Body', 'abc');
    await app.advanceTime(200);

    await app.setAppStatus('background');
    const restartedApp = await restartApp(app);

    expect((await loadLatestDraft(restartedApp)).content.body).toBe('abc');
  });

  it.each([
    ['before', 0],
    ['after', AUTOSAVE_DELAY_MS],
  ])('says where the text is when the editor is left %s the autosave', async (_timing, delayMs) => {
    const app = await openNewEntry();
    await fillField('Body', 'abc');
    await app.advanceTime(delayMs);

    await pressButton(app, 'Back');

    expect(await screen.findByText('Kept in Drafts')).toBeOnTheScreen();
  });

  it('mentions no draft when an untouched editor is left', async () => {
    const app = await openNewEntry();
    await screen.findByLabelText('Body');

    await pressButton(app, 'Back');
    await waitForPathname(app, '/');

    expect(screen.queryByText('Kept in Drafts')).toBeNull();
  });

  it('keeps a half-typed tag when the editor is left', async () => {
    const app = await openNewEntry();
    await fillField('Tags', 'hiki');

    await pressButton(app, 'Back');
    await waitForPathname(app, '/');

    expect((await loadLatestDraft(app)).content.tags).toEqual(['hiki']);
  });

  it('leaves no draft of an untouched editor', async () => {
    const app = await renderApp({ url: '/editor/new?date=2026-08-12' });
    await screen.findByLabelText('Title');

    await pressButton(app, 'Back');
    await app.advanceTime(AUTOSAVE_DELAY_MS);

    expect(await app.journal.lists.countDrafts()).toBe(0);
  });

  it('makes an empty draft with "Save as draft"', async () => {
    const app = await openNewEntry();

    await chooseMenuAction(app, 'Save as draft');

    expect(await screen.findByRole('button', { name: 'Drafts (1)' })).toBeVisible();
  });

  it('resumes a draft with its own date after a restart', async () => {
    const { journal, device } = await createTestJournal();
    const draftId = await saveTestDraft(journal, { title: 'August', entryDate: '2026-08-12' });

    const app = await renderApp({ device, url: `/editor/${draftId}` });

    expect((await saveEntry(app)).content.entryDate).toBe('2026-08-12');
  });

  it('discards the changes to a saved entry and keeps the entry', async () => {
    const { app, entryId } = await openSavedEntry();
    await fillField('Title', 'Changed');
    await app.advanceTime(AUTOSAVE_DELAY_MS);

    await chooseMenuAction(app, 'Discard');
    await pressButton(app, 'Discard');
    await waitForPathname(app, '/');

    expect(await app.journal.lists.countDrafts()).toBe(0);
    expect((await app.journal.entries.loadEntry(entryId)).content.title).toBe('Original');
  });

  it('keeps the text when Discard is not confirmed', async () => {
    const app = await openNewEntry();
    await fillField('Title', 'Kept');

    await chooseMenuAction(app, 'Discard');
    await pressButton(app, 'Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Kept');
  });
});

describe('loading', () => {
  it('changes nothing when the editor is left before the entry has loaded', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { title: 'Original' });
    const entryBefore = await journal.entries.loadEntry(entryId);
    const app = await renderApp({ device });
    await screen.findByRole('button', { name: /^Original/ });
    const loadingDelay = new Promise<void>((resolve) => setTimeout(resolve, 500));
    device.beforeDatabaseRead = () => loadingDelay;
    await act(() => router.push(`/editor/${entryId}`));
    await app.advanceTime(100);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await pressButton(app, 'Back');
    await app.advanceTime(2 * AUTOSAVE_DELAY_MS);

    expect(await app.journal.entries.loadEntry(entryId)).toEqual(entryBefore);
    expect(await app.journal.lists.countDrafts()).toBe(0);
  });

  it('shows an error instead of an empty editor, and loads on Retry', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { title: 'Original' });
    const app = await renderApp({ device });
    await screen.findByRole('button', { name: /^Original/ });
    device.beforeDatabaseRead = () => Promise.reject(new Error('disk I/O error'));
    await act(() => router.push(`/editor/${entryId}`));
    await screen.findByText('Couldn’t open this entry');
    expect(screen.queryByLabelText('Title')).toBeNull();

    device.beforeDatabaseRead = () => undefined;
    await pressButton(app, 'Retry');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Original');
  });

  it('shows that a linked entry does not exist', async () => {
    await renderApp({ url: '/editor/missing' });

    expect(await screen.findByText('Entry not found')).toBeVisible();
  });

  it('closes an editor whose entry a second editor took over', async () => {
    const { app, entryId } = await openSavedEntry();
    await fillField('Title', 'First editor');
    await act(() => router.push('/drafts'));
    await act(() => router.push(`/editor/${entryId}`));
    await saveEntry(app);

    await pressButton(app, 'Back');

    await waitForPathname(app, '/');
  });
});

describe('full storage', () => {
  async function typeWithFullStorage() {
    const app = await openNewEntry();
    await fillField('Body', 'Not lost');
    app.device.faults.isStorageFull = true;
    return app;
  }

  it('reports a failed autosave and keeps the text', async () => {
    const app = await typeWithFullStorage();

    await app.advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByRole('alert')).toHaveTextContent('Not enough storage to save');
    expect(screen.getByLabelText('Body')).toHaveDisplayValue('Not lost');
  });

  it('clears the report when Retry succeeds', async () => {
    const app = await typeWithFullStorage();
    await app.advanceTime(AUTOSAVE_DELAY_MS);
    app.device.faults.clearFaults();

    await pressButton(app, 'Retry');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  it('reports a failed Save, and saves once there is space', async () => {
    const app = await typeWithFullStorage();
    await pressButton(app, 'Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Not enough storage to save');

    app.device.faults.clearFaults();

    expect((await saveEntry(app)).content.body).toBe('Not lost');
  });

  it('holds Back until Retry has written the draft', async () => {
    const app = await typeWithFullStorage();
    await pressButton(app, 'Back');
    await screen.findByRole('button', { name: 'Discard' });
    expect(app.getPathname()).toBe('/editor/new');

    app.device.faults.clearFaults();
    await pressButton(app, 'Retry');
    await waitForPathname(app, '/');

    expect((await loadLatestDraft(app)).content.body).toBe('Not lost');
  });

  it('leaves on Discard even though the stored draft cannot be deleted', async () => {
    const app = await openNewEntry();
    await fillField('Body', 'Stored');
    await app.advanceTime(AUTOSAVE_DELAY_MS);
    await fillField('Body', 'Not stored');
    app.device.faults.isStorageFull = true;

    await pressButton(app, 'Back');
    await pressButton(app, 'Discard');

    expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen();
    await waitForPathname(app, '/');
  });
});
