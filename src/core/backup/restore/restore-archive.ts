import type { Photo } from '../../entries/entry-types';
import { createRecordEncoder, type RecordEncoderDependencies } from '../../entries/record-encoder';
import { StorageFullError } from '../../errors';
import type { StorageCleaner } from '../../files/storage-cleaner';
import { requireKey, type LockKey } from '../../lock/key-store';
import type { Clock } from '../../platform/system';
import { getPhotoPath, isRecordsPath } from '../archive/archive-layout';
import type { VerifiedArchive } from '../archive/verified-archive';
import { RestoreSpaceError } from '../backup-errors';
import type { RestoreSummary } from '../backup-types';
import { scaleCheckpoint, type Checkpoint } from '../task-progress';
import { createArchiveEntries } from './archive-entries';
import { commitRestore } from './commit-restore';
import { planMerge, type MergePlan } from './merge-plan';
import {
  planPhotoRecovery,
  type PhotoRecovery,
  type PhotoRecoveryDependencies,
} from './photo-recovery';
import { scanEntries, type ScannedEntry } from './scan-entries';

/** The progress at the end of the first two phases. The transaction takes the rest. */
const SCANNED_FRACTION = 0.1;
const EXTRACTED_FRACTION = 0.55;

/** A record is stored with its search text, its indexes and the rollback journal. */
const DATABASE_BYTES_PER_RECORD_BYTE = 3;

export interface RestoreDependencies extends RecordEncoderDependencies, PhotoRecoveryDependencies {
  readonly storageCleaner: StorageCleaner;
  readonly clock: Clock;
}

interface RestoreOptions {
  /** Null leaves out the protected entries of the archive. */
  readonly archiveKey: Uint8Array | null;
  readonly lockKey: LockKey | null;
  readonly checkpoint: Checkpoint;
}

/**
 * Gives each photo a new random name, by archive path. A photo that the archive lacks gets one
 * too, so that no record of an archive can refer to an existing file.
 */
function assignFileNames(photos: readonly Photo[], createId: () => string): Map<string, string> {
  const fileNames = new Set(photos.map((photo) => photo.fileName));
  return new Map(
    [...fileNames].map((fileName) => {
      const extension = fileName.slice(fileName.lastIndexOf('.'));
      return [getPhotoPath(fileName), `${createId()}${extension}`];
    }),
  );
}

function estimateRequiredByteCount(
  { members, journalData: { counts } }: VerifiedArchive,
  fileNameByPath: ReadonlyMap<string, string>,
  plan: MergePlan,
): number {
  const writtenFraction = plan.writes.size / Math.max(counts.entryCount + counts.draftCount, 1);
  const recordFactor = DATABASE_BYTES_PER_RECORD_BYTE * writtenFraction;
  let requiredByteCount = 0;
  for (const [path, { byteCount }] of members) {
    if (fileNameByPath.has(path)) requiredByteCount += byteCount;
    else if (isRecordsPath(path)) requiredByteCount += byteCount * recordFactor;
  }
  return Math.ceil(requiredByteCount);
}

function needsLockKey({ writes, protectedLocalIds }: MergePlan): boolean {
  return protectedLocalIds.length > 0 || [...writes.values()].some((write) => write.isProtected);
}

/** An entry that only gets a missing photo back counts as updated. */
function countChanges(
  entries: readonly ScannedEntry[],
  { addedCount, updatedCount, unchangedCount, protectedLocalIds }: MergePlan,
  { archivedPhotos }: PhotoRecovery,
): Pick<RestoreSummary, 'addedCount' | 'updatedCount' | 'unchangedCount'> {
  const recoveredCount = entries.filter(
    ({ id }) => archivedPhotos.has(id) && !protectedLocalIds.includes(id),
  ).length;
  return {
    addedCount,
    updatedCount: updatedCount + recoveredCount,
    unchangedCount: unchangedCount - recoveredCount,
  };
}

/**
 * Validates the records, writes new files, commits one transaction, then deletes the files that
 * are no longer referenced. Call it inside the write queue.
 */
export async function restoreArchive(
  dependencies: RestoreDependencies,
  archive: VerifiedArchive,
  { archiveKey, lockKey, checkpoint }: RestoreOptions,
): Promise<RestoreSummary> {
  const { backupRepository, fileStore, storageCleaner } = dependencies;
  const archiveEntries = createArchiveEntries(archive, archiveKey, dependencies.payloadCipher);
  const scanCheckpoint = scaleCheckpoint(checkpoint, 0, SCANNED_FRACTION);
  const scan = await scanEntries(archiveEntries, archive.journalData, scanCheckpoint);
  const localHeaders = await backupRepository.listHeaders();
  const plan = planMerge(scan.entries, localHeaders);
  if (needsLockKey(plan)) requireKey(lockKey);

  const writtenEntries = scan.entries.filter(({ id }) => plan.writes.has(id));
  const photoRecovery = await planPhotoRecovery(dependencies, {
    archive,
    archivedEntries: scan.entries,
    plan,
    lockKey,
  });
  const restoredPhotos = [
    ...writtenEntries.map((entry) => entry.photos),
    ...photoRecovery.archivedPhotos.values(),
  ].flat();
  const fileNameByPath = assignFileNames(restoredPhotos, dependencies.createId);
  const requiredByteCount = estimateRequiredByteCount(archive, fileNameByPath, plan);
  if ((await fileStore.getAvailableByteCount()) < requiredByteCount) {
    throw new RestoreSpaceError(requiredByteCount);
  }

  async function extractPhotos(): Promise<void> {
    const paths = [...fileNameByPath.keys()].filter((path) => archive.members.has(path));
    const photosCheckpoint = scaleCheckpoint(checkpoint, SCANNED_FRACTION, EXTRACTED_FRACTION);
    for await (const { path, bytes } of archive.readMembers(paths, photosCheckpoint)) {
      const fileName = fileNameByPath.get(path);
      if (fileName) await fileStore.writeFile(fileName, bytes);
    }
  }

  const encoder = createRecordEncoder(dependencies, lockKey);
  try {
    await extractPhotos();
    const { previousFileNames, problems } = await backupRepository.runRestoreTransaction(
      (transaction) =>
        commitRestore(transaction, {
          archive,
          archiveEntries,
          plan,
          photoRecovery,
          fileNameByPath,
          encoder,
          payloadCipher: dependencies.payloadCipher,
          lockKey,
          isJournalEmpty: localHeaders.length === 0,
          restoredAt: dependencies.clock.getTime(),
          checkpoint: scaleCheckpoint(checkpoint, EXTRACTED_FRACTION, 1),
        }),
    );
    await storageCleaner.cleanUp([...previousFileNames, ...encoder.convertedPhotos.keys()]);
    return {
      ...countChanges(scan.entries, plan, photoRecovery),
      skippedCount: scan.skippedCount,
      problems: [...scan.problems, ...problems],
    };
  } catch (cause) {
    await storageCleaner.cleanUp([...fileNameByPath.values(), ...encoder.createdFileNames]);
    if (!(cause instanceof StorageFullError)) throw cause;
    throw new RestoreSpaceError(requiredByteCount, { cause });
  }
}
