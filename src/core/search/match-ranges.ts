import { foldText } from '../text/fold-text';

/** UTF-16 indexes; `end` is exclusive. */
export interface MatchRange {
  readonly start: number;
  readonly end: number;
}

// A character and what normalization merges into it: combining marks, Hangul vowel and final
// jamo, and half-width voicing marks. Folding each cluster alone equals folding the whole text.
const CLUSTER = /[^](?:\p{M}|[\u1160-\u11FF]|\uFF9E|\uFF9F)*/gu;
const ASCII_ONLY = /^[\0-\x7F]*$/;

interface FoldedText {
  readonly foldedText: string;
  /** For each code unit of `foldedText`, the range of its cluster in the original text. */
  readonly originalRanges: readonly MatchRange[];
}

function foldWithRanges(text: string): FoldedText {
  let foldedText = '';
  const originalRanges: MatchRange[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    // The ASCII case avoids two calls into the platform's normalizer for each character.
    foldedText += ASCII_ONLY.test(cluster) ? cluster.toLowerCase() : foldText(cluster);
    const range = { start: index, end: index + cluster.length };
    while (originalRanges.length < foldedText.length) originalRanges.push(range);
  }
  return { foldedText, originalRanges };
}

function findTermRanges({ foldedText, originalRanges }: FoldedText, term: string): MatchRange[] {
  const ranges: MatchRange[] = [];
  let index = foldedText.indexOf(term);
  while (index !== -1) {
    const firstRange = originalRanges[index];
    const lastRange = originalRanges[index + term.length - 1];
    if (firstRange && lastRange) ranges.push({ start: firstRange.start, end: lastRange.end });
    index = foldedText.indexOf(term, index + 1);
  }
  return ranges;
}

function mergeRanges(ranges: readonly MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      mergedRanges.pop();
      mergedRanges.push({
        start: previousRange.start,
        end: Math.max(previousRange.end, range.end),
      });
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * Returns the sorted, disjoint ranges of `text` that match any of the non-empty `foldedTerms`.
 * It works per character, so pass a title or a snippet and never a whole body.
 */
export function findMatchRanges(text: string, foldedTerms: readonly string[]): MatchRange[] {
  const folded = foldWithRanges(text);
  return mergeRanges(foldedTerms.flatMap((term) => findTermRanges(folded, term)));
}
