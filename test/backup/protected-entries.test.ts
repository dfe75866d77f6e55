import { LockedError } from '@/core/errors';

import { editRecords, listPaths, unpackMembers } from '../support/archive-editing';
import {
  createPhone,
  openTestBackup,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { saveTestDraft, saveTestEntry, TEST_DATE, TEST_SECRET } from '../support/builders';
import { describeAllEntries } from '../support/journal-snapshot';
import { createMarkedValues, findPlaintextFields } from '../support/plaintext-scan';
import { launchJournal } from '../support/test-journal';

const PATTERN = { kind: 'pattern', value: '0-4-8-5' } as const;
const OTHER_SECRET = { kind: 'password', value: 'another secret' } as const;
const BACKUP_PASSWORD = 'only for this file';
const password = TEST_SECRET.value;

/** One protected entry with every kind of content, and one unprotected entry. */
async function createProtectedPhone(secret = TEST_SECRET) {
  const { journal, device } = await createPhone(secret);
  const entryId = await saveTestEntry(journal, { ...createMarkedValues(0), isProtected: true });
  await saveTestEntry(journal, { title: 'Public' });
  return { journal, device, entryId, entries: await describeAllEntries(journal, device) };
}

function truncatePayload(device, entryId: string) {
  const sql = 'UPDATE Entry SET cipherPayload = substr(cipherPayload, 1, 40) WHERE id = ?';
  return device.executeSql(sql, [entryId]);
}

describe.each([
  ['password', TEST_SECRET, undefined],
  ['pattern', PATTERN, BACKUP_PASSWORD],
])('with a %s lock', (_kind, secret, backupPassword) => {
  const archivePassword = backupPassword ?? secret.value;

  test('the archive holds no plaintext of a protected entry or its draft', async () => {
    const { journal, entryId } = await createProtectedPhone(secret);
    await saveTestDraft(journal, { mood: 1 }, entryId);

    const { bytes } = await saveTestBackup(journal, backupPassword);

    const members = await unpackMembers(bytes);
    expect(Buffer.from(bytes).toString()).not.toMatch(/m[aä]rk0x/);
    expect([...listPaths(members, 'entries'), ...listPaths(members, 'pages')]).toEqual([
      'entries/2027/2027-01-10 Public.md',
    ]);
  });

  test('the entry restores under another secret, and opens with it after a restart', async () => {
    const source = await createProtectedPhone(secret);
    const { bytes } = await saveTestBackup(source.journal, backupPassword);
    const { journal, device } = await createPhone(OTHER_SECRET);

    await restoreTestBackup(journal, bytes, { password: archivePassword });

    const restartedJournal = await launchJournal(device);
    await restartedJournal.lock.unlock(OTHER_SECRET.value);
    expect(await describeAllEntries(restartedJournal, device)).toEqual(source.entries);
  });

  test('a damaged payload is named and left out', async () => {
    const { journal, device, entryId } = await createProtectedPhone(secret);
    await truncatePayload(device, entryId);

    const { summary } = await saveTestBackup(journal, backupPassword);

    expect(summary).toMatchObject({ entryCount: 1, protectedCount: 0 });
    expect(summary.problems).toEqual([
      { kind: 'damagedEntry', entryId, entryDate: TEST_DATE, title: null },
    ]);
  });

  test('the draft of a damaged entry is restored on its own', async () => {
    const source = await createProtectedPhone(secret);
    const draftId = await saveTestDraft(source.journal, { mood: 1 }, source.entryId);
    await truncatePayload(source.device, source.entryId);
    const { bytes } = await saveTestBackup(source.journal, backupPassword);
    const { journal } = await createPhone(OTHER_SECRET);

    await restoreTestBackup(journal, bytes, { password: archivePassword });

    expect(await journal.entries.loadEntry(draftId)).toMatchObject({
      sourceEntryId: null,
      isProtected: true,
    });
  });
});

describe('saving', () => {
  test('a password lock needs neither a backup password nor the unlock', async () => {
    const { journal } = await createProtectedPhone();
    journal.lock.lock();

    expect(await journal.backup.needsBackupPassword()).toBe(false);
    expect((await saveTestBackup(journal)).summary.protectedCount).toBe(1);
  });

  test('a pattern lock needs a backup password only while it protects something', async () => {
    const { journal, entryId } = await createProtectedPhone(PATTERN);
    expect(await journal.backup.needsBackupPassword()).toBe(true);

    await journal.entries.deleteEntry(entryId);

    expect(await journal.backup.needsBackupPassword()).toBe(false);
  });

  test('a pattern lock is refused without a backup password', async () => {
    const { journal } = await createProtectedPhone(PATTERN);

    await expect(saveTestBackup(journal)).rejects.toThrow('requires a password');
  });

  test('a pattern lock needs the unlock', async () => {
    const { journal } = await createProtectedPhone(PATTERN);
    journal.lock.lock();

    await expect(saveTestBackup(journal, BACKUP_PASSWORD)).rejects.toThrow(LockedError);
  });

  test('the archive holds nothing that was derived from the pattern', async () => {
    const { journal, device } = await createProtectedPhone(PATTERN);
    const [patternValues] = await device.executeSql<Record<string, Uint8Array>>(
      'SELECT salt, verifier, nonce, cipherPayload FROM LockConfig, Entry WHERE isProtected = 1',
    );

    const archive = Buffer.from((await saveTestBackup(journal, BACKUP_PASSWORD)).bytes);

    const encodings = Object.values(patternValues).flatMap((it) => [
      Buffer.from(it),
      Buffer.from(it).toString('hex'),
    ]);
    expect(encodings.filter((encoding) => archive.includes(encoding))).toEqual([]);
  });

  test('the archive holds no credentials when nothing is protected', async () => {
    const { journal } = await createPhone(TEST_SECRET);

    const members = await unpackMembers((await saveTestBackup(journal)).bytes);

    expect(JSON.parse(String(members.get('manifest.json'))).credentials).toBeNull();
  });
});

describe('restoring', () => {
  async function createProtectedBackup() {
    const source = await createProtectedPhone();
    return { ...source, ...(await saveTestBackup(source.journal)) };
  }

  test('a wrong password is refused', async () => {
    const { bytes } = await createProtectedBackup();
    const backup = await openTestBackup((await createPhone()).journal, bytes);

    expect(await backup.unlock('wrong password')).toBe(false);
  });

  test('writes no plaintext of a protected entry', async () => {
    const { bytes } = await createProtectedBackup();
    const { journal, device } = await createPhone(OTHER_SECRET);

    await restoreTestBackup(journal, bytes, { password });

    expect(findPlaintextFields(device, 0)).toEqual([]);
  });

  test('needs the key of this phone, and changes nothing without it', async () => {
    const { bytes } = await createProtectedBackup();
    const { journal, device } = await createPhone();
    const expectedState = await readStoredState(device);

    await expect(restoreTestBackup(journal, bytes, { password })).rejects.toThrow(LockedError);

    expect(await readStoredState(device)).toEqual(expectedState);
  });

  test('finishes when the journal locks halfway', async () => {
    const { bytes } = await createProtectedBackup();
    const { journal } = await createPhone(OTHER_SECRET);

    const summary = await restoreTestBackup(journal, bytes, {
      password,
      onProgress: journal.lock.lock,
    });

    expect(summary.addedCount).toBe(2);
  });

  test('without the password adds only the unprotected entries', async () => {
    const { bytes } = await createProtectedBackup();
    const { journal, device } = await createPhone();

    const summary = await restoreTestBackup(journal, bytes);

    expect(summary).toMatchObject({ addedCount: 1, skippedCount: 1, problems: [] });
    expect(await describeAllEntries(journal, device)).toMatchObject([{ title: 'Public' }]);
  });

  test('names a payload that was damaged while the journal was locked, and adds the rest', async () => {
    const source = await createProtectedPhone();
    await truncatePayload(source.device, source.entryId);
    source.journal.lock.lock();
    const { bytes } = await saveTestBackup(source.journal);

    const summary = await restoreTestBackup((await createPhone(OTHER_SECRET)).journal, bytes, {
      password,
    });

    expect(summary).toMatchObject({
      addedCount: 1,
      problems: [{ kind: 'damagedEntry', entryId: source.entryId }],
    });
  });

  test('does not accept a payload under the id of another entry', async () => {
    const { bytes } = await createProtectedBackup();
    const editedBytes = await editRecords(bytes, ([record]) => {
      record.id = '11111111-1111-4111-8111-111111111111';
    });

    const summary = await restoreTestBackup(
      (await createPhone(OTHER_SECRET)).journal,
      editedBytes,
      { password },
    );

    expect(summary).toMatchObject({ addedCount: 1, problems: [{ kind: 'damagedEntry' }] });
  });
});
