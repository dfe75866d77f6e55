import type { Category } from '../categories/category-types';
import type { EntryMetadata, Mood, VisualKind } from '../entries/entry-types';
import type { LocalDate } from '../local-date';

/** What a card needs. For a protected entry, only the metadata, date and category are filled. */
export interface EntrySummary extends EntryMetadata {
  readonly entryDate: LocalDate;
  readonly category: Category | null;
  readonly isProtected: boolean;
  readonly title: string;
  /** The start of the body, or of the canvas text when the body is empty. Keeps line breaks. */
  readonly excerpt: string;
  readonly mood: Mood | null;
  readonly visualKind: VisualKind | null;
  readonly thumbnailFileName: string | null;
}

export interface SummaryPage<Summary extends EntrySummary = EntrySummary> {
  readonly summaries: readonly Summary[];
  /** Pass this as `after` to read the next page; null on the last page. */
  readonly nextCursor: ListCursor | null;
}

/** The sort keys of the last row of a page. */
export type ListCursor = Pick<EntrySummary, 'id' | 'entryDate' | 'createdAt' | 'updatedAt'>;

export type EntryFilter =
  | { readonly type: 'all' }
  | { readonly type: 'date'; readonly entryDate: LocalDate }
  /** A null `categoryId` selects uncategorized entries. */
  | { readonly type: 'category'; readonly categoryId: string | null }
  /** The same month and day in earlier years; 29 February counts as the 28th in other years. */
  | { readonly type: 'onThisDay'; readonly today: LocalDate };

export interface DatedMood {
  readonly entryDate: LocalDate;
  /** Null for a protected entry and for one without a mood. */
  readonly mood: Mood | null;
}

/** Every method except those for drafts covers saved entries only. */
export interface EntryListRepository {
  /** The latest 10 by `updatedAt`. */
  listRecentEntries(): Promise<EntrySummary[]>;
  /** Newest `entryDate` first, then newest `createdAt`. */
  listEntries(filter: EntryFilter, after: ListCursor | null): Promise<SummaryPage>;
  /** The first row of `listEntries`, or null if it has none. */
  findLatestEntry(filter: EntryFilter): Promise<EntrySummary | null>;
  countEntries(filter: EntryFilter): Promise<number>;
  /** Newest `updatedAt` first. */
  listDrafts(after: ListCursor | null): Promise<SummaryPage>;
  countDrafts(): Promise<number>;
  /** Whether the saved entry `sourceEntryId` has unfinished changes. */
  hasDraft(sourceEntryId: string): Promise<boolean>;
  /** One row for each entry in the inclusive range, oldest first. */
  listDatedMoods(firstDate: LocalDate, lastDate: LocalDate): Promise<DatedMood[]>;
}

export interface TagRepository {
  /** Names of tags on saved entries that contain `text`, most used first. */
  listTagNames(text: string, maxCount: number): Promise<string[]>;
}
