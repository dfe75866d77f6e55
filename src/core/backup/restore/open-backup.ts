import type { ChangeNotifier } from '../../change-notifier';
import type { SessionRegistry } from '../../editor/session-registry';
import type { Cryptography } from '../../lock/cryptography';
import { verifySecret } from '../../lock/lock-credentials';
import type { PickedFile } from '../../platform/backup-file-picker';
import type { NativeCrypto } from '../../platform/native-crypto';
import { isPhotoPath } from '../archive/archive-layout';
import { verifyArchive } from '../archive/verified-archive';
import type { OpenBackup, TaskOptions } from '../backup-types';
import { createCheckpoint } from '../task-progress';
import { restoreArchive, type RestoreDependencies } from './restore-archive';

export interface OpenBackupDependencies extends RestoreDependencies {
  readonly nativeCrypto: NativeCrypto;
  readonly cryptography: Cryptography;
  readonly sessionRegistry: SessionRegistry;
  readonly changes: ChangeNotifier;
}

/** See `BackupService.openBackup`. */
export async function openBackup(
  dependencies: OpenBackupDependencies,
  file: PickedFile,
  options: TaskOptions,
): Promise<OpenBackup> {
  const { nativeCrypto, cryptography, sessionRegistry, changes } = dependencies;
  // A temporary copy that cannot be deleted must not hide the result of the restore.
  const releaseFile = (): Promise<void> => file.release().catch(() => undefined);
  const archive = await verifyArchive(file, nativeCrypto, createCheckpoint(options)).catch(
    async (error: unknown) => {
      await releaseFile();
      throw error;
    },
  );
  const { createdAt, credentials } = archive.manifest;
  let archiveKey: Uint8Array | null = null;

  return {
    ...archive.journalData.counts,
    createdAt,
    photoCount: [...archive.members.keys()].filter(isPhotoPath).length,

    async unlock(password, onProgress) {
      if (credentials === null) throw new Error('Cannot unlock: the backup has no credentials');
      const key = await verifySecret(cryptography, credentials, password, onProgress);
      if (key) archiveKey = key.bytes;
      return key !== null;
    },

    async restore(restoreOptions = {}) {
      const checkpoint = createCheckpoint(restoreOptions);
      // An open editor would write its stale copy over a restored draft.
      const summary = await sessionRegistry.enqueueWithSessionsClosed(
        () => true,
        (lockKey) => restoreArchive(dependencies, archive, { archiveKey, lockKey, checkpoint }),
      );
      changes.notifyChange('journal');
      return summary;
    },

    async close() {
      archiveKey?.fill(0);
      archiveKey = null;
      await releaseFile();
    },
  };
}
