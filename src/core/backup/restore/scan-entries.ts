import type { EntryHeader } from '../../entries/entry-repository';
import type { Photo } from '../../entries/entry-types';
import { getMetadata } from '../../entries/record-codec';
import type { JournalData } from '../archive/manifest';
import { InvalidBackupError } from '../backup-errors';
import type { EntryProblem } from '../backup-types';
import type { Checkpoint } from '../task-progress';
import type { ArchiveEntries } from './archive-entries';

/** What a restore keeps in memory of each entry of the archive. */
export interface ScannedEntry extends EntryHeader {
  readonly photos: readonly Photo[];
}

export interface ArchiveScan {
  /** The entries that can be restored. */
  readonly entries: readonly ScannedEntry[];
  /** Protected entries that there is no key for. */
  readonly skippedCount: number;
  readonly problems: readonly EntryProblem[];
}

function assertValidSources(
  savedIds: ReadonlySet<string>,
  sourceEntryIds: readonly string[],
): void {
  const unclaimedIds = new Set(savedIds);
  for (const sourceEntryId of sourceEntryIds) {
    if (unclaimedIds.delete(sourceEntryId)) continue;
    throw new InvalidBackupError(`Source ${sourceEntryId} is not a saved entry with one draft`);
  }
}

/** Validates every record and the references between them, before anything is written. */
export async function scanEntries(
  archiveEntries: ArchiveEntries,
  { counts, categories }: JournalData,
  checkpoint: Checkpoint,
): Promise<ArchiveScan> {
  const declaredCount = counts.entryCount + counts.draftCount;
  const categoryIds = new Set([null, ...categories.map(({ id }) => id)]);
  const ids = new Set<string>();
  const savedIds = new Set<string>();
  const sourceEntryIds: string[] = [];
  const entries: ScannedEntry[] = [];
  const problems: EntryProblem[] = [];
  let protectedCount = 0;

  for await (const records of archiveEntries.readBatches(checkpoint)) {
    for (const record of records) {
      const { id, entryDate, isProtected } = record;
      if (ids.has(id)) throw new InvalidBackupError(`Two records have id ${id}`);
      if (ids.size === declaredCount) {
        throw new InvalidBackupError(`The archive has more than ${declaredCount} declared records`);
      }
      if (!categoryIds.has(record.categoryId)) {
        throw new InvalidBackupError(`Entry ${id} has unknown categoryId ${record.categoryId}`);
      }
      ids.add(id);
      if (record.status === 'saved') savedIds.add(id);
      if (record.sourceEntryId !== null) sourceEntryIds.push(record.sourceEntryId);
      if (isProtected) protectedCount += 1;

      const entry = await archiveEntries.decodeEntry(record);
      if (entry) {
        entries.push({ ...getMetadata(entry), isProtected, photos: entry.content.photos });
      } else if (archiveEntries.hasKey) {
        problems.push({ kind: 'damagedEntry', entryId: id, entryDate, title: null });
      }
    }
  }

  if (ids.size !== declaredCount || protectedCount !== counts.protectedCount) {
    throw new InvalidBackupError(`The ${ids.size} records do not match the declared counts`);
  }
  assertValidSources(savedIds, sourceEntryIds);
  return { entries, skippedCount: archiveEntries.hasKey ? 0 : protectedCount, problems };
}
