import type { CanvasPage } from '../canvas/canvas-types';
import { InvalidInputError } from '../errors';
import type { LocalDate } from '../local-date';
import { isBlank } from '../text/text-input';
import { parseInput } from '../validation';
import { entryFieldsSchema } from './entry-schemas';
import type { EntryContent, VisualKind } from './entry-types';

const EXCERPT_CODE_POINT_COUNT = 200;

export const BLANK_ENTRY_MESSAGE = 'Add a title, some text, a photo or a drawing before saving.';

export function createEmptyContent(entryDate: LocalDate, categoryId: string | null): EntryContent {
  return {
    title: '',
    entryDate,
    categoryId,
    mood: null,
    weather: null,
    tags: [],
    body: '',
    photos: [],
    pages: [],
  };
}

export function findFirstNonEmptyPage(pages: readonly CanvasPage[]): CanvasPage | undefined {
  return pages.find((page) => page.elements.length > 0);
}

export function getVisualKind({ pages, photos }: EntryContent): VisualKind | null {
  if (findFirstNonEmptyPage(pages)) return 'canvas';
  return photos.length > 0 ? 'photo' : null;
}

export function getCanvasTexts(pages: readonly CanvasPage[]): string[] {
  return pages.flatMap((page) =>
    page.elements.filter((element) => element.type === 'text').map((element) => element.text),
  );
}

export function getExcerpt({ body, pages }: EntryContent): string {
  const text = isBlank(body) ? getCanvasTexts(pages).join('\n') : body;
  // A code point is at most two UTF-16 units; the first slice avoids splitting a whole long body.
  const codePoints = Array.from(text.trimStart().slice(0, 2 * EXCERPT_CODE_POINT_COUNT));
  return codePoints.slice(0, EXCERPT_CODE_POINT_COUNT).join('').trimEnd();
}

/** Returns the content as it is saved, or throws InvalidInputError. Drafts skip this check. */
export function parseSavedContent(content: EntryContent): EntryContent {
  const trimmedContent = { ...content, title: content.title.trim() };
  parseInput(entryFieldsSchema, trimmedContent);
  const hasText = !isBlank(content.title) || !isBlank(content.body);
  if (!hasText && getVisualKind(content) === null) throw new InvalidInputError(BLANK_ENTRY_MESSAGE);
  return trimmedContent;
}
