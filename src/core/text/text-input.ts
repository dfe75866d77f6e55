const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// No `u` flag: Babel's rewrite of a lone-surrogate class also consumes the preceding character.
const PAIRED_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Removes NUL, at which iOS truncates SQLite strings, and replaces what UTF-8 cannot encode. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(PAIRED_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : '\uFFFD'));
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}
