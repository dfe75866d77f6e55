import type { EntryContent, Photo } from '../entries/entry-types';
import type { LocalDate } from '../local-date';
import type { PickedPhoto } from '../platform/photo-import';

export type DraftStatus =
  /** No draft exists and nothing has changed. */
  | { readonly type: 'unchanged' }
  | { readonly type: 'pending' }
  | { readonly type: 'saved'; readonly savedAt: number }
  | { readonly type: 'failed'; readonly error: unknown };

export interface EditorState {
  /** Null while a protected entry is locked. The same content returns after the unlock. */
  readonly content: EntryContent | null;
  /** The Protect toggle. */
  readonly protectOnSave: boolean;
  /** Whether the draft is stored encrypted. Stays true until Save if the toggle is turned off. */
  readonly isEncrypted: boolean;
  readonly draftStatus: DraftStatus;
  /** True after Save, Discard or close. A closed session ignores changes. */
  readonly isClosed: boolean;
}

export interface PhotoImportResult {
  readonly addedPhotos: readonly Photo[];
  readonly unreadableCount: number;
  /** Photos that were left out because the entry reached its limit. */
  readonly overLimitCount: number;
  /** The write error that ended the import early, such as StorageFullError; otherwise null. */
  readonly writeError: unknown;
}

/** One open editor. The form and the canvas share it; it owns autosave and reacts to the lock. */
export interface EditorSession {
  /** The saved entry that is being edited; null for a new entry. */
  readonly sourceEntryId: string | null;
  /** The returned object keeps its identity until the state changes. */
  getState(): EditorState;
  subscribe(listener: () => void): () => void;
  /** Schedules an autosave, unless every value is identical to the current one. */
  updateContent(changes: Partial<EntryContent>): void;
  /** Turning it on requires the unlock, and encrypts the draft before it resolves. */
  setProtectOnSave(protectOnSave: boolean): Promise<void>;
  /** Imports one photo at a time and appends it. Pauses while the entry is locked. */
  importPhotos(
    pickedPhotos: readonly PickedPhoto[],
    onProgress?: (completedCount: number) => void,
  ): Promise<PhotoImportResult>;
  /** Writes unsaved changes now. Rejects if the write fails; the content stays in memory. */
  flushDraft(): Promise<void>;
  /** Writes a draft even if nothing changed, then closes. */
  saveAsDraft(): Promise<void>;
  /** Validates, saves and closes. Resolves to the entry id. A repeated call saves once. */
  saveEntry(): Promise<string>;
  /** Deletes the draft, never its source, and closes. */
  discard(): Promise<void>;
  /** Writes unsaved changes and closes. If the write fails, it rejects and stays open. */
  close(): Promise<void>;
}

export interface EditorService {
  /** Starts an empty entry in the default category. */
  openNewEntry(entryDate: LocalDate): Promise<EditorSession>;
  /**
   * Takes the id of a draft or of a saved entry, whose draft is resumed if it has one.
   * Throws LockedError, EntryNotFoundError or DamagedDataError.
   */
  openExistingEntry(entryId: string): Promise<EditorSession>;
}
