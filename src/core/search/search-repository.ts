import type { EntrySummary, ListCursor, SummaryPage } from '../lists/entry-list-repository';

/** Matches an entry whose title or tags contain `foldedText`, or that is in one of `categoryIds`. */
export interface TitleTerm {
  readonly foldedText: string;
  readonly categoryIds: readonly string[];
}

export interface TaggedSummary extends EntrySummary {
  readonly tags: readonly string[];
}

export interface TextMatch extends EntrySummary {
  /** The original body, followed by the original canvas text. */
  readonly text: string;
}

/**
 * Both methods return the saved entries that match every term, newest `entryDate` first.
 * They reject without running a statement if `signal` aborts while they wait for the database.
 */
export interface SearchRepository {
  searchTitles(
    terms: readonly TitleTerm[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SummaryPage<TaggedSummary>>;
  searchText(
    foldedTerms: readonly string[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SummaryPage<TextMatch>>;
}
