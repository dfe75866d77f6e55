import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../validation';
import { MOODS, WEATHERS } from './entry-types';

export const idSchema = z.uuid();
export const localDateSchema = z.iso.date('Choose a valid date.');

const titleSchema = createTextSchema('A title', LIMITS.titleLength);
const bodySchema = createTextSchema('An entry’s text', LIMITS.bodyLength);
const tagSchema = createTextSchema('A tag', LIMITS.tagLength).min(1, 'A tag needs a name.');
const tagsSchema = z
  .array(tagSchema)
  .max(LIMITS.tagsPerEntry, `An entry can have up to ${LIMITS.tagsPerEntry} tags.`);

export const entryFieldsSchema = z.object({
  title: titleSchema,
  entryDate: localDateSchema,
  categoryId: idSchema.nullable(),
  mood: z.literal(MOODS).nullable(),
  weather: z.enum(WEATHERS).nullable(),
  tags: tagsSchema,
  body: bodySchema,
});

export const PHOTO_LIMIT_MESSAGE = `An entry can have up to ${LIMITS.photosPerEntry} photos.`;

const fileNameSchema = z.string().regex(/^[0-9a-f-]{36}\.(jpg|png|enc)$/);

const photoSchema = z.object({
  id: idSchema,
  fileName: fileNameSchema,
  format: z.enum(['jpeg', 'png']),
  width: z.int().positive(),
  height: z.int().positive(),
  encryptionKey: z.hex().length(64).nullable(),
});

export const photosSchema = z.array(photoSchema).max(LIMITS.photosPerEntry, PHOTO_LIMIT_MESSAGE);
