import type { ListCursor, SummaryPage } from '@/core/lists/entry-list-repository';
import type {
  SearchRepository,
  TaggedSummary,
  TextMatch,
  TitleTerm,
} from '@/core/search/search-repository';

import type { Database } from './database';
import {
  CATEGORY_JOIN,
  mapSummaryRow,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './entry-summary-mapper';
import {
  createCursorCondition,
  createOrderByClause,
  createSummaryPage,
  DATE_ORDER,
  PAGE_ROW_LIMIT,
  type SortOrder,
} from './keyset-paging';
import {
  combineConditions,
  createPlaceholders,
  IS_SAVED,
  type SqlCondition,
} from './sql-condition';
import { TAGS_JSON_COLUMN } from './tag-rows';

type TitleRow = SummaryRow & { tagsJson: string };
type TextRow = SummaryRow & { body: string | null; canvasText: string | null };

const TEXT_DATE_ORDER: SortOrder = {
  ...DATE_ORDER,
  columns: ['EntryText.entryDate', 'EntryText.createdAt', 'EntryText.entryId'],
};

const CANVAS_TEXT_COLUMN = `(
  SELECT group_concat(CanvasElement.text, char(10) ORDER BY CanvasPage.pageIndex, zIndex)
  FROM CanvasPage JOIN CanvasElement
    ON CanvasElement.entryId = CanvasPage.entryId AND CanvasElement.pageId = CanvasPage.id
  WHERE CanvasPage.entryId = Entry.id AND CanvasElement.type = 'text'
) AS canvasText`;

function createTitleCondition({ foldedText, categoryIds }: TitleTerm): SqlCondition {
  return {
    sql: `instr(Entry.foldedTitleAndTags, ?) > 0
      OR Entry.categoryId IN (${createPlaceholders(categoryIds)})`,
    parameters: [foldedText, ...categoryIds],
  };
}

function createTextCondition(foldedTerm: string): SqlCondition {
  return { sql: 'instr(EntryText.foldedText, ?) > 0', parameters: [foldedTerm] };
}

function mapTitleRow(row: TitleRow): TaggedSummary {
  const tags: string[] = JSON.parse(row.tagsJson);
  return { ...mapSummaryRow(row), tags };
}

function mapTextRow(row: TextRow): TextMatch {
  return { ...mapSummaryRow(row), text: `${row.body ?? ''}\n${row.canvasText ?? ''}` };
}

export function createSearchRepository(database: Database): SearchRepository {
  function selectPageRows<Row>(
    sql: string,
    where: SqlCondition,
    signal?: AbortSignal,
  ): Promise<Row[]> {
    return database.runTask(async (connection) => {
      // Checked at the head of the queue, so that fast typing leaves no backlog of scans.
      if (signal?.aborted) throw new Error('The search was aborted before its statement ran');
      return connection.selectRows<Row>(`${sql} LIMIT ?`, [...where.parameters, PAGE_ROW_LIMIT]);
    });
  }

  async function searchTitles(
    terms: readonly TitleTerm[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SummaryPage<TaggedSummary>> {
    const where = combineConditions(
      IS_SAVED,
      createCursorCondition(DATE_ORDER, after),
      ...terms.map(createTitleCondition),
    );
    // EntryByDate holds every filtered column, so the table is read only for matching rows.
    const sql = `SELECT ${SUMMARY_COLUMNS}, ${TAGS_JSON_COLUMN}
      FROM Entry INDEXED BY EntryByDate ${CATEGORY_JOIN}
      WHERE ${where.sql} ${createOrderByClause(DATE_ORDER)}`;
    const rows = await selectPageRows<TitleRow>(sql, where, signal);
    return createSummaryPage(rows.map(mapTitleRow));
  }

  async function searchText(
    foldedTerms: readonly string[],
    after: ListCursor | null,
    signal?: AbortSignal,
  ): Promise<SummaryPage<TextMatch>> {
    const where = combineConditions(
      createCursorCondition(TEXT_DATE_ORDER, after),
      ...foldedTerms.map(createTextCondition),
    );
    // CROSS JOIN keeps EntryText as the outer loop, which stops after one page of matches.
    const sql = `SELECT ${SUMMARY_COLUMNS}, Entry.body, ${CANVAS_TEXT_COLUMN}
      FROM EntryText CROSS JOIN Entry ON Entry.id = EntryText.entryId ${CATEGORY_JOIN}
      WHERE ${where.sql} ${createOrderByClause(TEXT_DATE_ORDER)}`;
    const rows = await selectPageRows<TextRow>(sql, where, signal);
    return createSummaryPage(rows.map(mapTextRow));
  }

  return { searchTitles, searchText };
}
