import type { FileStore } from '@/core/platform/file-store';

import type { WriteStepKind } from './fault-injector';

interface MemoryFileStoreOptions {
  readonly files: Map<string, Uint8Array>;
  /** Throws to make a write step fail. */
  checkWriteStep(stepKind: WriteStepKind): void;
  getDirectoryUri(): string;
  getAvailableByteCount(): number;
}

export function createMemoryFileStore(options: MemoryFileStoreOptions): FileStore {
  const { files, checkWriteStep } = options;
  return {
    async writeFile(fileName, bytes) {
      checkWriteStep('fileWrite');
      if (files.has(fileName)) throw new Error(`File ${fileName} already exists`);
      files.set(fileName, new Uint8Array(bytes));
    },
    async deleteFile(fileName) {
      checkWriteStep('fileDelete');
      files.delete(fileName);
    },
    readFile: async (fileName) => files.get(fileName)?.slice() ?? null,
    listFileNames: async () => [...files.keys()],
    getFileUri: (fileName) => `${options.getDirectoryUri()}/${fileName}`,
    getUsedByteCount: async () => [...files.values()].reduce((sum, file) => sum + file.length, 0),
    getAvailableByteCount: async () => options.getAvailableByteCount(),
  };
}
