import type { CategoryRepository } from '../../categories/category-repository';
import type { EntryRepository } from '../../entries/entry-repository';
import type { FileWriter } from '../../platform/backup-file-picker';
import type { FileStore } from '../../platform/file-store';
import type { NativeCrypto } from '../../platform/native-crypto';
import type { SettingsRepository } from '../../settings/settings-types';
import { encodeText } from '../archive/archive-json';
import {
  CHECKSUMS_PATH,
  getPhotoPath,
  JOURNAL_PATH,
  MANIFEST_PATH,
  README_PATH,
} from '../archive/archive-layout';
import { computeChecksum, formatChecksumLine } from '../archive/checksums';
import { encodeManifest, type JournalData } from '../archive/manifest';
import { writeTar, type AddMember } from '../archive/tar-writer';
import type { BackupRepository } from '../backup-repository';
import type { SaveSummary } from '../backup-types';
import { scaleCheckpoint, type Checkpoint } from '../task-progress';
import type { ArchiveEncryption } from './archive-encryption';
import {
  createReadableCopyWriter,
  README_TEXT,
  type ReadableCopyDependencies,
} from './readable-copy';
import { writeEntries } from './write-entries';

export interface WriteArchiveDependencies extends ReadableCopyDependencies {
  readonly backupRepository: BackupRepository;
  readonly entryRepository: EntryRepository;
  readonly categoryRepository: CategoryRepository;
  readonly settingsRepository: SettingsRepository;
  readonly fileStore: FileStore;
  readonly nativeCrypto: NativeCrypto;
}

interface WriteArchiveOptions {
  readonly createdAt: number;
  /** Null when the journal has no protected entry. */
  readonly encryption: ArchiveEncryption | null;
  readonly checkpoint: Checkpoint;
}

export type ArchiveContents = Omit<SaveSummary, 'fileName' | 'byteCount'>;

// Photos come last, so that a restore can read the records without passing over them.
async function addJournalMembers(
  dependencies: WriteArchiveDependencies,
  addMember: AddMember,
  { createdAt, encryption, checkpoint }: WriteArchiveOptions,
): Promise<ArchiveContents> {
  const { backupRepository, categoryRepository, settingsRepository, fileStore } = dependencies;
  const headers = await backupRepository.listHeaders();
  const categories = await categoryRepository.listCategories();
  const { appearance, defaultCategoryId } = await settingsRepository.getSettings();
  const storedFileNames = new Set(await fileStore.listFileNames());
  const entriesFraction = headers.length / Math.max(headers.length + storedFileNames.size, 1);

  await addMember(MANIFEST_PATH, encodeManifest(createdAt, encryption?.credentials ?? null));
  await addMember(README_PATH, encodeText(README_TEXT));
  const { counts, problemByPhotoFileName, problems } = await writeEntries(
    dependencies.entryRepository,
    {
      headers,
      encryption,
      storedFileNames,
      addMember,
      addReadableCopy: createReadableCopyWriter(dependencies, {
        addMember,
        categories,
        storedFileNames,
      }),
      checkpoint: scaleCheckpoint(checkpoint, 0, entriesFraction),
    },
  );
  const journalData: JournalData = {
    counts,
    categories,
    settings: { appearance, defaultCategoryId },
  };
  await addMember(JOURNAL_PATH, encodeText(JSON.stringify(journalData, null, 2)));

  const photosCheckpoint = scaleCheckpoint(checkpoint, entriesFraction, 1);
  const allProblems = new Set(problems);
  let photoCount = 0;
  for (const [index, [fileName, problem]] of [...problemByPhotoFileName].entries()) {
    photosCheckpoint(index / problemByPhotoFileName.size);
    // One unreadable file must not prevent every later backup.
    const bytes = await fileStore.readFile(fileName).catch(() => null);
    if (bytes === null) {
      allProblems.add(problem);
      continue;
    }
    await addMember(getPhotoPath(fileName), bytes);
    photoCount += 1;
  }
  return { ...counts, photoCount, problems: [...allProblems] };
}

/** Streams the journal to `appendBytes`. Call it inside the write queue, for a consistent snapshot. */
export function writeArchive(
  dependencies: WriteArchiveDependencies,
  appendBytes: FileWriter['appendBytes'],
  options: WriteArchiveOptions,
): Promise<ArchiveContents> {
  return writeTar(appendBytes, new Date(options.createdAt), async (addTarMember) => {
    const checksumLines: string[] = [];
    const addMember: AddMember = async (path, bytes) => {
      const checksum = await computeChecksum(dependencies.nativeCrypto, bytes);
      checksumLines.push(formatChecksumLine(checksum, path));
      await addTarMember(path, bytes);
    };
    const contents = await addJournalMembers(dependencies, addMember, options);
    await addTarMember(CHECKSUMS_PATH, encodeText(checksumLines.join('')));
    return contents;
  });
}
