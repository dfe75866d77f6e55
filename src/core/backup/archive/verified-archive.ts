import type { ExternalFile } from '../../platform/backup-file-picker';
import type { NativeCrypto } from '../../platform/native-crypto';
import {
  BackupLimitError,
  ChecksumMismatchError,
  InvalidBackupError,
  NewerBackupError,
  NotABackupError,
} from '../backup-errors';
import type { Checkpoint } from '../task-progress';
import { parseJson } from './archive-json';
import { ARCHIVE_LIMITS, CHECKSUMS_PATH, JOURNAL_PATH, MANIFEST_PATH } from './archive-layout';
import { assertChecksumsMatch, computeChecksum, type MemberInfo } from './checksums';
import {
  FORMAT_VERSION,
  journalDataSchema,
  manifestSchema,
  readFormatVersion,
  type JournalData,
  type Manifest,
} from './manifest';
import {
  readTarMembers,
  TrailingDataError,
  type ArchiveMember,
  type TarSource,
} from './tar-reader';

const RETAINED_PATHS = [MANIFEST_PATH, JOURNAL_PATH, CHECKSUMS_PATH];

/** An archive whose members all matched their checksums. */
export interface VerifiedArchive {
  readonly manifest: Manifest;
  readonly journalData: JournalData;
  /** By canonical path. */
  readonly members: ReadonlyMap<string, MemberInfo>;
  /** Reads the file again up to the last of `paths`, and verifies each member that it yields. */
  readMembers(paths: readonly string[], checkpoint: Checkpoint): AsyncGenerator<ArchiveMember>;
}

interface ArchiveIndex {
  readonly source: TarSource;
  readonly members: ReadonlyMap<string, MemberInfo>;
  readonly retainedBytes: ReadonlyMap<string, Uint8Array>;
}

async function indexArchive(
  source: TarSource,
  nativeCrypto: NativeCrypto,
  checkpoint: Checkpoint,
): Promise<ArchiveIndex> {
  const members = new Map<string, MemberInfo>();
  const retainedBytes = new Map<string, Uint8Array>();
  let formatVersion: number | null = null;
  let hasDuplicate = false;
  for await (const { path, bytes } of readTarMembers(source, () => true, checkpoint)) {
    if (path === MANIFEST_PATH) formatVersion = readFormatVersion(bytes);
    if (formatVersion !== null && formatVersion > FORMAT_VERSION) {
      throw new NewerBackupError(formatVersion);
    }
    hasDuplicate ||= members.has(path);
    if (RETAINED_PATHS.includes(path)) retainedBytes.set(path, bytes);
    const checksum = await computeChecksum(nativeCrypto, bytes);
    members.set(path, { checksum, byteCount: bytes.length });
  }
  // A backup whose manifest is damaged is still recognized by its data.
  if (formatVersion === null && !members.has(JOURNAL_PATH)) throw new NotABackupError();
  if (hasDuplicate) throw new InvalidBackupError('Two archive members have the same path');
  members.delete(CHECKSUMS_PATH);
  return { source, members, retainedBytes };
}

function assertValidCounts({ credentials }: Manifest, { counts }: JournalData): void {
  if (counts.entryCount + counts.draftCount > ARCHIVE_LIMITS.entryCount) {
    const maxCount = ARCHIVE_LIMITS.entryCount.toLocaleString('en');
    throw new BackupLimitError(`more than ${maxCount} entries`);
  }
  if (counts.protectedCount > 0 && credentials === null) {
    throw new InvalidBackupError('The archive has protected entries and no credentials');
  }
}

/** Reads the whole file. Its members may be in any order. */
export async function verifyArchive(
  file: ExternalFile,
  nativeCrypto: NativeCrypto,
  checkpoint: Checkpoint,
): Promise<VerifiedArchive> {
  const readIndex = (ignoresTrailingData: boolean): Promise<ArchiveIndex> =>
    indexArchive({ file, ignoresTrailingData }, nativeCrypto, checkpoint);
  // A copy that overwrote a longer file keeps the end of that file.
  const { source, members, retainedBytes } = await readIndex(false).catch((error: unknown) => {
    if (error instanceof TrailingDataError) return readIndex(true);
    throw error;
  });

  function getRetainedBytes(path: string): Uint8Array {
    const bytes = retainedBytes.get(path);
    if (!bytes) throw new ChecksumMismatchError([path]);
    return bytes;
  }

  assertChecksumsMatch(new TextDecoder().decode(getRetainedBytes(CHECKSUMS_PATH)), members);
  const manifest = parseJson(manifestSchema, getRetainedBytes(MANIFEST_PATH), MANIFEST_PATH);
  const journalData = parseJson(journalDataSchema, getRetainedBytes(JOURNAL_PATH), JOURNAL_PATH);
  assertValidCounts(manifest, journalData);

  return {
    manifest,
    journalData,
    members,

    async *readMembers(paths, readCheckpoint) {
      if (paths.length === 0) return;
      const unreadPaths = new Set(paths);
      const isUnread = (path: string): boolean => unreadPaths.has(path);
      const reportProgress = (): void => readCheckpoint(1 - unreadPaths.size / paths.length);
      // Another app can change the file after it was verified.
      for await (const member of readTarMembers(source, isUnread, reportProgress)) {
        const checksum = await computeChecksum(nativeCrypto, member.bytes);
        if (checksum !== members.get(member.path)?.checksum) {
          throw new ChecksumMismatchError([member.path]);
        }
        unreadPaths.delete(member.path);
        yield member;
        if (unreadPaths.size === 0) return;
      }
      throw new ChecksumMismatchError([...unreadPaths]);
    },
  };
}
