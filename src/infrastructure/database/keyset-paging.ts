import type { EntrySummary, ListCursor, SummaryPage } from '@/core/lists/entry-list-repository';

import { ALWAYS_TRUE, createPlaceholders, type SqlCondition } from './sql-condition';
import type { SqlValue } from './sql-connection';

const PAGE_SIZE = 30;

/** One row more than a page, which tells whether a next page exists. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

/** A descending total order that an index provides. */
export interface SortOrder {
  readonly columns: readonly string[];
  /** Returns the cursor's value for each of `columns`. */
  getCursorValues(cursor: ListCursor): SqlValue[];
}

export const DATE_ORDER: SortOrder = {
  columns: ['Entry.entryDate', 'Entry.createdAt', 'Entry.id'],
  getCursorValues: (cursor) => [cursor.entryDate, cursor.createdAt, cursor.id],
};

export const UPDATE_ORDER: SortOrder = {
  columns: ['Entry.updatedAt', 'Entry.id'],
  getCursorValues: (cursor) => [cursor.updatedAt, cursor.id],
};

export function createOrderByClause(order: SortOrder): string {
  return `ORDER BY ${order.columns.map((column) => `${column} DESC`).join(', ')}`;
}

/** Selects the rows that follow `after`. SQLite turns the row value into an index seek. */
export function createCursorCondition(order: SortOrder, after: ListCursor | null): SqlCondition {
  if (after === null) return ALWAYS_TRUE;
  const parameters = order.getCursorValues(after);
  return { sql: `(${order.columns.join(', ')}) < (${createPlaceholders(parameters)})`, parameters };
}

/** `summaries` is the result of a statement limited to `PAGE_ROW_LIMIT` rows. */
export function createSummaryPage<Summary extends EntrySummary>(
  summaries: readonly Summary[],
): SummaryPage<Summary> {
  const lastSummary = summaries[PAGE_SIZE - 1];
  if (lastSummary === undefined || summaries.length === PAGE_SIZE) {
    return { summaries, nextCursor: null };
  }
  const { id, entryDate, createdAt, updatedAt } = lastSummary;
  return {
    summaries: summaries.slice(0, PAGE_SIZE),
    nextCursor: { id, entryDate, createdAt, updatedAt },
  };
}
