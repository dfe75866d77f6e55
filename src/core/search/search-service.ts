import type { CategoryRepository } from '../categories/category-repository';
import type { ListCursor, SummaryPage } from '../lists/entry-list-repository';
import { foldText } from '../text/fold-text';
import type { SearchRepository, TaggedSummary } from './search-repository';
import { parseSearchTerms } from './search-terms';
import { createSnippet } from './snippet';

/** 'titles' covers titles, tags and category names; 'text' covers bodies and canvas text. */
export type SearchScope = 'titles' | 'text';

export interface SearchQuery {
  /** As typed. */
  readonly text: string;
  readonly scope: SearchScope;
}

export interface SearchResult extends TaggedSummary {
  /** In the 'text' scope, the original text around the first match; otherwise null. */
  readonly snippet: string | null;
}

export type SearchResultPage = SummaryPage<SearchResult>;

export interface SearchService {
  /**
   * Newest `entryDate` first; empty if `query.text` is too short. `tags` is filled in the 'titles'
   * scope only. Abort `signal` when a newer query supersedes this one.
   */
  searchEntries(
    query: SearchQuery,
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SearchResultPage>;
}

interface SearchServiceDependencies {
  readonly searchRepository: SearchRepository;
  readonly categoryRepository: CategoryRepository;
}

export function createSearchService({
  searchRepository,
  categoryRepository,
}: SearchServiceDependencies): SearchService {
  async function searchTitles(
    foldedTerms: readonly string[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SearchResultPage> {
    const categories = await categoryRepository.listCategories();
    const terms = foldedTerms.map((foldedText) => ({
      foldedText,
      categoryIds: categories
        .filter((category) => foldText(category.name).includes(foldedText))
        .map((category) => category.id),
    }));
    const page = await searchRepository.searchTitles(terms, after, signal);
    return { ...page, summaries: page.summaries.map((match) => ({ ...match, snippet: null })) };
  }

  async function searchText(
    foldedTerms: readonly string[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SearchResultPage> {
    const page = await searchRepository.searchText(foldedTerms, after, signal);
    const summaries = page.summaries.map(({ text, ...summary }) => ({
      ...summary,
      tags: [],
      snippet: createSnippet(text, foldedTerms),
    }));
    return { ...page, summaries };
  }

  return {
    async searchEntries({ text, scope }, after, signal) {
      const foldedTerms = parseSearchTerms(text);
      if (foldedTerms.length === 0) return { summaries: [], nextCursor: null };
      const searchScope = scope === 'titles' ? searchTitles : searchText;
      return searchScope(foldedTerms, after, signal);
    },
  };
}
