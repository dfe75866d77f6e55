import type { EntrySummary } from '@/core/lists/entry-list-repository';

export const SUMMARY_COLUMNS = `
  Entry.id, Entry.status, Entry.sourceEntryId, Entry.createdAt, Entry.updatedAt, Entry.entryDate,
  Entry.isProtected, Entry.title, Entry.excerpt, Entry.mood, Entry.visualKind,
  Entry.thumbnailFileName, Entry.categoryId,
  Category.name AS categoryName, Category.color AS categoryColor`;

/** Every statement that selects `SUMMARY_COLUMNS` needs this join. */
export const CATEGORY_JOIN = 'LEFT JOIN Category ON Category.id = Entry.categoryId';

type CategoryColumns =
  | { categoryId: string; categoryName: string; categoryColor: string }
  | { categoryId: null; categoryName: null; categoryColor: null };

export type SummaryRow = Omit<EntrySummary, 'category' | 'isProtected'> &
  CategoryColumns & { isProtected: 0 | 1 };

export function mapSummaryRow(row: SummaryRow): EntrySummary {
  return {
    id: row.id,
    status: row.status,
    sourceEntryId: row.sourceEntryId,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    entryDate: row.entryDate,
    category:
      row.categoryId === null
        ? null
        : { id: row.categoryId, name: row.categoryName, color: row.categoryColor },
    isProtected: row.isProtected === 1,
    title: row.title,
    excerpt: row.excerpt,
    mood: row.mood,
    visualKind: row.visualKind,
    thumbnailFileName: row.thumbnailFileName,
  };
}
