import {
  createTextPage,
  openTestEditor,
  saveTestDraft,
  saveTestEntry,
} from '../../../test/support/builders';
import { createTestJournal } from '../../../test/support/test-journal';
import { BLANK_ENTRY_MESSAGE } from '../entries/entry-content';
import { StorageFullError } from '../errors';

describe('saveEntry', () => {
  it.each([
    ['a title', { title: 'a' }],
    ['a body', { body: 'a' }],
    ['a photo', { photoContents: ['photo'] }],
    ['a canvas element', { pages: [createTextPage('a')] }],
  ])('accepts an entry with only %s', async (_description, values) => {
    const { journal } = await createTestJournal();

    await (await openTestEditor(journal, values)).saveEntry();

    expect(await journal.lists.listRecentEntries()).toHaveLength(1);
  });

  it.each([
    ['whitespace', { title: ' \u3000', body: '\n\t\u00A0' }],
    ['a mood and tags', { mood: 3, tags: ['trip'] }],
    ['a page with no elements', { pages: [{ ...createTextPage(''), elements: [] }] }],
  ])('rejects an entry with only %s', async (_description, values) => {
    const { journal } = await createTestJournal();
    const session = await openTestEditor(journal, values);

    await expect(session.saveEntry()).rejects.toMatchObject({ userMessage: BLANK_ENTRY_MESSAGE });
    await session.discard();
  });

  it('counts the title limit in code points', async () => {
    const { journal } = await createTestJournal();

    const entryId = await saveTestEntry(journal, { title: '🌊'.repeat(120) });

    expect((await journal.entries.loadEntry(entryId)).content.title).toBe('🌊'.repeat(120));
  });

  it('names the limit that a title exceeds', async () => {
    const { journal } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'a'.repeat(121) });

    await expect(session.saveEntry()).rejects.toMatchObject({
      userMessage: 'A title can have up to 120 characters.',
    });
    await session.discard();
  });

  it('saves once when it is called twice', async () => {
    const { journal } = await createTestJournal();
    const session = await openTestEditor(journal, { title: 'Once' });

    const [firstId, secondId] = await Promise.all([session.saveEntry(), session.saveEntry()]);

    expect(secondId).toBe(firstId);
    expect(await journal.lists.listRecentEntries()).toHaveLength(1);
  });

  it('keeps the id and createdAt of the edited entry and deletes its draft', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal);
    const { createdAt } = await journal.entries.loadEntry(entryId);
    const draftId = await saveTestDraft(journal, { title: 'Edited' }, entryId);

    await (await journal.editor.openExistingEntry(draftId)).saveEntry();

    expect(await journal.lists.listRecentEntries()).toMatchObject([
      { id: entryId, createdAt, title: 'Edited' },
    ]);
    expect(await journal.lists.countDrafts()).toBe(0);
  });

  it('increases updatedAt even if the clock moved back', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal);
    const { updatedAt } = await journal.entries.loadEntry(entryId);
    device.clock.advanceTime(-3_600_000);
    const session = await journal.editor.openExistingEntry(entryId);

    session.updateContent({ title: 'Edited' });
    await session.saveEntry();

    expect((await journal.entries.loadEntry(entryId)).updatedAt).toBeGreaterThan(updatedAt);
  });

  it('leaves an untouched entry as it is', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal);
    const expectedEntry = await journal.entries.loadEntry(entryId);

    await (await journal.editor.openExistingEntry(entryId)).saveEntry();

    expect(await journal.entries.loadEntry(entryId)).toEqual(expectedEntry);
  });

  it('saves as uncategorized when the category was deleted during editing', async () => {
    const { journal } = await createTestJournal();
    const category = await journal.categories.createCategory({ name: 'Work', color: '#5B7669' });
    const session = await openTestEditor(journal, { title: 'a', categoryId: category.id });
    await journal.categories.deleteCategory(category.id);

    const entryId = await session.saveEntry();

    expect((await journal.entries.loadEntry(entryId)).content.categoryId).toBeNull();
  });

  it('reports a database that really is full, and saves once there is space', async () => {
    const { journal, device } = await createTestJournal();
    const session = await openTestEditor(journal, { body: 'word '.repeat(20_000) });
    await device.executeSql('PRAGMA max_page_count = 1');

    await expect(session.saveEntry()).rejects.toThrow(StorageFullError);
    await device.executeSql('PRAGMA max_page_count = 100000');
    const entryId = await session.saveEntry();

    expect((await journal.entries.loadEntry(entryId)).content.body).toHaveLength(100_000);
  });

  it('saves without a thumbnail when rendering fails', async () => {
    const rejectRendering = () => Promise.reject(new Error('No surface'));
    const imageRenderer = {
      renderPageImage: rejectRendering,
      renderPhotoThumbnail: rejectRendering,
    };
    const { journal } = await createTestJournal({ overrides: { imageRenderer } });

    await saveTestEntry(journal, { photoContents: ['photo'] });

    expect(await journal.lists.listRecentEntries()).toMatchObject([{ thumbnailFileName: null }]);
  });

  it('prefers the first non-empty page to a photo for the thumbnail', async () => {
    const { journal, device } = await createTestJournal();
    const pages = [{ ...createTextPage(''), elements: [] }, createTextPage('second page')];

    await saveTestEntry(journal, { pages, photoContents: ['photo'] });

    const [{ thumbnailFileName }] = await journal.lists.listRecentEntries();
    expect(Buffer.from(device.files.get(thumbnailFileName)).toString()).toContain('second page');
  });
});
