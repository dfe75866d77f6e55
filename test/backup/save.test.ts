import {
  BackupCancelledError,
  BackupWriteError,
  DestinationFullError,
} from '@/core/backup/backup-errors';

import { listPaths, unpackMembers } from '../support/archive-editing';
import { createPhone, restoreTestBackup, saveTestBackup } from '../support/backup-steps';
import {
  createTextPage,
  openTestEditor,
  saveTestDraft,
  saveTestEntry,
  TEST_DATE,
} from '../support/builders';
import { describeAllEntries } from '../support/journal-snapshot';
import { createTestJournal } from '../support/test-journal';

const LARGE_PHOTOS = Array.from({ length: 12 }, (_, index) => new Uint8Array(2 ** 20).fill(index));

/** A journal whose archive is larger than the packer's buffer, and one earlier backup. */
async function createPhoneWithEarlierBackup() {
  const { journal, device } = await createPhone();
  await saveTestEntry(journal, { photoContents: LARGE_PHOTOS });
  const earlierFiles = new Map([['inkfold-backup-earlier.tar', Uint8Array.of(1, 2, 3)]]);
  const storage = device.backupStorage;
  earlierFiles.forEach((bytes, fileName) => storage.files.set(fileName, bytes));
  return { journal, device, storage, earlierFiles };
}

test('names the archive after the local date and time', async () => {
  const { journal, device } = await createPhone();
  device.clock.setTime(new Date(2027, 0, 10, 9, 5, 30));

  const { summary } = await saveTestBackup(journal);

  expect(summary.fileName).toMatch(/^inkfold-backup-2027-01-10-0905\d\d\.tar$/);
});

test('summarizes what it saved, counting a photo that a draft shares once', async () => {
  const { journal } = await createPhone();
  const entryId = await saveTestEntry(journal, { photoContents: ['first', 'second'] });
  await saveTestDraft(journal, { body: 'More' }, entryId);

  const { summary, bytes } = await saveTestBackup(journal);

  expect(summary).toMatchObject({
    entryCount: 1,
    draftCount: 1,
    photoCount: 2,
    byteCount: bytes.length,
    problems: [],
  });
});

test('records the date of the backup', async () => {
  const { journal, device } = await createPhone();
  const startedAt = device.clock.getTime();

  await saveTestBackup(journal);

  expect((await journal.settings.getSettings()).lastBackupAt).toBeGreaterThanOrEqual(startedAt);
});

test('includes text that an open editor has not autosaved yet', async () => {
  const { journal } = await createPhone();
  const session = await openTestEditor(journal, { body: 'Just typed' });

  const { summary } = await saveTestBackup(journal);

  expect(summary.draftCount).toBe(1);
  await session.close();
});

test('is a snapshot: an entry that is deleted during the backup is saved whole', async () => {
  const { journal, device, storage } = await createPhoneWithEarlierBackup();
  const expectedEntries = await describeAllEntries(journal, device);
  let deletion: Promise<void> | undefined;
  storage.beforeWrite = () =>
    void (deletion ??= journal.entries.deleteEntry(expectedEntries[0].id));

  const { fileName } = await journal.backup.saveBackup(storage.directory);
  await deletion;

  const target = await createPhone();
  await restoreTestBackup(target.journal, storage.files.get(fileName));
  expect(await describeAllEntries(target.journal, target.device)).toEqual(expectedEntries);
});

test('reports increasing progress', async () => {
  const { journal, storage } = await createPhoneWithEarlierBackup();
  const fractions: number[] = [];

  await journal.backup.saveBackup(storage.directory, { onProgress: (it) => fractions.push(it) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, expect.closeTo(1, 1)]);
});

describe('a backup that does not finish leaves only the earlier backup', () => {
  test.each([
    ['writing', 0.3],
    ['verification', 0.8],
  ])('when it is cancelled during %s', async (_phase, cancelFraction) => {
    const { journal, storage, earlierFiles } = await createPhoneWithEarlierBackup();
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();

    const saving = journal.backup.saveBackup(storage.directory, {
      signal: controller.signal,
      onProgress,
    });

    await expect(saving).rejects.toThrow(BackupCancelledError);
    expect(storage.files).toEqual(earlierFiles);
  });

  // The last value fails after the final photo has been handed to the packer.
  test.each([0, 5e6, 12.58e6])('when the destination is full after %d bytes', async (byteCount) => {
    const { journal, storage, earlierFiles } = await createPhoneWithEarlierBackup();
    storage.availableByteCount = byteCount;

    await expect(journal.backup.saveBackup(storage.directory)).rejects.toThrow(
      DestinationFullError,
    );

    expect(storage.files).toEqual(earlierFiles);
  });

  test('when the bytes that are read back differ', async () => {
    const { journal, storage, earlierFiles } = await createPhoneWithEarlierBackup();
    storage.beforeWrite = (bytes) => void (bytes[bytes.length >> 1] ^= 1);

    await expect(journal.backup.saveBackup(storage.directory)).rejects.toThrow(BackupWriteError);

    expect(storage.files).toEqual(earlierFiles);
  });
});

test('a failed backup does not count as the last backup', async () => {
  const { journal, storage } = await createPhoneWithEarlierBackup();
  storage.availableByteCount = 0;

  await expect(journal.backup.saveBackup(storage.directory)).rejects.toThrow();

  expect((await journal.settings.getSettings()).lastBackupAt).toBeNull();
});

test('a full phone can save a backup to another volume', async () => {
  const { journal, device } = await createPhone();
  await saveTestEntry(journal);
  device.faults.isStorageFull = true;

  expect((await saveTestBackup(journal)).summary.entryCount).toBe(1);
});

describe('a fault in one entry does not stop the backup', () => {
  test('a missing photo file is named', async () => {
    const { journal, device } = await createPhone();
    const entryId = await saveTestEntry(journal, {
      title: 'Hike',
      photoContents: ['lost', 'kept'],
    });
    device.files.delete((await journal.entries.loadEntry(entryId)).content.photos[0].fileName);

    const { summary } = await saveTestBackup(journal);

    expect(summary.photoCount).toBe(1);
    expect(summary.problems).toEqual([
      { kind: 'missingPhoto', entryId, entryDate: TEST_DATE, title: 'Hike' },
    ]);
  });

  test('a row that a restore would refuse is named and left out', async () => {
    const { journal, device } = await createPhone();
    const entryId = await saveTestEntry(journal, { pages: [createTextPage('Note')] });
    await saveTestEntry(journal);
    await device.executeSql(`UPDATE CanvasElement SET color = 'not a colour'`);

    const { summary } = await saveTestBackup(journal);

    expect(summary).toMatchObject({ entryCount: 1, problems: [{ kind: 'damagedEntry', entryId }] });
  });

  test('a page that cannot be rendered has no image', async () => {
    const rejectRendering = () => Promise.reject(new Error('Out of memory'));
    const imageRenderer = {
      renderPageImage: rejectRendering,
      renderPhotoThumbnail: rejectRendering,
    };
    const { journal } = await createTestJournal({ overrides: { imageRenderer } });
    await saveTestEntry(journal, { pages: [createTextPage('Note')] });

    const { bytes, summary } = await saveTestBackup(journal);

    expect(summary.entryCount).toBe(1);
    expect(listPaths(await unpackMembers(bytes), 'pages')).toEqual([]);
  });
});
