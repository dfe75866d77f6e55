import { DamagedDataError, DamagedDraftError, EntryNotFoundError } from '../errors';
import type { StorageCleaner } from '../files/storage-cleaner';
import type { LockKey } from '../lock/key-store';
import type { EntryHeader, EntryRecord, EntryRepository, RecordChanges } from './entry-repository';
import type { Entry, Photo } from './entry-types';
import { decodeRecord } from './record-codec';
import { createRecordEncoder, type RecordEncoderDependencies } from './record-encoder';

export interface EntryChanges {
  readonly writtenEntries?: readonly Entry[];
  readonly deletedIds?: readonly string[];
}

/** Reads and writes whole entries with their files. Call the writes inside the write queue. */
export interface EntryStore {
  /** The row with this id, followed by its draft if it has one. Throws EntryNotFoundError. */
  readHeaders(entryId: string): Promise<[EntryHeader, ...EntryHeader[]]>;
  readEntry(entryId: string, key: LockKey | null): Promise<Entry>;
  /**
   * Writes new files, commits one transaction, then deletes the files that are no longer
   * referenced. Resolves to the photos that it converted, by original file name.
   */
  writeEntries(changes: EntryChanges, key: LockKey | null): Promise<ReadonlyMap<string, Photo>>;
  /** Commits records whose files already exist, then cleans up like `writeEntries`. */
  writeRecords(changes: RecordChanges): Promise<void>;
}

interface EntryStoreDependencies extends RecordEncoderDependencies {
  readonly entryRepository: EntryRepository;
  readonly storageCleaner: StorageCleaner;
}

export function createEntryStore(dependencies: EntryStoreDependencies): EntryStore {
  const { entryRepository, storageCleaner, payloadCipher } = dependencies;

  return {
    async readHeaders(entryId) {
      const [header, ...draftHeaders] = await entryRepository.findEntryAndDraft(entryId);
      if (!header) throw new EntryNotFoundError(entryId);
      return [header, ...draftHeaders];
    },

    async readEntry(entryId, key) {
      const record = await entryRepository.findRecord(entryId);
      if (!record) throw new EntryNotFoundError(entryId);
      return decodeRecord(record, key, payloadCipher).catch((cause: unknown) => {
        if (record.sourceEntryId === null || !(cause instanceof DamagedDataError)) throw cause;
        throw new DamagedDraftError(`Draft ${entryId} is damaged`, { cause });
      });
    },

    async writeEntries({ writtenEntries = [], deletedIds = [] }, key) {
      const encoder = createRecordEncoder(dependencies, key);
      let previousFileNames: string[];
      try {
        const writtenRecords: EntryRecord[] = [];
        for (const entry of writtenEntries) writtenRecords.push(await encoder.encodeEntry(entry));
        const changes = { writtenRecords, deletedIds, keySalt: key?.salt ?? null };
        previousFileNames = await entryRepository.applyChanges(changes);
      } catch (error) {
        await storageCleaner.cleanUp(encoder.createdFileNames);
        throw error;
      }
      await storageCleaner.cleanUp([...previousFileNames, ...encoder.convertedPhotos.keys()]);
      return encoder.convertedPhotos;
    },

    async writeRecords(changes) {
      await storageCleaner.cleanUp(await entryRepository.applyChanges(changes));
    },
  };
}
