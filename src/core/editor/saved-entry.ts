import { parseSavedContent } from '../entries/entry-content';
import type { EntryStore } from '../entries/entry-store';
import type { Entry } from '../entries/entry-types';
import type { LockKey } from '../lock/key-store';

/**
 * Replaces the draft's source with its content and deletes the draft, in one transaction.
 * A draft with no source becomes the entry under its own id. Resolves to the entry id.
 */
export async function writeSavedEntry(
  entryStore: EntryStore,
  draft: Entry,
  savedAt: number,
  key: LockKey | null,
): Promise<string> {
  const content = parseSavedContent(draft.content);
  const source = draft.sourceEntryId
    ? (await entryStore.readHeaders(draft.sourceEntryId))[0]
    : null;
  const savedEntry: Entry = {
    id: source?.id ?? draft.id,
    status: 'saved',
    sourceEntryId: null,
    createdAt: source?.createdAt ?? draft.createdAt,
    // Restore keeps the newer copy, so `updatedAt` must grow even if the clock moved back.
    updatedAt: source ? Math.max(savedAt, source.updatedAt + 1) : savedAt,
    isProtected: draft.protectOnSave,
    protectOnSave: draft.protectOnSave,
    content,
  };
  const deletedIds = source ? [draft.id] : [];
  await entryStore.writeEntries({ writtenEntries: [savedEntry], deletedIds }, key);
  return savedEntry.id;
}
