import { equalBytes } from '@noble/ciphers/utils.js';

import type { EncryptedRecord } from '../../entries/entry-repository';
import { ignoreDamagedData } from '../../errors';
import { requireKey, type LockKey } from '../../lock/key-store';
import type { LockCredentials } from '../../lock/lock-repository';
import type { PayloadCipher } from '../../lock/payload-cipher';

/** The credentials and the key of a password that was chosen for one backup. */
export interface BackupPassword {
  readonly credentials: LockCredentials;
  readonly key: LockKey;
}

export interface ArchiveEncryption {
  /** Always those of a password. Nothing that derives from a pattern enters an archive. */
  readonly credentials: LockCredentials;
  /** Resolves to the record under the key of `credentials`, or to null if it is found damaged. */
  exportRecord(record: EncryptedRecord): Promise<EncryptedRecord | null>;
}

interface EncryptionOptions {
  readonly lockCredentials: LockCredentials;
  readonly lockKey: LockKey | null;
  readonly backupPassword: BackupPassword | null;
}

/** Throws LockedError if the lock is a pattern and the journal is locked. */
export function createArchiveEncryption(
  payloadCipher: PayloadCipher,
  { lockCredentials, lockKey, backupPassword }: EncryptionOptions,
): ArchiveEncryption {
  // If the secret changed while the backup was queued, its old key would report every row as damaged.
  const currentKey = lockKey && equalBytes(lockKey.salt, lockCredentials.salt) ? lockKey : null;

  if (lockCredentials.kind === 'password') {
    return {
      credentials: lockCredentials,
      async exportRecord(record) {
        // While locked, payloads are copied unchecked, and the restore reports any damage.
        if (currentKey === null) return record;
        const payloadData = await payloadCipher
          .decryptPayload(currentKey.bytes, record.id, record)
          .catch(ignoreDamagedData);
        return payloadData && record;
      },
    };
  }

  if (backupPassword === null) throw new Error('A backup of a pattern lock requires a password');
  const patternKey = requireKey(currentKey);
  return {
    credentials: backupPassword.credentials,
    async exportRecord(record) {
      const payload = await payloadCipher
        .reencryptPayload(patternKey.bytes, backupPassword.key.bytes, record.id, record)
        .catch(ignoreDamagedData);
      return payload && { ...record, ...payload };
    },
  };
}
