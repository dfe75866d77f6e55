import { BackupCancelledError } from '@/core/backup/backup-errors';

import { listPaths, packMembers, unpackMembers } from '../support/archive-editing';
import {
  createPhone,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { saveTestDraft, saveTestEntry } from '../support/builders';
import { describeAllEntries } from '../support/journal-snapshot';
import { nodeCrypto } from '../support/node-crypto';
import { createTestJournal } from '../support/test-journal';

const MEBIBYTE = 2 ** 20;

async function saveEntriesWithPhotos(journal, entryCount: number, photosPerEntry: number) {
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) {
    const photoContents = Array.from(
      { length: photosPerEntry },
      (_, index) => `photo ${entryIndex}-${index}`,
    );
    await saveTestEntry(journal, { photoContents });
  }
}

describe('1,200 photos', () => {
  let bytes: Uint8Array;
  let expectedEntries: unknown;

  beforeAll(async () => {
    const { journal, device } = await createPhone();
    await saveEntriesWithPhotos(journal, 40, 30);
    expectedEntries = await describeAllEntries(journal, device);
    ({ bytes } = await saveTestBackup(journal));
  });

  test('are all restored with their bytes', async () => {
    const { journal, device } = await createPhone();

    await restoreTestBackup(journal, bytes);

    expect(await describeAllEntries(journal, device)).toEqual(expectedEntries);
  });

  test('are refused with the names of those that fail their checksum', async () => {
    const members = await unpackMembers(bytes);
    const damagedPaths = listPaths(members, 'photos').slice(600, 605);
    for (const path of damagedPaths) members.set(path, Buffer.from('damaged'));

    const restoring = restoreTestBackup((await createPhone()).journal, await packMembers(members));

    const expectedText = `${damagedPaths.slice(0, 3).join('\n')}\nand 2 more`;
    await expect(restoring).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });
});

test('a draft restores when its records file comes before that of its source', async () => {
  const source = await createPhone();
  const entryId = await saveTestEntry(source.journal, { body: '旅'.repeat(190_000) });
  await saveTestDraft(source.journal, { mood: 1 }, entryId);
  const members = await unpackMembers((await saveTestBackup(source.journal)).bytes);
  const { journal, device } = await createPhone();

  await restoreTestBackup(journal, await packMembers([...members].reverse()));

  expect(members.has('data/entries-00002.jsonl')).toBe(true);
  expect(await describeAllEntries(journal, device)).toEqual(
    await describeAllEntries(source.journal, source.device),
  );
});

// benchmarks/backup-benchmark.ts measures the memory of real 2 GB files. These tests count the
// bytes that are held between a read and a write, which is what would make memory grow.
describe('memory', () => {
  const PHOTO_COUNT = 60;
  const MAX_HELD_BYTE_COUNT = 12 * MEBIBYTE;

  async function createLargeJournal(overrides = {}) {
    const phone = await createTestJournal({ overrides });
    for (let index = 0; index < PHOTO_COUNT / 30; index += 1) {
      await saveTestEntry(phone.journal, {
        photoContents: Array(30).fill(new Uint8Array(MEBIBYTE)),
      });
    }
    return phone;
  }

  test('a backup to a slow destination does not read ahead', async () => {
    let heldByteCount = 0;
    let peakByteCount = 0;
    const computeSha256 = async (bytes: Uint8Array) => {
      heldByteCount += bytes.length;
      return nodeCrypto.computeSha256(bytes);
    };
    const { journal, device } = await createLargeJournal({
      nativeCrypto: { ...nodeCrypto, computeSha256 },
    });
    device.backupStorage.beforeWrite = async (bytes) => {
      await new Promise(setImmediate);
      peakByteCount = Math.max(peakByteCount, heldByteCount);
      heldByteCount -= bytes.length;
    };

    await journal.backup.saveBackup(device.backupStorage.directory);

    expect(peakByteCount).toBeLessThan(MAX_HELD_BYTE_COUNT);
  });

  test('an interrupted restore did not read ahead, and leaves the journal as it was', async () => {
    const { bytes } = await saveTestBackup((await createLargeJournal()).journal);
    const { journal, device } = await createPhone();
    const expectedState = await readStoredState(device);
    const backup = await journal.backup.openBackup(device.backupStorage.createPickedFile(bytes));
    const controller = new AbortController();
    let peakByteCount = 0;
    device.backupStorage.beforeRead = (offset) => {
      peakByteCount = Math.max(peakByteCount, offset - device.files.size * MEBIBYTE);
      if (device.files.size > PHOTO_COUNT / 2) controller.abort();
    };

    await expect(backup.restore({ signal: controller.signal })).rejects.toThrow(
      BackupCancelledError,
    );

    expect(peakByteCount).toBeLessThan(MAX_HELD_BYTE_COUNT);
    expect(await readStoredState(device)).toEqual(expectedState);
  });
});
