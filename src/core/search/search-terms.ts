import { foldText } from '../text/fold-text';
import { countCodePoints, sanitizeText } from '../text/text-input';

const MIN_QUERY_LENGTH = 2;
const HAN_KANA_OR_HANGUL =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;

function isLongEnough(queryText: string): boolean {
  return countCodePoints(queryText) >= MIN_QUERY_LENGTH || HAN_KANA_OR_HANGUL.test(queryText);
}

/**
 * Returns the distinct folded terms of `queryText`, or none if it is too short to search for.
 * The minimum length applies to the text as typed, so "a " and "#1" are valid queries.
 */
export function parseSearchTerms(queryText: string): string[] {
  if (!isLongEnough(queryText)) return [];

  const foldedQuery = foldText(sanitizeText(queryText));
  const terms = foldedQuery
    .split(/\s+/)
    .map((term) => term.replace(/^#/, ''))
    .filter((term) => term !== '');
  if (terms.length > 0) return [...new Set(terms)];

  // Only whitespace and `#` were typed. A title can contain them, so they match literally.
  return foldedQuery === '' ? [] : [foldedQuery];
}
