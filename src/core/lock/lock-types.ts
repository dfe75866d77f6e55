import type { ProgressListener } from '../progress';

export type SecretKind = 'password' | 'pattern';

export interface Secret {
  readonly kind: SecretKind;
  /** The password as typed, or the pattern's dot indexes joined as in "0-4-8-5". */
  readonly value: string;
}

export interface LockState {
  readonly kind: SecretKind | 'none';
  /** Whether the key is in memory. False when `kind` is 'none'. */
  readonly isUnlocked: boolean;
}

export type UnlockResult =
  | 'unlocked'
  | 'wrongSecret'
  /** Refused without a check, because the back-off delay has not ended. */
  | 'backoffActive'
  /** The journal locked or its secret changed during key derivation; the key was discarded. */
  | 'interrupted';

export interface ProtectedCounts {
  readonly entryCount: number;
  readonly draftCount: number;
}

export interface LockService {
  /** The returned object keeps its identity until the state changes. */
  getState(): LockState;
  subscribe(listener: () => void): () => void;
  /** Milliseconds until the next attempt is accepted; 0 when there is no back-off. */
  getBackoffRemainingMs(): number;
  countProtectedEntries(): Promise<ProtectedCounts>;
  /** Requires that no lock exists. Leaves the journal unlocked. */
  setUpLock(secret: Secret, onProgress?: ProgressListener): Promise<void>;
  /** Checks the secret even when already unlocked. Only the JavaScript KDF reports progress. */
  unlock(secretValue: string, onProgress?: ProgressListener): Promise<UnlockResult>;
  /** Encrypts the content of open editors, then zeroes the key. */
  lock(): void;
  /** Requires the unlock. Re-encrypts every payload in one transaction. */
  changeSecret(newSecret: Secret, onProgress?: ProgressListener): Promise<void>;
  /** Requires the unlock. Decrypts entry by entry and clears the lock last. */
  removeLock(onProgress?: ProgressListener): Promise<void>;
  /** For a forgotten secret: deletes protected entries, drafts and files, and clears the lock. */
  deleteAllProtectedEntries(): Promise<void>;
}
