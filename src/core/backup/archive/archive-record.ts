import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { EntryRecord } from '../../entries/entry-repository';
import { idSchema, localDateSchema } from '../../entries/entry-schemas';
import { getMetadata } from '../../entries/record-codec';
import { NONCE_BYTE_COUNT } from '../../lock/cryptography';
import { BackupLimitError } from '../backup-errors';
import { encodeText, parseJson } from './archive-json';
import { ARCHIVE_LIMITS } from './archive-layout';
import { createBytesSchema, timestampSchema } from './manifest';

const NEWLINE = 0x0a;

const headerSchema = z.object({
  id: idSchema,
  status: z.enum(['saved', 'draft']),
  sourceEntryId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  entryDate: localDateSchema,
  categoryId: idSchema.nullable(),
});

const recordSchema = z
  .discriminatedUnion('isProtected', [
    // `parseContent` validates this content and the content of a decrypted payload alike.
    headerSchema.extend({ isProtected: z.literal(false), content: z.looseObject({}) }),
    headerSchema.extend({
      isProtected: z.literal(true),
      nonce: createBytesSchema(NONCE_BYTE_COUNT),
      cipherPayload: z
        .hex()
        .refine((hex) => hex.length % 2 === 0)
        .transform((hex) => hexToBytes(hex)),
    }),
  ])
  .refine(({ status, sourceEntryId }) => status === 'draft' || sourceEntryId === null);

export type ArchiveRecord = z.infer<typeof recordSchema>;

function getRecordValues(record: EntryRecord): object {
  if (record.isProtected) {
    const { entryDate, categoryId } = record;
    const nonce = bytesToHex(record.nonce);
    const cipherPayload = bytesToHex(record.cipherPayload);
    return { entryDate, categoryId, isProtected: true, nonce, cipherPayload };
  }
  const { entryDate, categoryId, ...content } = record.content;
  return { entryDate, categoryId, isProtected: false, content };
}

/** One line of a records file. Returns null if a restore would refuse the line. */
export function encodeRecordLine(record: EntryRecord): Uint8Array | null {
  const values = { ...getMetadata(record), ...getRecordValues(record) };
  const line = encodeText(`${JSON.stringify(values)}\n`);
  const isValid =
    line.length <= ARCHIVE_LIMITS.recordByteCount && headerSchema.safeParse(values).success;
  return isValid ? line : null;
}

export function* parseRecordLines(bytes: Uint8Array, path: string): Generator<ArchiveRecord> {
  for (let start = 0; start < bytes.length;) {
    const newlineIndex = bytes.indexOf(NEWLINE, start);
    const end = newlineIndex === -1 ? bytes.length : newlineIndex + 1;
    if (end - start > ARCHIVE_LIMITS.recordByteCount) {
      const maxMegabyteCount = ARCHIVE_LIMITS.recordByteCount / 2 ** 20;
      throw new BackupLimitError(`an entry larger than ${maxMegabyteCount} MB`);
    }
    yield parseJson(recordSchema, bytes.subarray(start, end), path);
    start = end;
  }
}
