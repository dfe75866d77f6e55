import type { FileStore } from '../platform/file-store';
import type { MaintenanceRepository } from './maintenance-repository';

/** A screen's query waits for at most one batch, however many files the startup cleanup checks. */
const BATCH_FILE_COUNT = 200;

/**
 * The last step of every write. Call it inside the write queue. It never rejects, because the
 * write has already committed or failed, and the next write or startup repeats what failed.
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
  const failedFileNames: string[] = [];

  async function deleteUnreferencedFiles(fileNames: readonly string[]): Promise<void> {
    const unreferencedNames = await repository.filterUnreferencedFileNames(fileNames);
    await Promise.all(
      unreferencedNames.map((name) =>
        fileStore.deleteFile(name).catch(() => failedFileNames.push(name)),
      ),
    );
  }

  async function cleanUp(candidateFileNames: readonly string[]): Promise<void> {
    const fileNames = failedFileNames.splice(0).concat(candidateFileNames);
    // Files go first, because VACUUM needs free space.
    for (let startIndex = 0; startIndex < fileNames.length; startIndex += BATCH_FILE_COUNT) {
      const batch = fileNames.slice(startIndex, startIndex + BATCH_FILE_COUNT);
      await deleteUnreferencedFiles(batch).catch(() => failedFileNames.push(...batch));
    }
    await repository.vacuumIfNeeded().catch(() => undefined);
  }

  return {
    cleanUp,
    cleanUpAllFiles: async () => cleanUp(await fileStore.listFileNames().catch(() => [])),
  };
}
