import { useState, type ReactElement } from 'react';

import type { SearchQuery, SearchScope } from '@/core/search/search-service';
import { parseSearchTerms } from '@/core/search/search-terms';
import { PagedEntryList } from '@/features/entry-list/paged-entry-list';
import { usePagedSummaries } from '@/features/entry-list/use-paged-summaries';
import { EmptyState } from '@/shared/components/empty-state';
import { useJournal } from '@/shared/contexts/journal-context';

import { updateSearchQuery } from './search-query-store';
import { SearchResultCard } from './search-result-card';
import { SCOPE_TEXTS } from './search-scopes';
import { SearchSuggestions } from './search-suggestions';

function NoMatchState({ scope }: { readonly scope: SearchScope }): ReactElement {
  const otherScope = scope === 'titles' ? 'text' : 'titles';
  return (
    <EmptyState
      icon="search_off"
      title="Nothing matches"
      message={SCOPE_TEXTS[scope].noMatchMessage}
      action={{
        label: SCOPE_TEXTS[otherScope].switchLabel,
        onPress: () => updateSearchQuery({ scope: otherScope }),
      }}
    />
  );
}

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
      renderCard={(result) => <SearchResultCard result={result} foldedTerms={foldedTerms} />}
      emptyState={
        foldedTerms.length === 0 ? (
          <SearchSuggestions scope={shownQuery.scope} />
        ) : (
          <NoMatchState scope={shownQuery.scope} />
        )
      }
    />
  );
}
