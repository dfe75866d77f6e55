// Only this block is removed: other combining marks carry meaning in Indic and Japanese text.
const COMBINING_DIACRITICS = /[\u0300-\u036F]/g;

/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the case- and accent-insensitive form that search compares. Folded text is stored,
 * so a change to this function needs a migration that folds every entry again.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
