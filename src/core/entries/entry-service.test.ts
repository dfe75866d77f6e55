import {
  createTextPage,
  createUnlockedJournal,
  saveTestDraft,
  saveTestEntry,
  TEST_SECRET,
} from '../../../test/support/builders';
import { createTestJournal, launchJournal } from '../../../test/support/test-journal';
import { EntryNotFoundError, LockedError } from '../errors';

const decodeText = (bytes) => Buffer.from(bytes).toString();

describe('loadEntry', () => {
  it.each([false, true])(
    'returns every field after a restart (isProtected: %s)',
    async (isProtected) => {
      const { journal, device } = await createUnlockedJournal();
      const category = await journal.categories.createCategory({
        name: 'Travel',
        color: '#627186',
      });
      const content = {
        title: "Robert'); DROP TABLE Entry;--",
        entryDate: '2024-02-29',
        categoryId: category.id,
        mood: 4,
        weather: 'sunny',
        tags: ['trip', 'sea', '海'],
        body: 'Line one\n\n  שלום 🌊 ',
        pages: [createTextPage('second'), createTextPage('first')],
      };
      const entryId = await saveTestEntry(journal, { ...content, isProtected });

      const restartedJournal = await launchJournal(device);
      await restartedJournal.lock.unlock(TEST_SECRET.value);

      const entry = await restartedJournal.entries.loadEntry(entryId);
      expect(entry.content).toEqual({ ...content, photos: [] });
    },
  );

  it('rejects an unknown id', async () => {
    const { journal } = await createTestJournal();

    await expect(journal.entries.loadEntry(journal.createId())).rejects.toThrow(EntryNotFoundError);
  });

  it('rejects a protected entry when the journal locks during loading', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { isProtected: true });

    const loading = journal.entries.loadEntry(entryId);
    journal.lock.lock();

    await expect(loading).rejects.toThrow(LockedError);
  });

  it('finds photos after the documents directory moves', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['sunset'] });
    device.filesDirectoryUri = 'file:///new-container/journal/files';

    const restartedJournal = await launchJournal(device);

    const [photo] = (await restartedJournal.entries.loadEntry(entryId)).content.photos;
    expect(restartedJournal.photos.getFileUri(photo.fileName)).toContain('/new-container/');
  });
});

describe('deleteEntry', () => {
  it('deletes the entry, its draft and their files', async () => {
    const { journal, device } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['first'] });
    await saveTestDraft(journal, { photoContents: ['second'] }, entryId);

    await journal.entries.deleteEntry(entryId);

    expect(await device.executeSql('SELECT id FROM Entry')).toEqual([]);
    expect(device.files.size).toBe(0);
  });

  it('keeps the files that a deleted draft shared with its source', async () => {
    const { journal } = await createTestJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['shared'] });
    const draftId = await saveTestDraft(journal, { title: 'Edited' }, entryId);

    await journal.entries.deleteEntry(draftId);

    const [photo] = (await journal.entries.loadEntry(entryId)).content.photos;
    expect(decodeText(await journal.photos.readPhotoBytes(photo))).toBe('shared');
  });

  it('removes tags that no other entry uses', async () => {
    const { journal, device } = await createTestJournal();
    await saveTestEntry(journal, { tags: ['shared'] });
    const entryId = await saveTestEntry(journal, { tags: ['shared', 'unique'] });

    await journal.entries.deleteEntry(entryId);

    expect(await device.executeSql('SELECT name FROM Tag')).toEqual([{ name: 'shared' }]);
  });

  it('needs the unlock for a protected entry', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { isProtected: true });
    journal.lock.lock();

    await expect(journal.entries.deleteEntry(entryId)).rejects.toThrow(LockedError);
  });

  it('needs the unlock when only the draft is protected', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal);
    await saveTestDraft(journal, { isProtected: true }, entryId);
    journal.lock.lock();

    await expect(journal.entries.deleteEntry(entryId)).rejects.toThrow(LockedError);
  });

  it('stops an open editor from recreating the draft', async () => {
    const { journal } = await createTestJournal();
    const draftId = await saveTestDraft(journal, { title: 'First' });
    const session = await journal.editor.openExistingEntry(draftId);
    session.updateContent({ title: 'Second' });

    await journal.entries.deleteEntry(draftId);
    await session.flushDraft();

    expect(await journal.lists.countDrafts()).toBe(0);
  });
});

describe('protectEntry and unprotectEntry', () => {
  it('leaves updatedAt unchanged', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal);
    const { updatedAt } = await journal.entries.loadEntry(entryId);

    await journal.entries.protectEntry(entryId);

    expect(await journal.entries.loadEntry(entryId)).toMatchObject({
      isProtected: true,
      updatedAt,
    });
  });

  it('encrypts the draft too, and converts a shared photo once', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['shared'] });
    const draftId = await saveTestDraft(journal, { title: 'Edited' }, entryId);

    await journal.entries.protectEntry(entryId);

    expect((await journal.entries.loadEntry(draftId)).isProtected).toBe(true);
    expect([...device.files.keys()]).toEqual([expect.stringMatching(/\.enc$/)]);
  });

  it('restores the photo and the thumbnail when unprotecting', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['sunset'], isProtected: true });

    await journal.entries.unprotectEntry(entryId);

    const [photo] = (await journal.entries.loadEntry(entryId)).content.photos;
    const [{ thumbnailFileName }] = await journal.lists.listRecentEntries();
    expect([...device.files.keys()].sort()).toEqual([photo.fileName, thumbnailFileName].sort());
    expect(decodeText(device.files.get(photo.fileName))).toBe('sunset');
  });

  it('protects an entry whose photo file is missing', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['lost'] });
    device.files.clear();

    await journal.entries.protectEntry(entryId);

    const [photo] = (await journal.entries.loadEntry(entryId)).content.photos;
    expect(await journal.photos.readDecryptedUri(photo)).toBeNull();
  });

  it('needs the unlock', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { isProtected: true });
    journal.lock.lock();

    await expect(journal.entries.unprotectEntry(entryId)).rejects.toThrow(LockedError);
  });
});
