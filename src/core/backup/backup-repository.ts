import type { CategoryRepository } from '../categories/category-repository';
import type { EntryHeader, EntryRepository } from '../entries/entry-repository';
import type { SettingsRepository } from '../settings/settings-types';
import type { EntryCounts } from './backup-types';

/** Repositories whose reads and writes all belong to one transaction. */
export interface RestoreTransaction {
  readonly entryRepository: EntryRepository;
  readonly categoryRepository: CategoryRepository;
  readonly settingsRepository: SettingsRepository;
  /** Sets `sourceEntryId` to null. It needs no key, since a payload does not contain that id. */
  detachDrafts(draftIds: readonly string[]): Promise<void>;
}

interface FileReference {
  readonly entryId: string;
  readonly fileName: string;
}

export interface BackupRepository {
  countEntries(): Promise<EntryCounts>;
  /** Counts saved entries whose `updatedAt` is after `timestamp`, and stops at `maxCount`. */
  countEntriesChangedSince(timestamp: number, maxCount: number): Promise<number>;
  /** Every row: saved entries by date, then drafts. */
  listHeaders(): Promise<EntryHeader[]>;
  listFileReferences(): Promise<FileReference[]>;
  /**
   * Commits everything that `task` writes, or nothing. A draft may be written before its source.
   * `task` must use no other repository, because those wait until the transaction ends.
   */
  runRestoreTransaction<Result>(
    task: (transaction: RestoreTransaction) => Promise<Result>,
  ): Promise<Result>;
}
