import { foldText } from '../text/fold-text';

// In UTF-16 code units. The leading context is short so that the match stays in a card's two lines.
const LEADING_CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 200;

// With the `u` flag, this class matches only the half of a surrogate pair that a slice cut off.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/**
 * Maps an index in `foldText(text)` to an index in `text`, to within a few characters.
 * The binary search folds each part of `text` about once, whatever its length.
 */
function findOriginalIndex(text: string, foldedIndex: number): number {
  let start = 0;
  let end = text.length;
  let remainingLength = foldedIndex;
  while (end - start > 1 && remainingLength > 0) {
    const middle = Math.floor((start + end) / 2);
    const foldedLength = foldText(text.slice(start, middle)).length;
    if (foldedLength > remainingLength) {
      end = middle;
    } else {
      start = middle;
      remainingLength -= foldedLength;
    }
  }
  return start;
}

function findFirstMatchIndex(text: string, foldedTerms: readonly string[]): number {
  const foldedText = foldText(text);
  const indexes = foldedTerms.map((term) => foldedText.indexOf(term)).filter((index) => index >= 0);
  return indexes.length === 0 ? 0 : findOriginalIndex(text, Math.min(...indexes));
}

/** Starts at a word boundary if the leading context has one. */
function findSnippetStart(text: string, matchIndex: number): number {
  const contextStart = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextStart <= 0) return 0;
  const whitespaceOffset = text.slice(contextStart, matchIndex).search(/\s/);
  return whitespaceOffset === -1 ? contextStart : contextStart + whitespaceOffset + 1;
}

/** Returns one line of the original `text` around the first match of any of `foldedTerms`. */
export function createSnippet(text: string, foldedTerms: readonly string[]): string {
  const trimmedText = text.trim();
  const start = findSnippetStart(trimmedText, findFirstMatchIndex(trimmedText, foldedTerms));
  const end = start + SNIPPET_LENGTH;
  const line = trimmedText.slice(start, end).replace(LONE_SURROGATE, '').replace(/\s+/g, ' ');
  const prefix = start > 0 ? '…' : '';
  const suffix = end < trimmedText.length ? '…' : '';
  return prefix + line.trim() + suffix;
}
