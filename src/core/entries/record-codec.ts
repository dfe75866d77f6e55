import { requireKey, type LockKey } from '../lock/key-store';
import type { PayloadCipher } from '../lock/payload-cipher';
import type { EncryptedRecord, EntryRecord } from './entry-repository';
import type { Entry, EntryMetadata } from './entry-types';

export function getMetadata(entry: EntryMetadata): EntryMetadata {
  const { id, status, sourceEntryId, createdAt, updatedAt } = entry;
  return { id, status, sourceEntryId, createdAt, updatedAt };
}

/** Every photo of `entry` must already be an encrypted file. */
export async function encryptEntry(
  entry: Entry,
  key: LockKey,
  payloadCipher: PayloadCipher,
): Promise<EncryptedRecord> {
  const { entryDate, categoryId, ...secretContent } = entry.content;
  const payloadData = { ...secretContent, protectOnSave: entry.protectOnSave };
  return {
    ...getMetadata(entry),
    ...(await payloadCipher.encryptPayload(key.bytes, entry.id, payloadData)),
    isProtected: true,
    entryDate,
    categoryId,
    fileNames: secretContent.photos.map((photo) => photo.fileName),
  };
}

/** Throws LockedError or DamagedDataError for an encrypted record. */
export async function decodeRecord(
  record: EntryRecord,
  key: LockKey | null,
  payloadCipher: PayloadCipher,
): Promise<Entry> {
  const metadata = getMetadata(record);
  if (!record.isProtected) {
    return { ...metadata, isProtected: false, protectOnSave: false, content: record.content };
  }
  const payloadData = await payloadCipher.decryptPayload(requireKey(key).bytes, record.id, record);
  const { protectOnSave, ...secretContent } = payloadData;
  const content = { ...secretContent, entryDate: record.entryDate, categoryId: record.categoryId };
  return { ...metadata, isProtected: true, protectOnSave, content };
}
