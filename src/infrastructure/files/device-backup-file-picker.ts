import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { StorageFullError } from '@/core/errors';
import type {
  BackupFilePicker,
  ExternalFile,
  FileWriter,
} from '@/core/platform/backup-file-picker';

import { translateWriteError } from './disk-space';

const TAR_MIME_TYPE = 'application/x-tar';

/** The codes of PickerCancelledException on Android and FilePickingCancelledException on iOS. */
const CANCELLATION_CODES: readonly unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
];

/** The picked directory may be on another volume, whose free space the app cannot query. */
const VOLUME_FULL_MESSAGE = /ENOSPC|no space left|out of space|enough space/i;

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
}

function createExternalFile(file: File): ExternalFile {
  return {
    byteCount: file.size,
    async openReader() {
      const handle = file.open(FileMode.ReadOnly);
      return {
        readChunk: (maxByteCount) => handle.readBytes(maxByteCount),
        close: async () => handle.close(),
      };
    },
  };
}

function deleteIfExists(file: File | undefined): void {
  if (file?.exists) file.delete();
}

function createFileWriter(file: File, markerFile: File): FileWriter {
  // Android cannot open a content URI for both reading and writing.
  const handle = file.open(FileMode.WriteOnly);
  return {
    async appendBytes(bytes) {
      try {
        await handle.writeBytes(bytes);
      } catch (cause) {
        if (VOLUME_FULL_MESSAGE.test(String(cause))) throw new StorageFullError({ cause });
        throw translateWriteError(cause, bytes.byteLength);
      }
    },

    async finishWriting() {
      handle.close();
      deleteIfExists(markerFile);
      return createExternalFile(file);
    },

    async deleteFile() {
      try {
        handle.close();
      } finally {
        file.delete();
        deleteIfExists(markerFile);
      }
    },
  };
}

async function createFile(directory: Directory, fileName: string): Promise<FileWriter> {
  // If the name is taken, iOS throws and Android appends a number.
  const file = directory.createFile(fileName, TAR_MIME_TYPE);
  let markerFile: File | undefined;
  try {
    // A kill leaves a partial file, and Android cannot rename a document once it is complete.
    // An empty file beside it says that it is partial.
    markerFile = directory.createFile(`${fileName} is incomplete.txt`, 'text/plain');
    return createFileWriter(file, markerFile);
  } catch (error) {
    file.delete();
    deleteIfExists(markerFile);
    throw error;
  }
}

export const deviceBackupFilePicker: BackupFilePicker = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { createFile: (fileName) => createFile(directory, fileName) };
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },

  async pickFile() {
    // No MIME type is given, because a renamed backup must restore too.
    const { result: file } = await File.pickFileAsync();
    if (file === null) return null;
    return {
      ...createExternalFile(file),
      async release() {
        // iOS returns a temporary copy. On Android this is the user's own file.
        if (Platform.OS === 'ios' && file.exists) file.delete();
      },
    };
  },
};
