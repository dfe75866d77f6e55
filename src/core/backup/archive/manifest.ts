import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { categoryInputSchema, getCategoryNameKey } from '../../categories/category-schemas';
import { idSchema } from '../../entries/entry-schemas';
import { KEY_BYTE_COUNT, SALT_BYTE_COUNT } from '../../lock/cryptography';
import type { LockCredentials } from '../../lock/lock-repository';
import { APPEARANCES } from '../../settings/settings-types';
import { areUnique, decodeJson, encodeText } from './archive-json';
import { ARCHIVE_LIMITS } from './archive-layout';

const FORMAT_NAME = 'inkfold-backup';
export const FORMAT_VERSION = 1;

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export function createBytesSchema(byteCount: number): z.ZodType<Uint8Array, string> {
  return z
    .hex()
    .length(2 * byteCount)
    .transform((hex) => hexToBytes(hex));
}

/** The two fields that every format version has. */
const formatSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const credentialsSchema = z.object({
  kind: z.literal('password'),
  kdfIterations: z.int().min(ARCHIVE_LIMITS.minKdfIterations).max(ARCHIVE_LIMITS.maxKdfIterations),
  salt: createBytesSchema(SALT_BYTE_COUNT),
  verifier: createBytesSchema(KEY_BYTE_COUNT),
});

export const manifestSchema = formatSchema.extend({
  createdAt: timestampSchema,
  /** Null when the backup has no protected entry. */
  credentials: credentialsSchema.nullable(),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Returns null when the bytes are not an Inkfold manifest. */
export function readFormatVersion(manifestBytes: Uint8Array): number | null {
  return formatSchema.safeParse(decodeJson(manifestBytes)).data?.version ?? null;
}

export function encodeManifest(createdAt: number, credentials: LockCredentials | null): Uint8Array {
  const manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    credentials: credentials && {
      kind: credentials.kind,
      kdfIterations: credentials.kdfIterations,
      salt: bytesToHex(credentials.salt),
      verifier: bytesToHex(credentials.verifier),
    },
  };
  return encodeText(JSON.stringify(manifest, null, 2));
}

const countSchema = z.int().nonnegative();

const categoriesSchema = z
  .array(categoryInputSchema.extend({ id: idSchema }))
  .max(ARCHIVE_LIMITS.categoryCount)
  .refine((categories) => areUnique(categories.map(({ id }) => id)))
  .refine((categories) => areUnique(categories.map(({ name }) => getCategoryNameKey(name))));

/** The content of data/journal.json. */
export const journalDataSchema = z
  .object({
    counts: z.object({
      entryCount: countSchema,
      draftCount: countSchema,
      protectedCount: countSchema,
    }),
    categories: categoriesSchema,
    settings: z.object({ appearance: z.enum(APPEARANCES), defaultCategoryId: idSchema.nullable() }),
  })
  .refine(
    ({ categories, settings: { defaultCategoryId } }) =>
      defaultCategoryId === null || categories.some(({ id }) => id === defaultCategoryId),
  );

export type JournalData = z.infer<typeof journalDataSchema>;
