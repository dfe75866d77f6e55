/** Kana and Han characters. These scripts use no spaces, so each character counts as a word. */
const UNSPACED_CHARACTERS = '\\u3041-\\u30FA\\u3400-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3FFFF}';
const WORD = new RegExp(
  `[${UNSPACED_CHARACTERS}]|[\\p{L}\\p{N}][^\\s${UNSPACED_CHARACTERS}]*`,
  'gu',
);

export function countWords(text: string): number {
  return text.match(WORD)?.length ?? 0;
}
