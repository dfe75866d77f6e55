import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStore } from '@/core/platform/file-store';

import { translateWriteError } from './disk-space';
import { getJournalDirectory } from './journal-directory';

// File.write() ignores a short write on Android; a handle writes until every byte is stored.
async function writeAllBytes(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    await handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
  if (file.size !== bytes.byteLength) {
    throw new Error(`Short write to ${file.name}: ${file.size} of ${bytes.byteLength} bytes`);
  }
}

/** Stores files in Documents/journal/files. */
export function createDeviceFileStore(): FileStore {
  const directory = new Directory(getJournalDirectory(), 'files');

  return {
    async writeFile(fileName, bytes) {
      const file = new File(directory, fileName);
      // Checked first, so that the cleanup below can only delete the file that this call created.
      if (file.exists) throw new Error(`File ${fileName} already exists`);
      try {
        file.create({ intermediates: true });
        await writeAllBytes(file, bytes);
      } catch (error) {
        const writeError = translateWriteError(error, bytes.byteLength);
        if (file.exists) file.delete();
        throw writeError;
      }
    },

    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },

    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },

    // Directory.list() and Directory.size visit every file on the JavaScript thread. The legacy
    // functions do that work on a background thread and create no native object for each file.
    async listFileNames() {
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },

    async getUsedByteCount() {
      const directoryInfo = await getInfoAsync(directory.uri);
      return directoryInfo.exists ? directoryInfo.size : 0;
    },

    getFileUri: (fileName) => Paths.join(directory, fileName),

    getAvailableByteCount: async () => Paths.availableDiskSpace,
  };
}
