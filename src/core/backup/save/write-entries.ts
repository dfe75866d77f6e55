import { concatBytes } from '@noble/hashes/utils.js';

import type { EntryHeader, EntryRecord, EntryRepository } from '../../entries/entry-repository';
import type { EntryContent } from '../../entries/entry-types';
import { EntryNotFoundError } from '../../errors';
import { getRecordsPath } from '../archive/archive-layout';
import { encodeRecordLine } from '../archive/archive-record';
import { parseContent } from '../archive/content-schemas';
import type { AddMember } from '../archive/tar-writer';
import type { EntryCounts, EntryProblem } from '../backup-types';
import type { Checkpoint } from '../task-progress';
import type { ArchiveEncryption } from './archive-encryption';

/** A restore holds one records file in memory at a time. */
const BATCH_BYTE_COUNT = 512 * 1024;

interface WriteEntriesOptions {
  /** Saved entries come before drafts. */
  readonly headers: readonly EntryHeader[];
  readonly encryption: ArchiveEncryption | null;
  readonly storedFileNames: ReadonlySet<string>;
  readonly addMember: AddMember;
  readonly addReadableCopy: (content: EntryContent) => Promise<void>;
  readonly checkpoint: Checkpoint;
}

interface WrittenEntries {
  readonly counts: EntryCounts;
  /** The stored files that the records reference, each with the problem to report if unreadable. */
  readonly problemByPhotoFileName: ReadonlyMap<string, EntryProblem>;
  readonly problems: readonly EntryProblem[];
}

interface BatchWriter {
  addLine(line: Uint8Array): Promise<void>;
  flushLines(): Promise<void>;
}

function createBatchWriter(addMember: AddMember): BatchWriter {
  const lines: Uint8Array[] = [];
  let byteCount = 0;
  let batchCount = 0;

  async function flushLines(): Promise<void> {
    if (lines.length === 0) return;
    byteCount = 0;
    batchCount += 1;
    await addMember(getRecordsPath(batchCount), concatBytes(...lines.splice(0)));
  }

  return {
    flushLines,
    async addLine(line) {
      lines.push(line);
      byteCount += line.length;
      if (byteCount >= BATCH_BYTE_COUNT) await flushLines();
    },
  };
}

function createProblem(kind: EntryProblem['kind'], record: EntryRecord): EntryProblem {
  const { entryDate } = record.isProtected ? record : record.content;
  const title = record.isProtected ? null : record.content.title;
  return { kind, entryId: record.id, entryDate, title };
}

function getPhotoFileNames(record: EntryRecord): readonly string[] {
  if (record.isProtected) return record.fileNames;
  return record.content.photos.map((photo) => photo.fileName);
}

/** Resolves to null for a damaged record, which would make a restore refuse the whole archive. */
async function exportRecord(
  record: EntryRecord,
  encryption: ArchiveEncryption | null,
): Promise<Uint8Array | null> {
  if (!record.isProtected) return parseContent(record.content, record) && encodeRecordLine(record);
  const exportedRecord = await encryption?.exportRecord(record);
  return exportedRecord ? encodeRecordLine(exportedRecord) : null;
}

/** Adds the records and the readable copies, reading one entry at a time. */
export async function writeEntries(
  entryRepository: EntryRepository,
  options: WriteEntriesOptions,
): Promise<WrittenEntries> {
  const { headers, encryption, storedFileNames, addReadableCopy, checkpoint } = options;
  const batchWriter = createBatchWriter(options.addMember);
  const counts = { entryCount: 0, draftCount: 0, protectedCount: 0 };
  const problemByPhotoFileName = new Map<string, EntryProblem>();
  const omittedIds = new Set<string | null>();
  const problems: EntryProblem[] = [];

  for (const [index, { id }] of headers.entries()) {
    checkpoint(index / headers.length);
    const record = await entryRepository.findRecord(id);
    if (!record) throw new EntryNotFoundError(id);
    const sourceEntryId = omittedIds.has(record.sourceEntryId) ? null : record.sourceEntryId;
    const line = await exportRecord({ ...record, sourceEntryId }, encryption);
    if (line === null) {
      omittedIds.add(id);
      problems.push(createProblem('damagedEntry', record));
      continue;
    }
    await batchWriter.addLine(line);
    if (!record.isProtected && record.status === 'saved') await addReadableCopy(record.content);

    counts[record.status === 'saved' ? 'entryCount' : 'draftCount'] += 1;
    if (record.isProtected) counts.protectedCount += 1;
    const fileNames = getPhotoFileNames(record);
    const existingNames = fileNames.filter((fileName) => storedFileNames.has(fileName));
    const missingPhotoProblem = createProblem('missingPhoto', record);
    for (const fileName of existingNames) problemByPhotoFileName.set(fileName, missingPhotoProblem);
    if (existingNames.length < fileNames.length) problems.push(missingPhotoProblem);
  }
  await batchWriter.flushLines();
  return { counts, problemByPhotoFileName, problems };
}
