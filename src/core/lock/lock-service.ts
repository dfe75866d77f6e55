import { createStore } from 'zustand/vanilla';

import type { ChangeNotifier } from '../change-notifier';
import type { ManagedSession, SessionRegistry } from '../editor/session-registry';
import type { EntryStore } from '../entries/entry-store';
import { ignoreDamagedData, LockedError } from '../errors';
import type { StorageCleaner } from '../files/storage-cleaner';
import type { Clock } from '../platform/system';
import type { WriteQueue } from '../write-queue';
import { createAttemptTracker } from './attempt-tracker';
import type { Cryptography } from './cryptography';
import { decryptAllEntries } from './decrypt-all-entries';
import { requireKey, type KeyStore, type LockKey } from './key-store';
import { createCredentials, verifySecret } from './lock-credentials';
import type { LockConfig, LockRepository } from './lock-repository';
import type { LockService, LockState } from './lock-types';
import type { PayloadCipher } from './payload-cipher';

interface LockServiceDependencies {
  readonly lockRepository: LockRepository;
  readonly cryptography: Cryptography;
  readonly payloadCipher: PayloadCipher;
  readonly keyStore: KeyStore;
  readonly entryStore: EntryStore;
  readonly storageCleaner: StorageCleaner;
  readonly sessionRegistry: SessionRegistry;
  readonly writeQueue: WriteQueue;
  readonly changes: ChangeNotifier;
  readonly clock: Clock;
}

const isEncryptedSession = (session: ManagedSession): boolean => session.getState().isEncrypted;

export function createLockService(
  dependencies: LockServiceDependencies,
  initialConfig: LockConfig,
): LockService {
  const { lockRepository, cryptography, payloadCipher, keyStore, entryStore } = dependencies;
  const { storageCleaner, sessionRegistry, writeQueue, changes, clock } = dependencies;
  const attempts = createAttemptTracker(lockRepository, clock, initialConfig);
  let { credentials } = initialConfig;
  // Identifies a foreground period, so that a key derived during an earlier one is discarded.
  let lockCount = 0;

  const computeState = (): LockState => ({
    kind: credentials?.kind ?? 'none',
    isUnlocked: keyStore.hasKey(),
  });
  const store = createStore(computeState);

  /** Zeroes `key` instead of keeping it when `isCurrent` is false. */
  async function acceptKey(key: LockKey, isCurrent: boolean): Promise<void> {
    if (isCurrent) keyStore.setKey(key);
    else key.bytes.fill(0);
    store.setState(computeState());
    await attempts.resetAttempts();
  }

  async function resumeSessionsIfUnlocked(): Promise<void> {
    if (keyStore.hasKey()) await sessionRegistry.resumeSessions();
  }

  async function deleteLock(): Promise<void> {
    const fileNames = await lockRepository.deleteLockAndProtectedRows();
    sessionRegistry.terminateSessions(isEncryptedSession);
    credentials = null;
    keyStore.clearKey();
    store.setState(computeState());
    await attempts.resetAttempts();
    await storageCleaner.cleanUp(fileNames);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getBackoffRemainingMs: attempts.getBackoffRemainingMs,
    countProtectedEntries: lockRepository.countProtectedEntries,

    lock() {
      lockCount += 1;
      if (!keyStore.hasKey()) return;
      sessionRegistry.suspendSessions();
      keyStore.clearKey();
      store.setState(computeState());
    },

    async unlock(secretValue, onProgress) {
      if (credentials === null) throw new Error('Cannot unlock: no lock is set up');
      if (attempts.getBackoffRemainingMs() > 0) return 'backoffActive';
      const lockCountAtStart = lockCount;
      const credentialsAtStart = credentials;
      const isCurrent = (): boolean =>
        lockCount === lockCountAtStart && credentials === credentialsAtStart;
      await attempts.startAttempt();
      const key = await verifySecret(cryptography, credentialsAtStart, secretValue, onProgress);
      if (key === null) {
        await attempts.confirmFailure();
        return 'wrongSecret';
      }
      await acceptKey(key, isCurrent());
      await resumeSessionsIfUnlocked();
      return isCurrent() ? 'unlocked' : 'interrupted';
    },

    async setUpLock(secret, onProgress) {
      const lockCountAtStart = lockCount;
      const created = await createCredentials(cryptography, secret, onProgress);
      await writeQueue.enqueue(() => lockRepository.createLock(created.credentials));
      credentials = created.credentials;
      await acceptKey(created.key, lockCount === lockCountAtStart);
      // A session may have been suspended under an earlier lock, which was then deleted.
      await resumeSessionsIfUnlocked();
      changes.notifyChange('journal');
    },

    async changeSecret(newSecret, onProgress) {
      if (!keyStore.hasKey()) throw new LockedError();
      // Key derivation and re-encryption each take half of the progress range.
      const created = await createCredentials(cryptography, newSecret, (fraction) =>
        onProgress?.(fraction / 2),
      );
      await sessionRegistry.enqueueWithSessionsClosed(isEncryptedSession, async (key) => {
        const { salt, bytes } = requireKey(key);
        await lockRepository.replaceLock(salt, created.credentials, (id, payload, fraction) => {
          onProgress?.((1 + fraction) / 2);
          return payloadCipher
            .reencryptPayload(bytes, created.key.bytes, id, payload)
            .catch(ignoreDamagedData);
        });
        credentials = created.credentials;
        // Any key in memory is now obsolete, including one from an unlock during the change.
        await acceptKey(created.key, keyStore.hasKey());
        await storageCleaner.cleanUp([]);
      });
      changes.notifyChange('journal');
    },

    async removeLock(onProgress) {
      try {
        await sessionRegistry.enqueueWithSessionsClosed(isEncryptedSession, async (key) => {
          await decryptAllEntries(entryStore, lockRepository, requireKey(key), onProgress);
          await deleteLock();
        });
      } finally {
        changes.notifyChange('journal');
      }
    },

    async deleteAllProtectedEntries() {
      await writeQueue.enqueue(deleteLock);
      changes.notifyChange('journal');
    },
  };
}
