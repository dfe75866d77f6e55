import { LockedError } from '../errors';

export interface LockKey {
  readonly bytes: Uint8Array;
  /** Identifies the lock configuration that the key was derived for. */
  readonly salt: Uint8Array;
}

/** Holds the lock key in memory while the journal is unlocked. */
export interface KeyStore {
  hasKey(): boolean;
  setKey(key: LockKey): void;
  clearKey(): void;
  /**
   * Calls `task` at once with a copy of the key, or with null while locked, and zeroes the copy
   * afterwards. A write that was requested before the journal locked can therefore finish.
   */
  runWithKey<Result>(task: (key: LockKey | null) => Promise<Result>): Promise<Result>;
}

export function createKeyStore(): KeyStore {
  let currentKey: LockKey | null = null;

  function replaceKey(key: LockKey | null): void {
    currentKey?.bytes.fill(0);
    currentKey = key;
  }

  return {
    hasKey: () => currentKey !== null,
    setKey: replaceKey,
    clearKey: () => replaceKey(null),
    async runWithKey(task) {
      const keyCopy = currentKey && { ...currentKey, bytes: Uint8Array.from(currentKey.bytes) };
      try {
        return await task(keyCopy);
      } finally {
        keyCopy?.bytes.fill(0);
      }
    },
  };
}

export function requireKey(key: LockKey | null): LockKey {
  if (key === null) throw new LockedError();
  return key;
}
