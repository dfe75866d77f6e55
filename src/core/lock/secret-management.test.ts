import {
  createUnlockedJournal,
  openTestEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_SECRET,
} from '../../../test/support/builders';
import { createTestJournal, launchJournal } from '../../../test/support/test-journal';
import { DamagedDataError, InvalidInputError, LockedError } from '../errors';

const PATTERN = { kind: 'pattern', value: '0-4-8-5' };

const truncatePayload = (device, entryId) =>
  device.executeSql('UPDATE Entry SET cipherPayload = substr(cipherPayload, 1, 20) WHERE id = ?', [
    entryId,
  ]);

describe('setUpLock', () => {
  it('rejects a password of 5 characters', async () => {
    const { journal } = await createTestJournal();

    await expect(journal.lock.setUpLock({ kind: 'password', value: '12345' })).rejects.toThrow(
      InvalidInputError,
    );
  });

  it('cannot replace an existing lock', async () => {
    const { journal } = await createUnlockedJournal();

    await expect(journal.lock.setUpLock(PATTERN)).rejects.toThrow('LockConfig.salt');
  });

  it('stores a 16-byte salt, a 32-byte verifier and 210,000 iterations', async () => {
    const { device } = await createUnlockedJournal();

    const rows = await device.executeSql(
      'SELECT length(salt) AS saltLength, length(verifier) AS verifierLength, kdfIterations FROM LockConfig',
    );

    expect(rows).toEqual([{ saltLength: 16, verifierLength: 32, kdfIterations: 210_000 }]);
  });
});

describe('changeSecret', () => {
  it('opens entries with the new secret only', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { title: 'Private', isProtected: true });

    await journal.lock.changeSecret(PATTERN);

    const restartedJournal = await launchJournal(device);
    expect(await restartedJournal.lock.unlock(TEST_SECRET.value)).toBe('wrongSecret');
    expect(await restartedJournal.lock.unlock(PATTERN.value)).toBe('unlocked');
    expect((await restartedJournal.entries.loadEntry(entryId)).content.title).toBe('Private');
  });

  it('leaves photo files and updatedAt unchanged', async () => {
    const { journal, device } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { photoContents: ['photo'], isProtected: true });
    const expectedEntry = await journal.entries.loadEntry(entryId);
    const expectedFiles = new Map(device.files);

    await journal.lock.changeSecret(PATTERN);

    expect(await journal.entries.loadEntry(entryId)).toEqual(expectedEntry);
    expect(device.files).toEqual(expectedFiles);
  });

  it('requires the old secret', async () => {
    const { journal } = await createUnlockedJournal();
    journal.lock.lock();

    await expect(journal.lock.changeSecret(PATTERN)).rejects.toThrow(LockedError);
  });

  it('is not blocked by a damaged entry', async () => {
    const { journal, device } = await createUnlockedJournal();
    const damagedId = await saveTestEntry(journal, { isProtected: true });
    await truncatePayload(device, damagedId);

    await journal.lock.changeSecret(PATTERN);

    expect(journal.lock.getState().kind).toBe('pattern');
    await expect(journal.entries.loadEntry(damagedId)).rejects.toThrow(DamagedDataError);
  });

  it('refuses a write that has only the old key, because the journal locked after it was queued', async () => {
    const { journal } = await createUnlockedJournal();
    await saveTestEntry(journal, { isProtected: true });
    const session = await openTestEditor(journal);
    let queuedWrite;

    await journal.lock.changeSecret(PATTERN, () => {
      queuedWrite ??= session.setProtectOnSave(true);
      journal.lock.lock();
    });

    await expect(queuedWrite).rejects.toThrow('LockConfig.salt');
  });
});

describe('removeLock', () => {
  it('decrypts every entry and draft', async () => {
    const { journal } = await createUnlockedJournal();
    const entryId = await saveTestEntry(journal, { title: 'Entry', isProtected: true });
    await saveTestDraft(journal, { title: 'Edit' }, entryId);
    await saveTestDraft(journal, { title: 'Draft', isProtected: true });

    await journal.lock.removeLock();

    expect(journal.lock.getState()).toEqual({ kind: 'none', isUnlocked: false });
    expect(await journal.lists.listRecentEntries()).toMatchObject([{ title: 'Entry' }]);
    expect((await journal.lists.listDrafts(null)).summaries).toMatchObject([
      { title: 'Draft' },
      { title: 'Edit' },
    ]);
  });

  it('keeps the lock and the entry when an entry is damaged', async () => {
    const { journal, device } = await createUnlockedJournal();
    await truncatePayload(device, await saveTestEntry(journal, { isProtected: true }));

    await expect(journal.lock.removeLock()).rejects.toMatchObject({
      userMessage: expect.stringContaining('damaged'),
    });

    expect(journal.lock.getState().kind).toBe('password');
    expect((await journal.lock.countProtectedEntries()).entryCount).toBe(1);
  });

  it('requires the unlock', async () => {
    const { journal } = await createUnlockedJournal();
    journal.lock.lock();

    await expect(journal.lock.removeLock()).rejects.toThrow(LockedError);
  });
});

describe('deleteAllProtectedEntries', () => {
  it('deletes protected entries, drafts and files while locked, and nothing else', async () => {
    const { journal, device } = await createUnlockedJournal();
    const publicId = await saveTestEntry(journal);
    await saveTestEntry(journal, { photoContents: ['photo'], isProtected: true });
    await saveTestDraft(journal, { photoContents: ['photo'], isProtected: true }, publicId);
    journal.lock.lock();

    await journal.lock.deleteAllProtectedEntries();

    expect(await device.executeSql('SELECT id FROM Entry')).toEqual([{ id: publicId }]);
    expect(device.files.size).toBe(0);
    expect(journal.lock.getState().kind).toBe('none');
  });
});
