import { StorageFullError } from '@/core/errors';

import { fakeDisk, resetFakeDisk } from '../../../test/support/fake-expo-file-system';
import { createDeviceFileStore } from './device-file-store';

jest.mock('expo-file-system', () => require('../../../test/support/fake-expo-file-system'));
jest.mock('expo-file-system/legacy', () => require('../../../test/support/fake-expo-file-system'));

const PHOTO_BYTES = Uint8Array.of(1, 2, 3, 4);
const fileStore = createDeviceFileStore();

beforeEach(resetFakeDisk);

describe('writeFile', () => {
  it('stores the bytes in Documents/journal/files', async () => {
    await fileStore.writeFile('a.jpg', PHOTO_BYTES);

    expect(fakeDisk.bytesByUri.get('file:///Documents/journal/files/a.jpg')).toEqual(PHOTO_BYTES);
  });

  it('rejects a short write and leaves no partial file', async () => {
    fakeDisk.maxWriteByteCount = 3;

    await expect(fileStore.writeFile('a.jpg', PHOTO_BYTES)).rejects.toThrow('3 of 4 bytes');

    expect(await fileStore.listFileNames()).toEqual([]);
  });

  it('reports a failure on a full disk as StorageFullError', async () => {
    fakeDisk.writeError = new Error('Unable to write to a file handle');
    fakeDisk.availableByteCount = 4096;

    await expect(fileStore.writeFile('a.jpg', PHOTO_BYTES)).rejects.toThrow(StorageFullError);
  });

  it('keeps the original error when the disk has room', async () => {
    fakeDisk.writeError = new Error('I/O error');

    await expect(fileStore.writeFile('a.jpg', PHOTO_BYTES)).rejects.toBe(fakeDisk.writeError);
  });

  it('closes the handle after a failed write', async () => {
    fakeDisk.writeError = new Error('I/O error');

    await expect(fileStore.writeFile('a.jpg', PHOTO_BYTES)).rejects.toThrow();

    expect(fakeDisk.openHandleCount).toBe(0);
  });

  it('leaves an existing file of the same name untouched', async () => {
    await fileStore.writeFile('a.jpg', PHOTO_BYTES);

    await expect(fileStore.writeFile('a.jpg', Uint8Array.of(9))).rejects.toThrow('already exists');

    expect(await fileStore.readFile('a.jpg')).toEqual(PHOTO_BYTES);
  });
});

describe('readFile', () => {
  it('resolves to null for a missing file', async () => {
    expect(await fileStore.readFile('missing.jpg')).toBeNull();
  });

  it('rejects when an existing file cannot be read', async () => {
    await fileStore.writeFile('a.jpg', PHOTO_BYTES);
    fakeDisk.readError = new Error('I/O error');

    await expect(fileStore.readFile('a.jpg')).rejects.toThrow('I/O error');
  });
});

describe('deleteFile', () => {
  it('deletes only the named file', async () => {
    await fileStore.writeFile('a.jpg', PHOTO_BYTES);
    await fileStore.writeFile('b.enc', PHOTO_BYTES);

    await fileStore.deleteFile('a.jpg');

    expect(await fileStore.listFileNames()).toEqual(['b.enc']);
  });

  it('succeeds for a missing file', async () => {
    await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('getUsedByteCount', () => {
  it('is 0 before the first file is written', async () => {
    expect(await fileStore.getUsedByteCount()).toBe(0);
  });

  it('counts the files and not the database', async () => {
    fakeDisk.bytesByUri.set('file:///Documents/journal/journal.db', new Uint8Array(100));
    await fileStore.writeFile('a.jpg', PHOTO_BYTES);

    expect(await fileStore.getUsedByteCount()).toBe(PHOTO_BYTES.byteLength);
  });
});

it('returns the URI at which a file is stored', async () => {
  await fileStore.writeFile('a.jpg', PHOTO_BYTES);

  expect(fakeDisk.bytesByUri.get(fileStore.getFileUri('a.jpg'))).toEqual(PHOTO_BYTES);
});
