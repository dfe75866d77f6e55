const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
// With the `u` flag, this class matches a surrogate only when it is unpaired.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

/** Removes NUL, at which iOS truncates SQLite strings, and replaces what UTF-8 cannot encode. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATE, '\uFFFD');
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}
