import { format } from 'date-fns/format';

import { StorageFullError } from '../../errors';
import type { LockKey } from '../../lock/key-store';
import type { LockRepository } from '../../lock/lock-repository';
import type { PayloadCipher } from '../../lock/payload-cipher';
import type { PickedDirectory } from '../../platform/backup-file-picker';
import type { Clock } from '../../platform/system';
import type { WriteQueue } from '../../write-queue';
import { verifyArchive } from '../archive/verified-archive';
import {
  BackupCancelledError,
  BackupLimitError,
  BackupWriteError,
  DestinationFullError,
} from '../backup-errors';
import type { SaveSummary } from '../backup-types';
import { scaleCheckpoint, type Checkpoint } from '../task-progress';
import {
  createArchiveEncryption,
  type ArchiveEncryption,
  type BackupPassword,
} from './archive-encryption';
import { writeArchive, type WriteArchiveDependencies } from './write-archive';

/** The progress at which writing ends and reading back begins. */
const WRITTEN_FRACTION = 0.7;

export interface SaveBackupDependencies extends WriteArchiveDependencies {
  readonly lockRepository: LockRepository;
  readonly payloadCipher: PayloadCipher;
  readonly writeQueue: WriteQueue;
  readonly clock: Clock;
}

interface SaveBackupOptions {
  readonly directory: PickedDirectory;
  readonly backupPassword: BackupPassword | null;
  readonly checkpoint: Checkpoint;
}

function throwDestinationError(cause: unknown): never {
  if (cause instanceof BackupCancelledError || cause instanceof BackupLimitError) throw cause;
  if (cause instanceof StorageFullError) throw new DestinationFullError({ cause });
  throw new BackupWriteError({ cause });
}

async function prepareEncryption(
  { backupRepository, lockRepository, payloadCipher }: SaveBackupDependencies,
  lockKey: LockKey | null,
  backupPassword: BackupPassword | null,
): Promise<ArchiveEncryption | null> {
  const { protectedCount } = await backupRepository.countEntries();
  const { credentials: lockCredentials } = await lockRepository.readLockConfig();
  if (protectedCount === 0 || lockCredentials === null) return null;
  return createArchiveEncryption(payloadCipher, { lockCredentials, lockKey, backupPassword });
}

/** Writes a new archive and reads it back. If either step fails, the file is deleted. */
export async function saveBackup(
  dependencies: SaveBackupDependencies,
  { directory, backupPassword, checkpoint }: SaveBackupOptions,
): Promise<SaveSummary> {
  const { writeQueue, nativeCrypto, settingsRepository, clock } = dependencies;
  const createdAt = clock.getTime();
  const fileName = `inkfold-backup-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.tar`;
  const fileWriter = await directory.createFile(fileName).catch(throwDestinationError);
  const appendBytes = (bytes: Uint8Array): Promise<void> =>
    fileWriter.appendBytes(bytes).catch(throwDestinationError);

  try {
    const contents = await writeQueue.enqueue(async (lockKey) =>
      writeArchive(dependencies, appendBytes, {
        createdAt,
        encryption: await prepareEncryption(dependencies, lockKey, backupPassword),
        checkpoint: scaleCheckpoint(checkpoint, 0, WRITTEN_FRACTION),
      }),
    );
    const file = await fileWriter.finishWriting().catch(throwDestinationError);
    const verifyCheckpoint = scaleCheckpoint(checkpoint, WRITTEN_FRACTION, 1);
    await verifyArchive(file, nativeCrypto, verifyCheckpoint).catch(throwDestinationError);
    // A phone that is too full to record the date must still be able to keep its backup.
    await settingsRepository.updateSettings({ lastBackupAt: createdAt }).catch(() => undefined);
    return { ...contents, fileName, byteCount: file.byteCount };
  } catch (error) {
    // The error that stopped the backup is the one to report.
    await fileWriter.deleteFile().catch(() => undefined);
    throw error;
  }
}
