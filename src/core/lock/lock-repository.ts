import type { EncryptedPayload } from '../entries/entry-repository';
import type { KdfParameters } from './cryptography';
import type { ProtectedCounts, SecretKind } from './lock-types';

export interface LockCredentials extends KdfParameters {
  readonly kind: SecretKind;
  readonly verifier: Uint8Array;
}

export interface AttemptState {
  readonly failedAttempts: number;
  readonly lockedUntil: number | null;
}

export interface LockConfig extends AttemptState {
  /** Null when no lock is set up. */
  readonly credentials: LockCredentials | null;
}

/** Resolves to the payload under the new key, or to null to leave a damaged row as it is. */
export type PayloadConverter = (
  entryId: string,
  payload: EncryptedPayload,
  completedFraction: number,
) => Promise<EncryptedPayload | null>;

/** Every method that changes the credentials also resets the attempt state. */
export interface LockRepository {
  readLockConfig(): Promise<LockConfig>;
  writeAttemptState(attemptState: AttemptState): Promise<void>;
  countProtectedEntries(): Promise<ProtectedCounts>;
  /** Saved entries come before drafts. */
  listProtectedIds(): Promise<string[]>;
  /** Fails if a lock exists. */
  createLock(credentials: LockCredentials): Promise<void>;
  /** One transaction. Fails unless `oldSalt` is the current salt. */
  replaceLock(
    oldSalt: Uint8Array,
    credentials: LockCredentials,
    convertPayload: PayloadConverter,
  ): Promise<void>;
  /** Deletes the lock with every row that is still protected, and resolves to their file names. */
  deleteLockAndProtectedRows(): Promise<string[]>;
}
