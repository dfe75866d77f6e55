import { StorageFullError } from '@/core/errors';
import type {
  BackupFilePicker,
  ExternalFile,
  FileWriter,
} from '@/core/platform/backup-file-picker';

import { getPreviewOptions } from '../preview-options';
import { chooseFiles } from './file-chooser';

function createExternalFile(blob: Blob): ExternalFile {
  return {
    byteCount: blob.size,
    async openReader() {
      let offset = 0;
      return {
        async readChunk(maxByteCount) {
          const chunk = blob.slice(offset, offset + maxByteCount);
          offset += chunk.size;
          return new Uint8Array(await chunk.arrayBuffer());
        },
        close: async () => undefined,
      };
    },
  };
}

function createDownloadWriter(fileName: string): FileWriter {
  const parts: Blob[] = [];
  return {
    async appendBytes(bytes) {
      if (getPreviewOptions().storage === 'full') throw new StorageFullError();
      parts.push(new Blob([bytes.slice()]));
    },

    async finishWriting() {
      const blob = new Blob(parts, { type: 'application/x-tar' });
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return createExternalFile(blob);
    },

    async deleteFile() {
      parts.length = 0;
    },
  };
}

/** A backup is saved as a download, so there is no directory to choose. */
export const browserBackupFilePicker: BackupFilePicker = {
  pickDirectory: async () => ({ createFile: async (fileName) => createDownloadWriter(fileName) }),

  async pickFile() {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    return file ? { ...createExternalFile(file), release: async () => undefined } : null;
  },
};
