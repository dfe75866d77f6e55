import type { LocalDate } from '../local-date';
import type { EntryContent, EntryMetadata } from './entry-types';

export interface PlaintextRecord extends EntryMetadata {
  readonly isProtected: false;
  readonly content: EntryContent;
  readonly thumbnailFileName: string | null;
}

export interface EncryptedPayload {
  readonly nonce: Uint8Array;
  readonly cipherPayload: Uint8Array;
}

export interface EncryptedRecord extends EntryMetadata, EncryptedPayload {
  readonly isProtected: true;
  readonly entryDate: LocalDate;
  readonly categoryId: string | null;
  /** The `.enc` files that the payload lists. Stored in plaintext, so cleanup works while locked. */
  readonly fileNames: readonly string[];
}

/** An entry or draft in its stored form. */
export type EntryRecord = PlaintextRecord | EncryptedRecord;

export interface EntryHeader extends EntryMetadata {
  readonly isProtected: boolean;
}

export interface RecordChanges {
  /** Inserted or replaced, in order: a source entry must precede its draft. */
  readonly writtenRecords: readonly EntryRecord[];
  /** Deleted before anything is written. Deleting a saved entry also deletes its draft. */
  readonly deletedIds: readonly string[];
  /** The salt of the key that encrypted the records; the write fails unless it is current. */
  readonly keySalt: Uint8Array | null;
}

export interface EntryRepository {
  findRecord(entryId: string): Promise<EntryRecord | null>;
  /** The row with this id, followed by its draft if it has one. Empty if the id is unknown. */
  findEntryAndDraft(entryId: string): Promise<EntryHeader[]>;
  /** One transaction. Resolves to the file names that the affected rows referenced before it. */
  applyChanges(changes: RecordChanges): Promise<string[]>;
}
