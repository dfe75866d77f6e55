import {
  createUnlockedJournal,
  openTestEditor,
  saveTestEntry,
  TEST_SECRET,
} from '../../../test/support/builders';
import { launchJournal } from '../../../test/support/test-journal';
import { LockedError, StorageFullError } from '../errors';

async function loadOnlyDraft(device) {
  const journal = await launchJournal(device);
  await journal.lock.unlock(TEST_SECRET.value);
  const [summary] = (await journal.lists.listDrafts(null)).summaries;
  return journal.entries.loadEntry(summary.id);
}

describe('the Protect toggle', () => {
  it('encrypts the draft and its photos at once', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { title: 'Private', photoContents: ['photo'] });

    await session.setProtectOnSave(true);

    expect((await journal.lists.listDrafts(null)).summaries).toMatchObject([
      { isProtected: true, title: '' },
    ]);
    expect([...device.files.keys()]).toEqual([expect.stringMatching(/\.enc$/)]);
  });

  it('stays off when the draft cannot be encrypted', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { photoContents: ['photo'] });
    device.faults.isStorageFull = true;

    await expect(session.setProtectOnSave(true)).rejects.toThrow(StorageFullError);

    expect(session.getState()).toMatchObject({ protectOnSave: false, isEncrypted: false });
  });

  it('keeps the draft encrypted when it is turned off', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true });

    await session.setProtectOnSave(false);

    expect(await loadOnlyDraft(device)).toMatchObject({ isProtected: true, protectOnSave: false });
  });

  it('decrypts on Save after it is turned off', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { title: 'Public', isProtected: true });
    const session = await journal.editor.openExistingEntry(entryId);
    await session.setProtectOnSave(false);

    await session.saveEntry();

    expect(await journal.lists.listRecentEntries()).toMatchObject([
      { isProtected: false, title: 'Public' },
    ]);
  });

  it('keeps the converted files when a caller reorders the earlier photo objects', async () => {
    const { journal } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { photoContents: ['first', 'second'] });
    const [firstPhoto, secondPhoto] = session.getState().content.photos;
    await session.setProtectOnSave(true);

    session.updateContent({ photos: [secondPhoto, firstPhoto] });
    const entry = await journal.entries.loadEntry(await session.saveEntry());

    const bytes = await journal.photos.readPhotoBytes(entry.content.photos[0]);
    expect(Buffer.from(bytes).toString()).toBe('second');
  });
});

describe('locking with an open editor', () => {
  it('hides protected content synchronously', async () => {
    const { journal } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Private' });

    journal.lifecycle.handleAppStatus('background');

    expect(session.getState().content).toBeNull();
  });

  it('leaves an unprotected editor usable', async () => {
    const { journal } = await createUnlockedJournal();
    const session = await openTestEditor(journal);
    journal.lock.lock();

    session.updateContent({ title: 'Public' });
    await session.saveEntry();

    expect(await journal.lists.listRecentEntries()).toMatchObject([{ title: 'Public' }]);
  });

  it('writes the encrypted draft although the key is already cleared', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Private' });

    journal.lock.lock();
    await session.flushDraft();

    expect((await loadOnlyDraft(device)).content.body).toBe('Private');
  });

  it('restores the content after the unlock although the disk was full', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Private' });
    device.faults.isStorageFull = true;
    journal.lock.lock();

    await journal.lock.unlock(TEST_SECRET.value);

    expect(session.getState().content.body).toBe('Private');
  });

  it('retries a failed write without the key', async () => {
    const { journal, device } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true, body: 'Private' });
    device.faults.isStorageFull = true;
    journal.lock.lock();
    await expect(session.close()).rejects.toThrow(StorageFullError);

    device.faults.isStorageFull = false;
    await session.close();

    expect((await loadOnlyDraft(device)).content.body).toBe('Private');
  });

  it('hides a draft whose encryption finishes after the journal locks', async () => {
    const { journal } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { photoContents: ['photo'] });

    const protecting = session.setProtectOnSave(true);
    journal.lock.lock();
    await protecting;

    expect(session.getState().content).toBeNull();
  });

  it('does not delete a protected draft on Discard while locked', async () => {
    const { journal } = await createUnlockedJournal();
    const session = await openTestEditor(journal, { isProtected: true });
    journal.lock.lock();

    await session.discard();

    expect(await journal.lists.countDrafts()).toBe(1);
  });

  it('refuses to open a protected entry while locked', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { isProtected: true });
    journal.lock.lock();

    await expect(journal.editor.openExistingEntry(entryId)).rejects.toThrow(LockedError);
  });
});
