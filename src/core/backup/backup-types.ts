import type { LocalDate } from '../local-date';
import type { PickedDirectory, PickedFile } from '../platform/backup-file-picker';
import type { ProgressListener } from '../progress';

export interface TaskOptions {
  /** Aborting makes the task undo its writes and reject with BackupCancelledError. */
  readonly signal?: AbortSignal;
  readonly onProgress?: ProgressListener;
}

export interface EntryCounts {
  readonly entryCount: number;
  readonly draftCount: number;
  /** How many of the entries and drafts are encrypted. */
  readonly protectedCount: number;
}

/** A fault in one entry. It does not stop a backup or a restore. */
export interface EntryProblem {
  readonly kind: 'missingPhoto' | 'damagedEntry';
  readonly entryId: string;
  readonly entryDate: LocalDate;
  /** Null for a protected entry. */
  readonly title: string | null;
}

export interface SaveSummary extends EntryCounts {
  readonly fileName: string;
  readonly byteCount: number;
  readonly photoCount: number;
  readonly problems: readonly EntryProblem[];
}

/** Each count includes drafts. */
export interface RestoreSummary {
  readonly addedCount: number;
  readonly updatedCount: number;
  readonly unchangedCount: number;
  /** Protected entries that were left out, because the backup was not unlocked. */
  readonly skippedCount: number;
  readonly problems: readonly EntryProblem[];
}

/** A backup whose checksums have been verified. The caller must close it. */
export interface OpenBackup extends EntryCounts {
  readonly createdAt: number;
  readonly photoCount: number;
  /** Resolves to false for a wrong password. Only the JavaScript KDF reports progress. */
  unlock(password: string, onProgress?: ProgressListener): Promise<boolean>;
  /**
   * Merges the backup into the journal in one transaction; without `unlock`, only its unprotected
   * entries. Throws LockedError if it has to encrypt while the journal is locked or has no lock.
   */
  restore(options?: TaskOptions): Promise<RestoreSummary>;
  /** Zeroes the backup's key and releases its file. */
  close(): Promise<void>;
}

export interface SaveOptions extends TaskOptions {
  /** Required when `needsBackupPassword` is true, and ignored otherwise. */
  readonly password?: string;
}

export interface BackupService {
  countEntries(): Promise<EntryCounts>;
  /** True when protected entries are under a pattern, which is too weak for a file. */
  needsBackupPassword(): Promise<boolean>;
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Writes and verifies a new archive. With a backup password it requires the unlock. */
  saveBackup(directory: PickedDirectory, options?: SaveOptions): Promise<SaveSummary>;
  pickFile(): Promise<PickedFile | null>;
  /** Releases `file` if it rejects. */
  openBackup(file: PickedFile, options?: TaskOptions): Promise<OpenBackup>;
  isReminderDue(): Promise<boolean>;
  dismissReminder(): Promise<void>;
}
