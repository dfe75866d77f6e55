import { createTarPacker } from 'modern-tar';

import { ARCHIVE_LIMITS } from '@/core/backup/archive/archive-layout';
import {
  BackupLimitError,
  BackupReadError,
  ChecksumMismatchError,
  InvalidBackupError,
  NewerBackupError,
  NotABackupError,
  RestoreSpaceError,
  TruncatedBackupError,
} from '@/core/backup/backup-errors';

import {
  editArchive,
  editJson,
  editRecords,
  FIRST_RECORDS_PATH,
  listPaths,
  packMembers,
  unpackMembers,
} from '../support/archive-editing';
import {
  createPhone,
  openTestBackup,
  readStoredState,
  restoreTestBackup,
  saveTestBackup,
} from '../support/backup-steps';
import { createTextPage, saveTestDraft, saveTestEntry, TEST_SECRET } from '../support/builders';
import { describeEntry } from '../support/journal-snapshot';

const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';
const password = TEST_SECRET.value;

/** Its records are an entry with a photo and a page, a protected entry, and a draft of the first. */
let validBytes: Uint8Array;
let entryId: string;

beforeAll(async () => {
  const { journal } = await createPhone(TEST_SECRET);
  const { id: categoryId } = await journal.categories.createCategory({
    name: 'Travel',
    color: '#5B7669',
  });
  const values = { categoryId, photoContents: ['trail photo'], pages: [createTextPage('Note')] };
  entryId = await saveTestEntry(journal, values);
  await saveTestEntry(journal, { isProtected: true });
  await saveTestDraft(journal, { mood: 1 }, entryId);
  validBytes = (await saveTestBackup(journal)).bytes;
});

/** Restores into a used journal, checks that nothing changed or stayed open, and returns the error. */
async function getRefusal(bytes: Uint8Array, availableByteCount = 1e9) {
  const { journal, device } = await createPhone(TEST_SECRET);
  await saveTestEntry(journal, { photoContents: ['local photo'] });
  const expectedState = await readStoredState(device);
  device.availableByteCount = availableByteCount;

  const error = await restoreTestBackup(journal, bytes, { password }).catch((reason) => reason);

  expect(await readStoredState(device)).toEqual(expectedState);
  expect(device.backupStorage).toMatchObject({ openReaderCount: 0, unreleasedFileCount: 0 });
  return error;
}

function flipByte(bytes: Uint8Array, index: number): Uint8Array {
  const changedBytes = bytes.slice();
  changedBytes[index] ^= 1;
  return changedBytes;
}

const findText = (text: string) => Buffer.from(validBytes).lastIndexOf(text);

describe('a wrong file', () => {
  test.each([
    ['a text file', async () => new Uint8Array(Buffer.from('Dear diary'))],
    ['a file of zeros', async () => new Uint8Array(10_240)],
    [
      'the tar file of another app',
      () => packMembers([['manifest.json', Buffer.from('{"version":9}')]]),
    ],
  ])('%s is not a backup', async (_name, createBytes) => {
    expect(await getRefusal(await createBytes())).toBeInstanceOf(NotABackupError);
  });

  test('a file that cannot be read is reported as such', async () => {
    const { journal } = await createPhone();
    const openReader = () => Promise.reject(new Error('Permission denied'));

    const opening = journal.backup.openBackup({
      byteCount: 1,
      openReader,
      release: async () => {},
    });

    await expect(opening).rejects.toThrow(BackupReadError);
  });
});

describe('a truncated or altered archive', () => {
  test('is reported as incomplete wherever it is cut', async () => {
    for (let byteCount = 512; byteCount < validBytes.length; byteCount += 768) {
      expect(await getRefusal(validBytes.subarray(0, byteCount))).toBeInstanceOf(
        TruncatedBackupError,
      );
    }
  });

  test('is reported as incomplete when it is empty', async () => {
    expect(await getRefusal(new Uint8Array())).toBeInstanceOf(TruncatedBackupError);
  });

  test('names an altered photo', async () => {
    const [photoPath] = listPaths(await unpackMembers(validBytes), 'photos');

    const error = await getRefusal(flipByte(validBytes, findText('trail photo')));

    expect(error.userMessage).toContain(photoPath);
  });

  test.each([
    ['the manifest', '"inkfold-backup"'],
    ['a record', '"isProtected"'],
    ['a Markdown file', '# Test entry'],
  ])('fails its checksum when %s is altered', async (_name, text) => {
    expect(await getRefusal(flipByte(validBytes, findText(text)))).toBeInstanceOf(
      ChecksumMismatchError,
    );
  });

  test('is reported as damaged when a tar header is altered', async () => {
    expect(await getRefusal(flipByte(validBytes, findText('ustar')))).toBeInstanceOf(
      InvalidBackupError,
    );
  });

  test.each(['manifest.json', FIRST_RECORDS_PATH, 'checksums.sha256'])(
    'names a missing %s',
    async (path) => {
      const members = await unpackMembers(validBytes);
      members.delete(path);

      expect((await getRefusal(await packMembers(members))).userMessage).toContain(path);
    },
  );

  test('is refused when it holds a member twice', async () => {
    const members = [...(await unpackMembers(validBytes))];

    const bytes = await packMembers([
      ...members,
      [`copy/${FIRST_RECORDS_PATH}`, Buffer.from('{}')],
    ]);

    expect(await getRefusal(bytes)).toBeInstanceOf(InvalidBackupError);
  });

  test('is refused when it changes between verification and restore', async () => {
    const { journal } = await createPhone();
    const bytes = validBytes.slice();
    const backup = await openTestBackup(journal, bytes);

    bytes[findText('trail photo')] ^= 1;

    await expect(backup.restore()).rejects.toThrow(ChecksumMismatchError);
  });
});

test('a newer format version is refused before the rest is read', async () => {
  const bytes = await editJson(validBytes, 'manifest.json', (manifest) => (manifest.version = 2));

  expect(await getRefusal(bytes.subarray(0, 2048))).toBeInstanceOf(NewerBackupError);
});

test('too little space is reported before anything is written', async () => {
  expect(await getRefusal(validBytes, 100)).toBeInstanceOf(RestoreSpaceError);
});

describe('invalid data with matching checksums is refused', () => {
  test.each([
    ['a title over the limit', ([entry]) => (entry.content.title = 'x'.repeat(121))],
    [
      '21 tags',
      ([entry]) => (entry.content.tags = Array.from({ length: 21 }, (_, index) => `t${index}`)),
    ],
    ['a mood of 6', ([entry]) => (entry.content.mood = 6)],
    ['30 February', ([entry]) => (entry.entryDate = '2027-02-30')],
    ['a negative timestamp', ([entry]) => (entry.updatedAt = -1)],
    [
      'a blank saved entry',
      ([entry]) => Object.assign(entry.content, { title: ' ', photos: [], pages: [] }),
    ],
    ['an element of no size', ([entry]) => (entry.content.pages[0].elements[0].width = 0)],
    ['a path as a file name', ([entry]) => (entry.content.photos[0].fileName = '../journal.db')],
    [
      'a key on a plaintext photo',
      ([entry]) => (entry.content.photos[0].encryptionKey = 'a'.repeat(64)),
    ],
    ['a repeated photo id', ([entry]) => entry.content.photos.push(entry.content.photos[0])],
    ['a repeated page id', ([entry]) => entry.content.pages.push(entry.content.pages[0])],
    ['a repeated entry id', ([entry, , draft]) => (draft.id = entry.id)],
    ['an unknown category', ([entry]) => (entry.categoryId = UNKNOWN_ID)],
    ['an unknown source', ([, , draft]) => (draft.sourceEntryId = UNKNOWN_ID)],
    ['a draft that is its own source', ([, , draft]) => (draft.sourceEntryId = draft.id)],
    ['a saved entry with a source', ([entry, other]) => (entry.sourceEntryId = other.id)],
    [
      'two drafts of one entry',
      ([entry, other]) => Object.assign(other, { status: 'draft', sourceEntryId: entry.id }),
    ],
    ['a payload that is not hex', ([, other]) => (other.cipherPayload = 'xyz')],
    ['a removed record', (records) => records.pop()],
    ['an added record', (records) => records.push({ ...records[0], id: UNKNOWN_ID })],
  ])('%s', async (_name, edit) => {
    expect(await getRefusal(await editRecords(validBytes, edit))).toBeInstanceOf(
      InvalidBackupError,
    );
  });

  test.each([
    ['1 KDF iteration', (manifest) => (manifest.credentials.kdfIterations = 1)],
    ['a billion KDF iterations', (manifest) => (manifest.credentials.kdfIterations = 1e9)],
    ['a short salt', (manifest) => (manifest.credentials.salt = 'ab')],
    ['protected entries with no credentials', (manifest) => (manifest.credentials = null)],
  ])('%s', async (_name, edit) => {
    const bytes = await editJson(validBytes, 'manifest.json', edit);

    expect(await getRefusal(bytes)).toBeInstanceOf(InvalidBackupError);
  });

  test.each([
    [
      'two categories of one name',
      ({ categories }) => categories.push({ ...categories[0], id: UNKNOWN_ID }),
    ],
    ['an unknown default category', ({ settings }) => (settings.defaultCategoryId = UNKNOWN_ID)],
    ['an unknown appearance', ({ settings }) => (settings.appearance = 'neon')],
  ])('%s', async (_name, edit) => {
    const bytes = await editJson(validBytes, 'data/journal.json', edit);

    expect(await getRefusal(bytes)).toBeInstanceOf(InvalidBackupError);
  });
});

describe('limits', () => {
  test('too many entries are refused from the declared count', async () => {
    const bytes = await editJson(validBytes, 'data/journal.json', ({ counts }) => {
      counts.entryCount = ARCHIVE_LIMITS.entryCount + 1;
    });

    expect((await getRefusal(bytes)).userMessage).toContain('more than 250,000 entries');
  });

  test('a member that is too large is refused from its header', async () => {
    const { readable, controller } = createTarPacker();
    controller.add({ name: FIRST_RECORDS_PATH, size: ARCHIVE_LIMITS.memberByteCount + 1 });
    const { value: headerBytes } = await readable.getReader().read();

    const bytes = new Uint8Array(Buffer.concat([headerBytes, Buffer.alloc(4 * 2 ** 20)]));

    expect(await getRefusal(bytes)).toBeInstanceOf(BackupLimitError);
  });

  test('a record that is too large is refused before it is parsed', async () => {
    const bytes = await editArchive(validBytes, (members) =>
      members.set(FIRST_RECORDS_PATH, Buffer.alloc(ARCHIVE_LIMITS.recordByteCount + 1, '[')),
    );

    expect((await getRefusal(bytes)).userMessage).toContain('an entry larger than 64 MB');
  });
});

describe('what an archive can write', () => {
  async function restoreEditedEntry(edit) {
    const { journal } = await createPhone();
    await restoreTestBackup(
      journal,
      await editRecords(validBytes, ([entry]) => edit(entry.content)),
    );
    return describeEntry(journal, await journal.entries.loadEntry(entryId));
  }

  test('text is sanitized like typed text', async () => {
    const entry = await restoreEditedEntry((content) => {
      content.title = content.body = content.pages[0].elements[0].text = 'a\0b\uD800';
      content.tags = ['#Hiking', 'hiking', 'Cafe\u0301\0'];
    });

    const text = 'ab\uFFFD';
    expect(entry).toMatchObject({
      title: text,
      body: text,
      tags: ['hiking', 'café'],
      pages: [{ elements: [{ text }] }],
    });
  });

  test('an image element whose photo is not in the entry is dropped', async () => {
    const entry = await restoreEditedEntry(({ pages }) =>
      Object.assign(pages[0].elements[0], { type: 'image', photoId: UNKNOWN_ID }),
    );

    expect(entry.pages[0].elements).toEqual([]);
  });

  test('a record cannot refer to a file that is already on the phone', async () => {
    const { journal } = await createPhone();
    const localId = await saveTestEntry(journal, { photoContents: ['local photo'] });
    const [localPhoto] = (await journal.entries.loadEntry(localId)).content.photos;
    const bytes = await editRecords(validBytes, ([entry]) => (entry.content.photos = [localPhoto]));

    await restoreTestBackup(journal, bytes);

    const entry = await describeEntry(journal, await journal.entries.loadEntry(entryId));
    expect(entry.photoContents).toEqual([null]);
  });

  test('no member name becomes a file name', async () => {
    const members = await unpackMembers(validBytes);
    const [photoPath] = listPaths(members, 'photos');
    const { journal, device } = await createPhone();

    await restoreTestBackup(
      journal,
      await packMembers(members.set('../journal.db', Buffer.from('x'))),
    );

    const newFileName = expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/);
    expect([...device.files.keys()]).toEqual([newFileName, newFileName]);
    expect(device.files.has(photoPath.replace('photos/', ''))).toBe(false);
  });
});
