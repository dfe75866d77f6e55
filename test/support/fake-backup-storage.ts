import { StorageFullError } from '@/core/errors';
import type {
  BackupFilePicker,
  ExternalFile,
  FileWriter,
  PickedDirectory,
  PickedFile,
} from '@/core/platform/backup-file-picker';

/** The directory outside the app that the user picks, with the pickers that lead to it. */
export class FakeBackupStorage {
  /** The content of the directory, by file name. */
  readonly files = new Map<string, Uint8Array>();
  isDirectoryPickerCancelled = false;
  /** The content of the file that the user picks next. Null cancels the picker. */
  nextPickedBytes: Uint8Array | null = null;
  availableByteCount = Infinity;
  openReaderCount = 0;
  unreleasedFileCount = 0;
  /** Awaited while a picker is open, for example to send the app to the background. */
  whilePickerIsOpen: () => void | Promise<void> = () => undefined;
  /** Awaited before each write, which it can delay, fail or corrupt. */
  beforeWrite: (bytes: Uint8Array) => void | Promise<void> = () => undefined;
  beforeRead: (offset: number) => void = () => undefined;

  readonly directory: PickedDirectory = {
    createFile: async (fileName) => this.createFileWriter(fileName),
  };

  readonly picker: BackupFilePicker = {
    pickDirectory: async () => {
      await this.whilePickerIsOpen();
      return this.isDirectoryPickerCancelled ? null : this.directory;
    },
    pickFile: async () => {
      await this.whilePickerIsOpen();
      return this.nextPickedBytes && this.createPickedFile(this.nextPickedBytes);
    },
  };

  createPickedFile(bytes: Uint8Array): PickedFile {
    this.unreleasedFileCount += 1;
    const release = async () => void (this.unreleasedFileCount -= 1);
    return { ...this.createExternalFile(bytes), release };
  }

  private createExternalFile(bytes: Uint8Array): ExternalFile {
    return {
      byteCount: bytes.length,
      openReader: async () => {
        let offset = 0;
        this.openReaderCount += 1;
        return {
          readChunk: async (maxByteCount) => {
            this.beforeRead(offset);
            const chunk = new Uint8Array(bytes.subarray(offset, offset + maxByteCount));
            offset += chunk.length;
            return chunk;
          },
          close: async () => void (this.openReaderCount -= 1),
        };
      },
    };
  }

  private createFileWriter(fileName: string): FileWriter {
    if (this.files.has(fileName)) throw new Error(`File ${fileName} already exists`);
    this.files.set(fileName, new Uint8Array());
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: async (bytes) => {
        const chunk = new Uint8Array(bytes);
        await this.beforeWrite(chunk);
        if (chunk.length > this.availableByteCount) throw new StorageFullError();
        this.availableByteCount -= chunk.length;
        chunks.push(chunk);
      },
      finishWriting: async () => {
        const bytes = new Uint8Array(Buffer.concat(chunks));
        this.files.set(fileName, bytes);
        return this.createExternalFile(bytes);
      },
      deleteFile: async () => void this.files.delete(fileName),
    };
  }
}
