import { sanitizeText } from '../text/text-input';

/** Line breaks and the Latin, full-width, ideographic and Arabic commas. */
const TAG_SEPARATOR = /[\n,，、،]/;
const LEADING_HASHES = /^[#＃\s]+/;

/** The state of the tag field: its chips, and the text that is not yet a chip. */
export interface TagInput {
  readonly tags: readonly string[];
  readonly pendingText: string;
}

/** Returns the stored form of a tag name, which is empty if `text` holds no name. */
export function normalizeTag(text: string): string {
  const name = text.replace(LEADING_HASHES, '').replace(/\s+/g, ' ').trim();
  return name.toLowerCase().normalize('NFC');
}

/** Appends the normalized `names` to `tags`, without empty names and duplicates. */
export function mergeTags(tags: readonly string[], names: readonly string[]): readonly string[] {
  const newTags = names.map(normalizeTag).filter((tag) => tag !== '' && !tags.includes(tag));
  // The same array tells the editor session that nothing changed.
  if (newTags.length === 0) return tags;
  return [...tags, ...new Set(newTags)];
}

/** Turns each part of `text` that ends in a separator into a tag; the remainder stays pending. */
export function parseTagInput(tags: readonly string[], text: string): TagInput {
  const names = sanitizeText(text).split(TAG_SEPARATOR);
  const remainder = names.pop() ?? '';
  return { tags: mergeTags(tags, names), pendingText: remainder.trimStart() };
}

/** Returns the tags that the entry is stored with, which include the pending text. */
export function getAllTags({ tags, pendingText }: TagInput): readonly string[] {
  return mergeTags(tags, [pendingText]);
}
