import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageFullError } from '@/core/errors';

import { fakeDisk, resetFakeDisk } from '../../../test/support/fake-expo-file-system';
import { deviceBackupFilePicker } from './device-backup-file-picker';

jest.mock('expo-file-system', () => require('../../../test/support/fake-expo-file-system'));

const DIRECTORY_URI = 'file:///Backups';
const FILE_URI = `${DIRECTORY_URI}/backup.tar`;

beforeEach(resetFakeDisk);

async function createFileWriter() {
  Directory.pickDirectoryAsync = async () => new Directory(DIRECTORY_URI);
  return (await deviceBackupFilePicker.pickDirectory()).createFile('backup.tar');
}

function pickExistingFile() {
  fakeDisk.bytesByUri.set(FILE_URI, Uint8Array.of(1, 2, 3));
  File.pickFileAsync = async () => ({ result: new File(FILE_URI), canceled: false });
  return deviceBackupFilePicker.pickFile();
}

describe('saving', () => {
  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    '%s is a cancellation',
    async (code) => {
      Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error(), { code }));

      expect(await deviceBackupFilePicker.pickDirectory()).toBeNull();
    },
  );

  test('any other failure of the picker is reported', async () => {
    Directory.pickDirectoryAsync = () => Promise.reject(new Error('No activity'));

    await expect(deviceBackupFilePicker.pickDirectory()).rejects.toThrow('No activity');
  });

  test('appended bytes are read back in order', async () => {
    const fileWriter = await createFileWriter();
    await fileWriter.appendBytes(Uint8Array.of(1, 2));
    await fileWriter.appendBytes(Uint8Array.of(3));

    const reader = await (await fileWriter.finishWriting()).openReader();

    const chunks = [
      await reader.readChunk(2),
      await reader.readChunk(2),
      await reader.readChunk(2),
    ];
    expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
  });

  test('a second file marks an unfinished file as incomplete', async () => {
    await createFileWriter();

    const uris = [...fakeDisk.bytesByUri.keys()].map(decodeURI);
    expect(uris).toEqual([FILE_URI, `${FILE_URI} is incomplete.txt`]);
  });

  test('a finished file is not marked as incomplete', async () => {
    await (await createFileWriter()).finishWriting();

    expect([...fakeDisk.bytesByUri.keys()]).toEqual([FILE_URI]);
  });

  test('deleting an unfinished file closes its handle', async () => {
    const fileWriter = await createFileWriter();

    await fileWriter.deleteFile();

    expect([fakeDisk.bytesByUri.size, fakeDisk.openHandleCount]).toEqual([0, 0]);
  });

  test('an existing file of the same name is left alone', async () => {
    fakeDisk.bytesByUri.set(FILE_URI, Uint8Array.of(7));

    await expect(createFileWriter()).rejects.toThrow('already exists');

    expect(fakeDisk.bytesByUri.get(FILE_URI)).toEqual(Uint8Array.of(7));
  });

  test('a full volume is recognized while the phone itself has space', async () => {
    const fileWriter = await createFileWriter();
    fakeDisk.writeError = new Error('write failed: ENOSPC (No space left on device)');

    await expect(fileWriter.appendBytes(Uint8Array.of(1))).rejects.toThrow(StorageFullError);
  });
});

describe('restoring', () => {
  test('a cancelled picker gives no file', async () => {
    File.pickFileAsync = async () => ({ result: null, canceled: true });

    expect(await deviceBackupFilePicker.pickFile()).toBeNull();
  });

  test('closing a reader closes its handle', async () => {
    const reader = await (await pickExistingFile()).openReader();

    await reader.close();

    expect(fakeDisk.openHandleCount).toBe(0);
  });

  test('releasing deletes the temporary copy on iOS, and never the original on Android', async () => {
    const file = await pickExistingFile();

    await file.release();

    expect(fakeDisk.bytesByUri.has(FILE_URI)).toBe(Platform.OS === 'android');
  });
});
