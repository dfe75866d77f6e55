import { writeEntryProtection } from '../entries/entry-protection';
import type { EntryStore } from '../entries/entry-store';
import { ignoreDamagedData, JournalError } from '../errors';
import type { ProgressListener } from '../progress';
import type { LockKey } from './key-store';
import type { LockRepository } from './lock-repository';

/** Decrypts entry by entry. Throws afterwards if a damaged entry is still protected. */
export async function decryptAllEntries(
  entryStore: EntryStore,
  lockRepository: LockRepository,
  key: LockKey,
  onProgress?: ProgressListener,
): Promise<void> {
  const protectedIds = await lockRepository.listProtectedIds();
  const damagedIds = new Set<string | null>();
  for (const [index, entryId] of protectedIds.entries()) {
    const [header] = await entryStore.readHeaders(entryId);
    // A draft is decrypted together with its protected source, or stays encrypted with it.
    if (header.isProtected && !damagedIds.has(header.sourceEntryId)) {
      const result = await writeEntryProtection(entryStore, entryId, false, key).catch(
        ignoreDamagedData,
      );
      if (result === null) damagedIds.add(entryId);
    }
    onProgress?.((index + 1) / protectedIds.length);
  }
  if (damagedIds.size === 0) return;
  throw new JournalError(
    `${damagedIds.size} damaged payloads could not be decrypted`,
    'Some protected entries are damaged and can’t be decrypted. Delete them, then remove the lock.',
  );
}
