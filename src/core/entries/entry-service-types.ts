import type { Entry, Photo } from './entry-types';

/** Each method throws LockedError when it involves a protected row and the journal is locked. */
export interface EntryService {
  /** Throws EntryNotFoundError or DamagedDataError. */
  loadEntry(entryId: string): Promise<Entry>;
  /** Deletes a draft, or a saved entry together with its draft, and their files. */
  deleteEntry(entryId: string): Promise<void>;
  /** Encrypts a saved entry and its draft, and removes their plaintext from storage. */
  protectEntry(entryId: string): Promise<void>;
  unprotectEntry(entryId: string): Promise<void>;
}

export interface PhotoReader {
  /** The encoded image, decrypted if necessary; null when the file is missing or damaged. */
  readPhotoBytes(photo: Photo): Promise<Uint8Array | null>;
  /** A data URI for an encrypted photo; null when the file is missing or damaged. */
  readDecryptedUri(photo: Photo): Promise<string | null>;
  /** The URI of a plaintext photo or of a thumbnail. */
  getFileUri(fileName: string): string;
}
