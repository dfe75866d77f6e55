import { z } from 'zod';

import type { Entry } from '../../entries/entry-types';
import { getMetadata } from '../../entries/record-codec';
import { ignoreDamagedData } from '../../errors';
import type { PayloadCipher } from '../../lock/payload-cipher';
import { isRecordsPath } from '../archive/archive-layout';
import { parseRecordLines, type ArchiveRecord } from '../archive/archive-record';
import { parseContent } from '../archive/content-schemas';
import type { VerifiedArchive } from '../archive/verified-archive';
import { InvalidBackupError } from '../backup-errors';
import type { Checkpoint } from '../task-progress';

const payloadSchema = z.looseObject({ protectOnSave: z.boolean() });

/** The records of one archive. Each call to `readBatches` reads them from the file again. */
export interface ArchiveEntries {
  readonly hasKey: boolean;
  /** Yields the records of one records file at a time. */
  readBatches(checkpoint: Checkpoint): AsyncGenerator<Iterable<ArchiveRecord>>;
  /** Resolves to null for a protected record that is damaged, or when there is no key. */
  decodeEntry(record: ArchiveRecord): Promise<Entry | null>;
}

export function createArchiveEntries(
  archive: VerifiedArchive,
  archiveKey: Uint8Array | null,
  payloadCipher: PayloadCipher,
): ArchiveEntries {
  const recordsPaths = [...archive.members.keys()].filter(isRecordsPath);

  async function decodeEntry(record: ArchiveRecord): Promise<Entry | null> {
    const { entryDate, categoryId } = record;
    if (!record.isProtected) {
      const content = parseContent({ ...record.content, entryDate, categoryId }, record);
      if (!content) throw new InvalidBackupError(`Entry ${record.id} has invalid content`);
      return { ...getMetadata(record), isProtected: false, protectOnSave: false, content };
    }

    // A locked journal is backed up without checking its payloads, so a damaged one is no sign
    // that the archive was altered, and must not prevent restoring the others.
    if (archiveKey === null) return null;
    const decryptedValue = await payloadCipher
      .decryptPayload(archiveKey, record.id, record)
      .catch((error: unknown) => (error instanceof SyntaxError ? null : ignoreDamagedData(error)));
    const { data: payload } = payloadSchema.safeParse(decryptedValue);
    const content = payload && parseContent({ ...payload, entryDate, categoryId }, record);
    if (!content) return null;
    const protectOnSave = payload.protectOnSave || record.status === 'saved';
    return { ...getMetadata(record), isProtected: true, protectOnSave, content };
  }

  return {
    hasKey: archiveKey !== null,
    decodeEntry,
    async *readBatches(checkpoint) {
      for await (const { path, bytes } of archive.readMembers(recordsPaths, checkpoint)) {
        yield parseRecordLines(bytes, path);
      }
    },
  };
}
