import { DamagedDataError } from '@/core/errors';

import { createUnlockedJournal, saveTestEntry, TEST_SECRET } from '../support/builders';
import type { TestDevice } from '../support/test-device';
import { launchJournal } from '../support/test-journal';

type BlobColumn = 'nonce' | 'cipherPayload';

async function readBlob(device: TestDevice, entryId: string, column: BlobColumn) {
  const sql = `SELECT ${column} AS bytes FROM Entry WHERE id = ?`;
  const [{ bytes }] = await device.executeSql<{ bytes: Uint8Array }>(sql, [entryId]);
  return bytes;
}

async function writeBlob(
  device: TestDevice,
  entryId: string,
  column: BlobColumn,
  bytes: Uint8Array,
) {
  await device.executeSql(`UPDATE Entry SET ${column} = ? WHERE id = ?`, [bytes, entryId]);
}

function flipBit(bytes: Uint8Array, byteIndex: number): Uint8Array {
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}

async function createJournalWithTwoProtectedEntries() {
  const { journal, device } = await createUnlockedJournal();
  const entryId = await saveTestEntry(journal, {
    title: 'First',
    isProtected: true,
    photoContents: ['photo bytes'],
  });
  const otherEntryId = await saveTestEntry(journal, { title: 'Second', isProtected: true });
  return { journal, device, entryId, otherEntryId };
}

test.each(['nonce', 'cipherPayload'] as const)(
  'a flipped bit in any byte of %s is reported as damage',
  async (column) => {
    const { journal, device, entryId } = await createJournalWithTwoProtectedEntries();
    const bytes = await readBlob(device, entryId, column);

    for (const byteIndex of bytes.keys()) {
      await writeBlob(device, entryId, column, flipBit(bytes, byteIndex));

      await expect(journal.entries.loadEntry(entryId)).rejects.toThrow(DamagedDataError);
    }
  },
);

test('a payload that is moved to another row with its nonce is reported as damage', async () => {
  const { journal, device, entryId, otherEntryId } = await createJournalWithTwoProtectedEntries();

  for (const column of ['nonce', 'cipherPayload'] as const) {
    await writeBlob(device, otherEntryId, column, await readBlob(device, entryId, column));
  }

  await expect(journal.entries.loadEntry(otherEntryId)).rejects.toThrow(DamagedDataError);
});

test.each([0, 1, 10, 40])(
  'a payload truncated to %i bytes is damage, not a wrong password, and other entries open',
  async (byteCount) => {
    const { device, entryId, otherEntryId } = await createJournalWithTwoProtectedEntries();
    const payload = await readBlob(device, entryId, 'cipherPayload');
    await writeBlob(device, entryId, 'cipherPayload', payload.slice(0, byteCount));
    const journal = await launchJournal(device);

    const result = await journal.lock.unlock(TEST_SECRET.value);

    expect(result).toBe('unlocked');
    await expect(journal.entries.loadEntry(entryId)).rejects.toThrow(DamagedDataError);
    expect((await journal.entries.loadEntry(otherEntryId)).content.title).toBe('Second');
    expect(await device.executeSql('SELECT failedAttempts FROM LockConfig')).toEqual([
      { failedAttempts: 0 },
    ]);
  },
);

test('a flipped bit in a photo file makes the photo unreadable, and its entry still opens', async () => {
  const { journal, device, entryId } = await createJournalWithTwoProtectedEntries();
  device.files.forEach((bytes, fileName) => device.files.set(fileName, flipBit(bytes, 14)));

  const { content } = await journal.entries.loadEntry(entryId);

  expect(await journal.photos.readPhotoBytes(content.photos[0])).toBeNull();
  expect(await journal.photos.readDecryptedUri(content.photos[0])).toBeNull();
});

test('a damaged entry keeps the lock from being removed, so that it is not lost silently', async () => {
  const { journal, device, entryId } = await createJournalWithTwoProtectedEntries();
  await writeBlob(device, entryId, 'nonce', new Uint8Array(12));

  await expect(journal.lock.removeLock()).rejects.toThrow('damaged');

  expect(journal.lock.getState().kind).toBe('password');
  expect(await journal.lock.countProtectedEntries()).toEqual({ entryCount: 1, draftCount: 0 });
});
