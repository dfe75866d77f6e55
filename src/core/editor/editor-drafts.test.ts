import {
  createTextPage,
  openTestEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_DATE,
} from '../../../test/support/builders';
import { createTestJournal, launchJournal } from '../../../test/support/test-journal';
import { StorageFullError } from '../errors';

async function listDraftTitles(journal) {
  return (await journal.lists.listDrafts(null)).summaries.map((summary) => summary.title);
}

afterEach(() => jest.useRealTimers());

describe('autosave', () => {
  it('runs 2 s after the last change and not earlier', async () => {
    const { journal } = await createTestJournal();
    jest.useFakeTimers();
    await openTestEditor(journal, { title: 'abc' });

    await jest.advanceTimersByTimeAsync(1999);
    const titlesBeforeTimeout = await listDraftTitles(journal);
    await jest.advanceTimersByTimeAsync(1);

    expect(titlesBeforeTimeout).toEqual([]);
    expect(await listDraftTitles(journal)).toEqual(['abc']);
  });

  it('runs within 5 s during continuous input', async () => {
    const { journal } = await createTestJournal();
    jest.useFakeTimers();
    const session = await openTestEditor(journal);

    for (const title of ['1', '12', '123', '1234', '12345']) {
      session.updateContent({ title });
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(await listDraftTitles(journal)).toEqual(['12345']);
  });

  it.each(['inactive', 'background'])(
    'keeps the text if the app is killed while %s',
    async (status) => {
      const { journal, device } = await createTestJournal();
      jest.useFakeTimers();
      await openTestEditor(journal, { title: 'abc' });

      await jest.advanceTimersByTimeAsync(200);
      journal.lifecycle.handleAppStatus(status);
      await jest.advanceTimersByTimeAsync(0);

      expect(await listDraftTitles(await launchJournal(device))).toEqual(['abc']);
    },
  );

  it('runs before a system picker opens', async () => {
    const { journal } = await createTestJournal();
    await openTestEditor(journal, { title: 'abc' });

    const titles = await journal.lifecycle.runSystemPicker(() => listDraftTitles(journal));

    expect(titles).toEqual(['abc']);
  });

  it.each(['saveEntry', 'discard'])('never recreates the draft after %s', async (method) => {
    const { journal } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'abc' });

    const closing = session[method]();
    session.updateContent({ title: 'abcd' });
    await Promise.all([closing, session.flushDraft()]);

    expect(await journal.lists.countDrafts()).toBe(0);
  });

  it('keeps text that is typed during a write', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'abc' });
    device.beforeDatabaseRead = () => session.updateContent({ title: 'abcd' });

    await session.flushDraft();
    await session.close();

    expect(await listDraftTitles(journal)).toEqual(['abcd']);
  });

  it('rewrites the elements of the changed page only', async () => {
    const { journal, device } = await createTestJournal();
    const pages = [createTextPage('first'), createTextPage('second')];
    const session = await openTestEditor(journal, { pages });
    await session.flushDraft();
    await device.executeSql("UPDATE CanvasElement SET text = 'not rewritten'");

    session.updateContent({ pages: [pages[0], { ...createTextPage('changed'), id: pages[1].id }] });
    await session.flushDraft();

    const rows = await device.executeSql('SELECT text FROM CanvasElement ORDER BY text');
    expect(rows).toEqual([{ text: 'changed' }, { text: 'not rewritten' }]);
  });
});

describe('leaving the editor', () => {
  it('leaves no draft when nothing changed', async () => {
    const { journal } = await createTestJournal();
    const category = await journal.categories.createCategory({ name: 'Daily', color: '#5B7669' });
    await journal.settings.updateSettings({ defaultCategoryId: category.id });
    const session = await journal.editor.openNewEntry(TEST_DATE);

    session.updateContent({ title: '', categoryId: category.id });
    await session.close();

    expect(await journal.lists.countDrafts()).toBe(0);
  });

  it('writes an empty draft on Save as draft', async () => {
    const { journal } = await createTestJournal();
    const session = await openTestEditor(journal);

    await session.saveAsDraft();

    expect(await listDraftTitles(journal)).toEqual(['']);
  });

  it('keeps the content and reports the cause when storage is full', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { body: 'Do not lose this' });
    device.faults.isStorageFull = true;

    await expect(session.close()).rejects.toThrow(StorageFullError);

    expect(session.getState()).toMatchObject({
      isClosed: false,
      content: { body: 'Do not lose this' },
      draftStatus: { type: 'failed', error: { userMessage: 'Not enough storage to save' } },
    });
  });

  it('closes on Discard even when storage is full', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'abc' });
    device.faults.isStorageFull = true;

    await session.discard();

    expect(session.getState().isClosed).toBe(true);
  });
});

describe('a draft of a saved entry', () => {
  it('leaves the saved entry unchanged', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { title: 'Original' });
    const expectedEntry = await journal.entries.loadEntry(entryId);

    await saveTestDraft(journal, { title: 'Edited' }, entryId);

    expect(await journal.entries.loadEntry(entryId)).toEqual(expectedEntry);
  });

  it('is resumed with its date after a restart', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal);
    await saveTestDraft(journal, { title: 'Edited', entryDate: '2026-08-12' }, entryId);

    const session = await (await launchJournal(device)).editor.openExistingEntry(entryId);

    expect(session.getState().content).toMatchObject({ title: 'Edited', entryDate: '2026-08-12' });
  });

  it('stays single when the entry is opened twice', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal);
    const firstSession = await journal.editor.openExistingEntry(entryId);
    firstSession.updateContent({ title: 'First' });

    const secondSession = await journal.editor.openExistingEntry(entryId);
    secondSession.updateContent({ body: 'Second' });
    await secondSession.close();

    expect(await listDraftTitles(journal)).toEqual(['First']);
  });

  it('is the only thing that Discard deletes', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { title: 'Original' });
    await saveTestDraft(journal, { title: 'Edited' }, entryId);

    await (await journal.editor.openExistingEntry(entryId)).discard();

    expect(await listDraftTitles(journal)).toEqual([]);
    expect((await journal.entries.loadEntry(entryId)).content.title).toBe('Original');
  });
});
