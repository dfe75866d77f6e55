import { requireKey, type LockKey } from '../lock/key-store';
import type { EntryStore } from './entry-store';
import type { Entry } from './entry-types';

/** Encrypts or decrypts a row and its draft in one transaction. `updatedAt` stays the same. */
export async function writeEntryProtection(
  entryStore: EntryStore,
  entryId: string,
  isProtected: boolean,
  key: LockKey | null,
): Promise<void> {
  requireKey(key);
  const writtenEntries: Entry[] = [];
  for (const header of await entryStore.readHeaders(entryId)) {
    const entry = await entryStore.readEntry(header.id, key);
    writtenEntries.push({ ...entry, isProtected, protectOnSave: isProtected });
  }
  await entryStore.writeEntries({ writtenEntries }, key);
}
