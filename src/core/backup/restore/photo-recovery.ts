import type { EntryStore } from '../../entries/entry-store';
import type { Photo } from '../../entries/entry-types';
import { EntryNotFoundError, ignoreDamagedData, LockedError } from '../../errors';
import type { LockKey } from '../../lock/key-store';
import type { FileStore } from '../../platform/file-store';
import { getPhotoPath } from '../archive/archive-layout';
import type { VerifiedArchive } from '../archive/verified-archive';
import type { BackupRepository } from '../backup-repository';
import type { MergePlan } from './merge-plan';
import type { ScannedEntry } from './scan-entries';

/** By entry id. Each photo replaces the one with the same id, whose file is missing. */
export type PhotoReplacements = ReadonlyMap<string, readonly Photo[]>;

/** The photos that the winning copy of an entry lacks and the other side still has. */
export interface PhotoRecovery {
  /** For rows of the phone that keep their content. */
  readonly archivedPhotos: PhotoReplacements;
  /** For entries of the archive that are written. */
  readonly localPhotos: PhotoReplacements;
}

export interface PhotoRecoveryDependencies {
  readonly backupRepository: BackupRepository;
  readonly entryStore: EntryStore;
  readonly fileStore: FileStore;
}

interface PhotoRecoveryOptions {
  readonly archive: VerifiedArchive;
  readonly archivedEntries: readonly ScannedEntry[];
  readonly plan: MergePlan;
  readonly lockKey: LockKey | null;
}

/** Resolves to no photos for a row that is absent, damaged or locked. */
async function readLocalPhotos(
  entryStore: EntryStore,
  entryId: string,
  lockKey: LockKey | null,
): Promise<readonly Photo[]> {
  const entry = await entryStore.readEntry(entryId, lockKey).catch((error: unknown) => {
    if (error instanceof EntryNotFoundError || error instanceof LockedError) return null;
    return ignoreDamagedData(error);
  });
  return entry?.content.photos ?? [];
}

function indexById(photos: readonly Photo[]): ReadonlyMap<string, Photo> {
  return new Map(photos.map((photo) => [photo.id, photo]));
}

/** A photo keeps its id through edits, protection and restores, so the id identifies its image. */
export async function planPhotoRecovery(
  { backupRepository, entryStore, fileStore }: PhotoRecoveryDependencies,
  { archive, archivedEntries, plan, lockKey }: PhotoRecoveryOptions,
): Promise<PhotoRecovery> {
  const storedFileNames = new Set(await fileStore.listFileNames());
  const isStored = ({ fileName }: Photo): boolean => storedFileNames.has(fileName);
  const isArchived = ({ fileName }: Photo): boolean => archive.members.has(getPhotoPath(fileName));

  async function findArchivedPhotos(): Promise<PhotoReplacements> {
    const photoById = indexById(archivedEntries.flatMap(({ photos }) => photos.filter(isArchived)));
    const references = await backupRepository.listFileReferences();
    const brokenReferences = references.filter(({ fileName }) => !storedFileNames.has(fileName));
    const replacements = new Map<string, Photo[]>();
    for (const entryId of new Set(brokenReferences.map((reference) => reference.entryId))) {
      if (plan.writes.has(entryId)) continue;
      const photos = (await readLocalPhotos(entryStore, entryId, lockKey))
        .filter((photo) => !isStored(photo))
        .flatMap(({ id }) => photoById.get(id) ?? []);
      if (photos.length > 0) replacements.set(entryId, photos);
    }
    return replacements;
  }

  async function findLocalPhotos(): Promise<PhotoReplacements> {
    const replacements = new Map<string, Photo[]>();
    for (const { id: entryId, sourceEntryId, photos } of archivedEntries) {
      const missingPhotos = photos.filter((photo) => !isArchived(photo));
      if (missingPhotos.length === 0 || !plan.writes.has(entryId)) continue;
      // Only these two rows pass on their protection, so no other row may pass on a photo.
      const localPhotos = [
        ...(await readLocalPhotos(entryStore, entryId, lockKey)),
        ...(sourceEntryId ? await readLocalPhotos(entryStore, sourceEntryId, lockKey) : []),
      ];
      const photoById = indexById(localPhotos.filter(isStored));
      replacements.set(
        entryId,
        missingPhotos.flatMap(({ id }) => photoById.get(id) ?? []),
      );
    }
    return replacements;
  }

  return { archivedPhotos: await findArchivedPhotos(), localPhotos: await findLocalPhotos() };
}

export function findReplacement(
  replacements: PhotoReplacements,
  entryId: string,
  photo: Photo,
): Photo | undefined {
  return replacements.get(entryId)?.find(({ id }) => id === photo.id);
}
