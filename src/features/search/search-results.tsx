import { useState, type ReactElement } from 'react';

import type { SearchQuery } from '@/core/search/search-service';
import { parseSearchTerms } from '@/core/search/search-terms';
import { PagedEntryList } from '@/features/entry-list/paged-entry-list';
import { usePagedSummaries } from '@/features/entry-list/use-paged-summaries';
import { useJournal } from '@/shared/contexts/journal-context';

import { NoMatchCard } from './no-match-card';
import { SearchResultCard } from './search-result-card';
import { SearchSuggestions } from './search-suggestions';

export function SearchResults({ query }: { readonly query: SearchQuery }): ReactElement {
  const { search } = useJournal();
  const list = usePagedSummaries({
    queryKey: ['search', query],
    loadPage: (after, signal) => search.searchEntries(query, after, signal),
    keepsPreviousResults: true,
  });

  // The previous rows stay while a query loads, and so do their highlights and empty state.
  const [shownQuery, setShownQuery] = useState(query);
  if (!list.isPlaceholderData && shownQuery !== query) setShownQuery(query);
  const foldedTerms = parseSearchTerms(shownQuery.text);

  return (
    <PagedEntryList
      list={list}
      hasBottomInset={false}
      scrollResetKey={`${shownQuery.scope}:${shownQuery.text}`}
      renderCard={(result) => <SearchResultCard result={result} foldedTerms={foldedTerms} />}
      emptyState={
        foldedTerms.length === 0 ? (
          <SearchSuggestions scope={shownQuery.scope} />
        ) : (
          <NoMatchCard scope={shownQuery.scope} />
        )
      }
    />
  );
}
