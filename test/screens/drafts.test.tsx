import { renderApp, type RenderedApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { createUnlockedJournal, saveTestDraft, saveTestEntry } from '../support/builders';
import { pressButton } from '../support/screen-steps';
import { createTestJournal } from '../support/test-journal';

const UNDO_TIMEOUT_MS = 6000;

async function renderWithDeletedDraft(): Promise<RenderedApp> {
  const { journal, device } = await createTestJournal();
  await saveTestDraft(journal, { title: 'Half done' });
  const app = await renderApp({ device, url: '/drafts' });
  await pressButton(app, 'Delete draft: Half done');
  return app;
}

/** Lets the queued writes finish first. */
async function countStoredDrafts(app: RenderedApp): Promise<number> {
  await app.advanceTime(0);
  return app.journal.lists.countDrafts();
}

describe('Drafts', () => {
  it('lists drafts by last edit, whatever their dates', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestDraft(journal, { title: 'Edited first', entryDate: '2027-01-10' });
    await saveTestDraft(journal, { title: 'Edited last', entryDate: '2020-05-01' });

    await renderApp({ device, url: '/drafts' });

    const titles = await screen.findAllByText(/^Edited (first|last)$/);
    expect(titles.map((title) => title.children[0])).toEqual(['Edited last', 'Edited first']);
  });

  it('resumes a draft in the editor', async () => {
    const { journal, device } = await createTestJournal();
    const draftId = await saveTestDraft(journal, { title: 'Half done' });
    const app = await renderApp({ device, url: '/drafts' });

    await pressButton(app, /^Half done/);

    expect(app.getPathname()).toBe(`/editor/${draftId}`);
  });

  it('marks a draft that edits a saved entry', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestDraft(journal, { body: 'More' }, await saveTestEntry(journal));

    await renderApp({ device, url: '/drafts' });

    expect(await screen.findByText('Changes to a saved entry')).toBeOnTheScreen();
  });
});

describe('deleting a draft', () => {
  it('hides the draft at once, and keeps it stored while Undo is offered', async () => {
    const app = await renderWithDeletedDraft();

    expect(screen.getByText('No drafts')).toBeOnTheScreen();
    expect(await countStoredDrafts(app)).toBe(1);
  });

  it('is cancelled by Undo', async () => {
    const app = await renderWithDeletedDraft();

    await app.user.press(screen.getByRole('button', { name: 'Undo' }));
    await app.advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.getByText('Half done')).toBeOnTheScreen();
    expect(await countStoredDrafts(app)).toBe(1);
  });

  it('is committed when the Undo timeout ends', async () => {
    const app = await renderWithDeletedDraft();

    await app.advanceTime(UNDO_TIMEOUT_MS);

    expect(await countStoredDrafts(app)).toBe(0);
  });

  it('is committed when the screen closes', async () => {
    const app = await renderWithDeletedDraft();

    await app.user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await countStoredDrafts(app)).toBe(0);
  });

  it('reports a write error and shows the draft again', async () => {
    const app = await renderWithDeletedDraft();
    app.device.faults.areWritesFailing = true;

    await app.advanceTime(UNDO_TIMEOUT_MS);
    await screen.findByText('Couldn’t delete the draft');
    await app.user.press(screen.getByRole('button', { name: 'OK' }));

    expect(screen.getByText('Half done')).toBeOnTheScreen();
  });

  it('asks for the secret first if the draft is protected', async () => {
    const { journal, device } = await createUnlockedJournal();
    await saveTestDraft(journal, { title: 'Private', isProtected: true });
    const app = await renderApp({ device, url: '/drafts' });

    await app.user.press(
      await screen.findByRole('button', { name: 'Delete draft: Protected entry' }),
    );

    expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByText('Draft deleted')).toBeNull();
  });
});
