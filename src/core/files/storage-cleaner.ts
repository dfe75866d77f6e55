import type { FileStore } from '../platform/file-store';
import type { MaintenanceRepository } from './maintenance-repository';

/** A screen's query waits for at most one batch, however many files the startup cleanup checks. */
const BATCH_FILE_COUNT = 200;

/**
 * The last step of every write. Call it inside the write queue. It never rejects, because the
 * write has already committed or failed, and the next startup repeats the cleanup.
 */
export interface StorageCleaner {
  /** Deletes those of `candidateFileNames` that no row references, and vacuums if needed. */
  cleanUp(candidateFileNames: readonly string[]): Promise<void>;
  /** Like `cleanUp`, with every file in the file store as a candidate. */
  cleanUpAllFiles(): Promise<void>;
}

export function createStorageCleaner(
  fileStore: FileStore,
  repository: MaintenanceRepository,
): StorageCleaner {
  async function deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    for (let startIndex = 0; startIndex < fileNames.length; startIndex += BATCH_FILE_COUNT) {
      const batch = fileNames.slice(startIndex, startIndex + BATCH_FILE_COUNT);
      const unreferencedNames = await repository.filterUnreferencedFileNames(batch);
      await Promise.allSettled(unreferencedNames.map((fileName) => fileStore.deleteFile(fileName)));
    }
  }

  async function cleanUp(candidateFileNames: readonly string[]): Promise<void> {
    // Files go first, because VACUUM needs free space.
    await deleteUnreferencedFiles(candidateFileNames).catch(() => undefined);
    await repository.vacuumIfNeeded().catch(() => undefined);
  }

  return {
    cleanUp,
    cleanUpAllFiles: async () => cleanUp(await fileStore.listFileNames().catch(() => [])),
  };
}
