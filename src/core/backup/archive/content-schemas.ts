import { z } from 'zod';

import { canvasPagesSchema } from '../../canvas/canvas-schemas';
import type { CanvasPage } from '../../canvas/canvas-types';
import { parseSavedContent } from '../../entries/entry-content';
import { entryFieldsSchema, photosSchema } from '../../entries/entry-schemas';
import type { EntryContent, EntryStatus, Photo } from '../../entries/entry-types';
import { parseTagInput } from '../../entries/tag-input';
import { InvalidInputError } from '../../errors';
import { sanitizeText } from '../../text/text-input';
import { areUnique } from './archive-json';

function hasUniqueIds(items: readonly { readonly id: string }[]): boolean {
  return areUnique(items.map(({ id }) => id));
}

// The editor stores a draft even when its text is over a limit, so lengths are checked separately.
const contentSchema = entryFieldsSchema.extend({
  title: z.string().overwrite(sanitizeText),
  body: z.string().overwrite(sanitizeText),
  tags: z.array(z.string()).transform((names) => parseTagInput([], `${names.join()},`).tags),
  photos: photosSchema.refine(hasUniqueIds),
  pages: canvasPagesSchema
    .refine(hasUniqueIds)
    .refine((pages) => pages.every(({ elements }) => hasUniqueIds(elements))),
});

function matchesProtection({ fileName, encryptionKey }: Photo, isProtected: boolean): boolean {
  return (encryptionKey !== null) === isProtected && fileName.endsWith('.enc') === isProtected;
}

/** Sanitizes text boxes, and drops image elements whose photo is not one of `photos`. */
function sanitizePage(page: CanvasPage, photos: readonly Photo[]): CanvasPage {
  const elements = page.elements
    .filter(
      (element) => element.type !== 'image' || photos.some(({ id }) => id === element.photoId),
    )
    .map((element) =>
      element.type === 'text' ? { ...element, text: sanitizeText(element.text) } : element,
    );
  return { ...page, elements };
}

/** Sanitizes and validates `value` as the editor would. Returns null if it is invalid. */
export function parseContent(
  value: unknown,
  { status, isProtected }: { readonly status: EntryStatus; readonly isProtected: boolean },
): EntryContent | null {
  const { data } = contentSchema.safeParse(value);
  if (!data?.photos.every((photo) => matchesProtection(photo, isProtected))) return null;
  const content = { ...data, pages: data.pages.map((page) => sanitizePage(page, data.photos)) };
  try {
    return status === 'saved' ? parseSavedContent(content) : content;
  } catch (error) {
    if (error instanceof InvalidInputError) return null;
    throw error;
  }
}
