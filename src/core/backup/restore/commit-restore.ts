import type { EntryRecord } from '../../entries/entry-repository';
import type { Entry, Photo } from '../../entries/entry-types';
import type { RecordEncoder } from '../../entries/record-encoder';
import { decodeRecord } from '../../entries/record-codec';
import type { LockKey } from '../../lock/key-store';
import type { PayloadCipher } from '../../lock/payload-cipher';
import { getPhotoPath } from '../archive/archive-layout';
import type { VerifiedArchive } from '../archive/verified-archive';
import type { RestoreTransaction } from '../backup-repository';
import type { EntryProblem } from '../backup-types';
import type { Checkpoint } from '../task-progress';
import type { ArchiveEntries } from './archive-entries';
import type { MergePlan, PlannedWrite } from './merge-plan';
import { mergeCategories, mergeSettings, type CategoryIdMap } from './merge-preferences';
import { findReplacement, type PhotoRecovery } from './photo-recovery';

export interface CommitOptions {
  readonly archive: VerifiedArchive;
  readonly archiveEntries: ArchiveEntries;
  readonly plan: MergePlan;
  readonly photoRecovery: PhotoRecovery;
  /** From the archive path of a photo to its new name in the file store. */
  readonly fileNameByPath: ReadonlyMap<string, string>;
  readonly encoder: RecordEncoder;
  readonly payloadCipher: PayloadCipher;
  readonly lockKey: LockKey | null;
  readonly isJournalEmpty: boolean;
  readonly restoredAt: number;
  readonly checkpoint: Checkpoint;
}

export interface CommitResult {
  /** The files that the replaced rows referenced. */
  readonly previousFileNames: readonly string[];
  readonly problems: readonly EntryProblem[];
}

function localizePhoto(photo: Photo, { fileNameByPath }: CommitOptions): Photo {
  const fileName = fileNameByPath.get(getPhotoPath(photo.fileName));
  if (!fileName) throw new Error(`Photo ${photo.id} was assigned no file name`);
  return { ...photo, fileName };
}

function localizeEntry(
  entry: Entry,
  { isProtected, sourceEntryId }: PlannedWrite,
  categoryIdMap: CategoryIdMap,
  options: CommitOptions,
): Entry {
  const { localPhotos } = options.photoRecovery;
  const photos = entry.content.photos.map(
    (photo) => findReplacement(localPhotos, entry.id, photo) ?? localizePhoto(photo, options),
  );
  const categoryId = categoryIdMap.get(entry.content.categoryId) ?? null;
  return {
    ...entry,
    sourceEntryId,
    isProtected,
    protectOnSave: entry.isProtected ? entry.protectOnSave : isProtected,
    content: { ...entry.content, categoryId, photos },
  };
}

/** Writes everything that the plan holds. The photos of the archive are already in the file store. */
export async function commitRestore(
  transaction: RestoreTransaction,
  options: CommitOptions,
): Promise<CommitResult> {
  const { entryRepository, categoryRepository, settingsRepository } = transaction;
  const { archive, archiveEntries, plan, photoRecovery, encoder, checkpoint } = options;
  const protectedLocalIds = new Set(plan.protectedLocalIds);
  const updatedLocalIds = new Set([...protectedLocalIds, ...photoRecovery.archivedPhotos.keys()]);
  const previousFileNames = new Set<string>();
  const problems: EntryProblem[] = [];
  let encodedCount = 0;
  const reportProgress = (): void =>
    checkpoint(encodedCount / Math.max(plan.writes.size + updatedLocalIds.size, 1));

  async function encodeEntry(entry: Entry): Promise<EntryRecord> {
    reportProgress();
    encodedCount += 1;
    return encoder.encodeEntry(entry);
  }

  async function writeRecords(writtenRecords: readonly EntryRecord[]): Promise<void> {
    const changes = { writtenRecords, deletedIds: [], keySalt: options.lockKey?.salt ?? null };
    for (const name of await entryRepository.applyChanges(changes)) previousFileNames.add(name);
  }

  function reportMissingPhotos({ id, content }: Entry, { isProtected }: PlannedWrite): void {
    const hasFile = (photo: Photo): boolean =>
      archive.members.has(getPhotoPath(photo.fileName)) ||
      findReplacement(photoRecovery.localPhotos, id, photo) !== undefined;
    if (content.photos.every(hasFile)) return;
    const title = isProtected ? null : content.title;
    problems.push({ kind: 'missingPhoto', entryId: id, entryDate: content.entryDate, title });
  }

  async function writeArchivedEntries(categoryIdMap: CategoryIdMap): Promise<void> {
    for await (const archiveRecords of archiveEntries.readBatches(reportProgress)) {
      const records: EntryRecord[] = [];
      for (const archiveRecord of archiveRecords) {
        const write = plan.writes.get(archiveRecord.id);
        if (!write) continue;
        const entry = await archiveEntries.decodeEntry(archiveRecord);
        if (!entry) throw new Error(`Entry ${archiveRecord.id} no longer decrypts`);
        reportMissingPhotos(entry, write);
        records.push(await encodeEntry(localizeEntry(entry, write, categoryIdMap, options)));
      }
      await writeRecords(records);
    }
  }

  /** Applies the planned protection and the recovered photos to a row that keeps its content. */
  async function updateLocalEntry(entryId: string): Promise<void> {
    const record = await entryRepository.findRecord(entryId);
    if (!record) throw new Error(`Entry ${entryId} was deleted during the restore`);
    const entry = await decodeRecord(record, options.lockKey, options.payloadCipher);
    const photos = entry.content.photos.map((photo) => {
      const archivedPhoto = findReplacement(photoRecovery.archivedPhotos, entryId, photo);
      return archivedPhoto ? localizePhoto(archivedPhoto, options) : photo;
    });
    const protection = protectedLocalIds.has(entryId) && { isProtected: true, protectOnSave: true };
    const updatedEntry = { ...entry, ...protection, content: { ...entry.content, photos } };
    await writeRecords([await encodeEntry(updatedEntry)]);
  }

  const { categories, settings } = archive.journalData;
  const categoryIdMap = await mergeCategories(categoryRepository, categories, options.restoredAt);
  await mergeSettings(settingsRepository, settings, categoryIdMap);
  if (options.isJournalEmpty && plan.addedCount > 0) {
    // This backup holds everything that the journal now does.
    await settingsRepository.updateSettings({ lastBackupAt: archive.manifest.createdAt });
  }
  await transaction.detachDrafts(plan.detachedLocalIds);
  if (plan.writes.size > 0) await writeArchivedEntries(categoryIdMap);
  for (const entryId of updatedLocalIds) await updateLocalEntry(entryId);
  checkpoint(1);
  return { previousFileNames: [...previousFileNames], problems };
}
