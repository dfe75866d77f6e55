import type { EntryHeader } from '../../entries/entry-repository';

/** How an entry of the archive is stored. */
export interface PlannedWrite {
  readonly isProtected: boolean;
  readonly sourceEntryId: string | null;
}

export interface MergePlan {
  /** The entries of the archive that are added or that replace the phone's copy, by id. */
  readonly writes: ReadonlyMap<string, PlannedWrite>;
  /** Rows of the phone that keep their content and become protected. */
  readonly protectedLocalIds: readonly string[];
  /** Drafts of the phone that lose their source, because the archive has saved it since. */
  readonly detachedLocalIds: readonly string[];
  readonly addedCount: number;
  readonly updatedCount: number;
  readonly unchangedCount: number;
}

type HeadersById = ReadonlyMap<string | null, EntryHeader>;

function indexById(headers: readonly EntryHeader[]): HeadersById {
  return new Map(headers.map((header) => [header.id, header]));
}

/** The newer copy wins and a tie keeps the phone's, but a saved entry never becomes a draft. */
function replacesLocalCopy(archived: EntryHeader, local: EntryHeader): boolean {
  if (archived.status === 'draft' && local.status === 'saved') return false;
  return archived.updatedAt > local.updatedAt;
}

/** True for a draft whose entry has been saved on the phone since. Resuming it would undo that. */
function isSuperseded(draft: EntryHeader, archived: HeadersById, local: HeadersById): boolean {
  const localSource = local.get(draft.sourceEntryId);
  const archivedSource = archived.get(draft.sourceEntryId);
  if (localSource?.status !== 'saved' || localSource.updatedAt < draft.updatedAt) return false;
  return archivedSource === undefined || localSource.updatedAt > archivedSource.updatedAt;
}

/** Decides what a restore writes, from headers alone. docs/backup-format.md lists the rules. */
export function planMerge(
  archivedHeaders: readonly EntryHeader[],
  localHeaders: readonly EntryHeader[],
): MergePlan {
  const archived = indexById(archivedHeaders);
  const local = indexById(localHeaders);

  const newerHeaders = archivedHeaders.filter((header) => {
    const localCopy = local.get(header.id);
    return localCopy
      ? replacesLocalCopy(header, localCopy)
      : !isSuperseded(header, archived, local);
  });
  const newerHeadersById = indexById(newerHeaders);

  // Edit resumes an attached draft, and saving an outdated one would undo the restored changes.
  const isOutdatedDraft = ({ id, sourceEntryId, updatedAt }: EntryHeader): boolean => {
    const restoredSource = newerHeadersById.get(sourceEntryId);
    return (
      !archived.has(id) && restoredSource !== undefined && restoredSource.updatedAt >= updatedAt
    );
  };
  const detachedLocalIds = localHeaders.filter(isOutdatedDraft).map(({ id }) => id);
  const localDraftIdBySourceId = new Map(
    localHeaders.filter((row) => !isOutdatedDraft(row)).map((row) => [row.sourceEntryId, row.id]),
  );

  const isProtectedOnEitherSide = (id: string | null): boolean =>
    archived.get(id)?.isProtected === true || local.get(id)?.isProtected === true;
  const endsUpProtected = ({ id }: EntryHeader): boolean =>
    isProtectedOnEitherSide(id) ||
    isProtectedOnEitherSide(archived.get(id)?.sourceEntryId ?? null) ||
    isProtectedOnEitherSide(local.get(id)?.sourceEntryId ?? null);

  // An entry has one draft and nothing is deleted, so a second draft is stored without a source.
  function resolveSourceId({ id, sourceEntryId }: EntryHeader): string | null {
    const source = newerHeadersById.get(sourceEntryId) ?? local.get(sourceEntryId);
    if (source?.status !== 'saved') return null;
    const attachedDraftId = localDraftIdBySourceId.get(sourceEntryId) ?? id;
    return attachedDraftId === id ? sourceEntryId : null;
  }

  const writes = new Map(
    newerHeaders.map((header) => [
      header.id,
      { isProtected: endsUpProtected(header), sourceEntryId: resolveSourceId(header) },
    ]),
  );
  const protectedLocalIds = localHeaders
    .filter((header) => !header.isProtected && !writes.has(header.id) && endsUpProtected(header))
    .map(({ id }) => id);

  const addedCount = newerHeaders.filter(({ id }) => !local.has(id)).length;
  const updatedCount =
    newerHeaders.length - addedCount + protectedLocalIds.filter((id) => archived.has(id)).length;
  const unchangedCount = archivedHeaders.length - addedCount - updatedCount;
  return { writes, protectedLocalIds, detachedLocalIds, addedCount, updatedCount, unchangedCount };
}
