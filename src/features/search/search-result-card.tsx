import type { ReactElement } from 'react';

import { findMatchRanges } from '@/core/search/match-ranges';
import type { SearchResult } from '@/core/search/search-service';
import { foldText } from '@/core/text/fold-text';
import { EntryCard } from '@/features/entry-list/entry-card';

interface SearchResultCardProps {
  readonly result: SearchResult;
  readonly foldedTerms: readonly string[];
}

/** Returns all of `tags` with the matching ones first, or null if none matches. */
function formatMatchingTags(
  tags: readonly string[],
  foldedTerms: readonly string[],
): string | null {
  const matchingTags = tags.filter((tag) =>
    foldedTerms.some((term) => foldText(tag).includes(term)),
  );
  if (matchingTags.length === 0) return null;
  const otherTags = tags.filter((tag) => !matchingTags.includes(tag));
  return [...matchingTags, ...otherTags].map((tag) => `#${tag}`).join(' ');
}

/** Highlights only the fields that the result's scope searched. */
export function SearchResultCard({ result, foldedTerms }: SearchResultCardProps): ReactElement {
  if (result.snippet !== null) {
    const snippetRanges = findMatchRanges(result.snippet, foldedTerms);
    return <EntryCard summary={result} excerpt={result.snippet} excerptRanges={snippetRanges} />;
  }

  const tagLine = formatMatchingTags(result.tags, foldedTerms);
  return (
    <EntryCard
      summary={result}
      titleRanges={findMatchRanges(result.title, foldedTerms)}
      excerpt={tagLine ?? undefined}
      excerptRanges={findMatchRanges(tagLine ?? '', foldedTerms)}
      isCategoryMatch={findMatchRanges(result.category?.name ?? '', foldedTerms).length > 0}
    />
  );
}
