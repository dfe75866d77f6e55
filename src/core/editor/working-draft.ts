import type { EncryptedRecord } from '../entries/entry-repository';
import type { EntryStore } from '../entries/entry-store';
import type { Entry, Photo } from '../entries/entry-types';
import { decodeRecord, encryptEntry } from '../entries/record-codec';
import { LockedError } from '../errors';
import { requireKey, type LockKey } from '../lock/key-store';
import type { PayloadCipher } from '../lock/payload-cipher';
import type { Clock } from '../platform/system';

export interface WorkingDraftDependencies {
  readonly entryStore: EntryStore;
  readonly payloadCipher: PayloadCipher;
  readonly clock: Clock;
}

export type EntryUpdate = (entry: Entry) => Entry;

/**
 * An editor's draft in memory. While the journal is locked, a protected draft is held as its
 * encrypted record, which can still be written. Call the async methods inside the write queue.
 */
export interface WorkingDraft {
  /** Throws LockedError while the draft is held encrypted. */
  getEntry(): Entry;
  hasUnsavedChanges(): boolean;
  applyUpdate(update: EntryUpdate): void;
  /** Writes the draft row and resolves to its `updatedAt`. `update` is kept only on success. */
  writeDraft(key: LockKey | null, update?: EntryUpdate): Promise<number>;
  encryptInMemory(key: LockKey | null): Promise<void>;
  decryptInMemory(key: LockKey | null): Promise<void>;
}

function replacePhotos(entry: Entry, photosByOldFileName: ReadonlyMap<string, Photo>): Entry {
  if (photosByOldFileName.size === 0) return entry;
  const photos = entry.content.photos.map(
    (photo) => photosByOldFileName.get(photo.fileName) ?? photo,
  );
  return { ...entry, content: { ...entry.content, photos } };
}

export function createWorkingDraft(
  { entryStore, payloadCipher, clock }: WorkingDraftDependencies,
  initialEntry: Entry,
): WorkingDraft {
  let draft: Entry | EncryptedRecord = initialEntry;
  let encryptionKeySalt: Uint8Array | null = null;
  let { updatedAt } = initialEntry;
  let changeCount = 0;
  let writtenChangeCount = 0;

  function getEntry(): Entry {
    if ('cipherPayload' in draft) throw new LockedError();
    return draft;
  }

  return {
    getEntry,
    hasUnsavedChanges: () => changeCount !== writtenChangeCount,

    applyUpdate(update) {
      draft = update(getEntry());
      changeCount += 1;
    },

    async writeDraft(key, update = (entry) => entry) {
      // Restore keeps the newer copy, so `updatedAt` must not decrease if the clock moved back.
      updatedAt = Math.max(clock.getTime(), updatedAt);
      const changeCountAtStart = changeCount;
      if ('cipherPayload' in draft) {
        const writtenRecords = [{ ...draft, updatedAt }];
        await entryStore.writeRecords({
          writtenRecords,
          deletedIds: [],
          keySalt: encryptionKeySalt,
        });
      } else {
        const writtenEntries = [{ ...update(draft), updatedAt }];
        const convertedPhotos = await entryStore.writeEntries({ writtenEntries }, key);
        // The user may have typed during the write, so the update is applied to the latest entry.
        draft = replacePhotos(update(getEntry()), convertedPhotos);
      }
      writtenChangeCount = changeCountAtStart;
      return updatedAt;
    },

    async encryptInMemory(key) {
      if ('cipherPayload' in draft) return;
      const lockKey = requireKey(key);
      draft = await encryptEntry(draft, lockKey, payloadCipher);
      encryptionKeySalt = lockKey.salt;
    },

    async decryptInMemory(key) {
      if ('cipherPayload' in draft) draft = await decodeRecord(draft, key, payloadCipher);
    },
  };
}
