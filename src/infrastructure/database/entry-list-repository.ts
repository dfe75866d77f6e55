import { isLeapYear } from 'date-fns/isLeapYear';

import type {
  DatedMood,
  EntryFilter,
  EntryListRepository,
  EntrySummary,
  ListCursor,
  SummaryPage,
} from '@/core/lists/entry-list-repository';
import { parseLocalDate, type LocalDate } from '@/core/local-date';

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
  UPDATE_ORDER,
  type SortOrder,
} from './keyset-paging';
import {
  combineConditions,
  createPlaceholders,
  IS_SAVED,
  type SqlCondition,
} from './sql-condition';

const RECENT_ENTRY_COUNT = 10;
const IS_DRAFT: SqlCondition = { sql: "Entry.status = 'draft'", parameters: [] };

/** The rows of one list. The index is named because the planner has no statistics to choose by. */
interface Selection {
  readonly indexName: string;
  readonly condition: SqlCondition;
  readonly order: SortOrder;
}

const RECENT_ENTRIES: Selection = {
  indexName: 'EntryByUpdate',
  condition: IS_SAVED,
  order: UPDATE_ORDER,
};
const DRAFTS: Selection = { ...RECENT_ENTRIES, condition: IS_DRAFT };

function createOnThisDayCondition(today: LocalDate): SqlCondition {
  const year = today.slice(0, 4);
  const monthDay = today.slice(5);
  const includesLeapDay = monthDay === '02-28' && !isLeapYear(parseLocalDate(today));
  const monthDays = includesLeapDay ? [monthDay, '02-29'] : [monthDay];
  return {
    sql: `substr(Entry.entryDate, 6) IN (${createPlaceholders(monthDays)}) AND Entry.entryDate < ?`,
    parameters: [...monthDays, `${year}-01-01`],
  };
}

function createSavedSelection(indexName: string, ...conditions: SqlCondition[]): Selection {
  return { indexName, condition: combineConditions(IS_SAVED, ...conditions), order: DATE_ORDER };
}

function createFilterSelection(filter: EntryFilter): Selection {
  switch (filter.type) {
    case 'all':
      return createSavedSelection('EntryByDate');
    case 'date':
      return createSavedSelection('EntryByDate', {
        sql: 'Entry.entryDate = ?',
        parameters: [filter.entryDate],
      });
    case 'category':
      return createSavedSelection('EntryByCategory', {
        sql: 'Entry.categoryId IS ?',
        parameters: [filter.categoryId],
      });
    case 'onThisDay':
      return createSavedSelection('EntryByMonthDay', createOnThisDayCondition(filter.today));
  }
}

export function createEntryListRepository(database: Database): EntryListRepository {
  async function selectSummaries(
    { indexName, condition, order }: Selection,
    after: ListCursor | null,
    maxRowCount: number,
  ): Promise<EntrySummary[]> {
    const where = combineConditions(createCursorCondition(order, after), condition);
    const rows = await database.runTask((connection) =>
      connection.selectRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM Entry INDEXED BY ${indexName} ${CATEGORY_JOIN}
         WHERE ${where.sql} ${createOrderByClause(order)} LIMIT ?`,
        [...where.parameters, maxRowCount],
      ),
    );
    return rows.map(mapSummaryRow);
  }

  async function selectPage(selection: Selection, after: ListCursor | null): Promise<SummaryPage> {
    return createSummaryPage(await selectSummaries(selection, after, PAGE_ROW_LIMIT));
  }

  async function countRows({ indexName, condition }: Selection): Promise<number> {
    const [row] = await database.runTask((connection) =>
      connection.selectRows<{ rowCount: number }>(
        `SELECT count(*) AS rowCount FROM Entry INDEXED BY ${indexName} WHERE ${condition.sql}`,
        condition.parameters,
      ),
    );
    return row?.rowCount ?? 0;
  }

  return {
    listRecentEntries: () => selectSummaries(RECENT_ENTRIES, null, RECENT_ENTRY_COUNT),
    listEntries: (filter, after) => selectPage(createFilterSelection(filter), after),
    async findLatestEntry(filter) {
      const [summary = null] = await selectSummaries(createFilterSelection(filter), null, 1);
      return summary;
    },
    countEntries: (filter) => countRows(createFilterSelection(filter)),
    listDrafts: (after) => selectPage(DRAFTS, after),
    countDrafts: () => countRows(DRAFTS),
    async hasDraft(sourceEntryId) {
      const rows = await database.runTask((connection) =>
        connection.selectRows('SELECT 1 FROM Entry WHERE sourceEntryId = ?', [sourceEntryId]),
      );
      return rows.length > 0;
    },
    listDatedMoods: (firstDate, lastDate) =>
      database.runTask((connection) =>
        connection.selectRows<DatedMood>(
          `SELECT entryDate, mood FROM Entry
           WHERE status = 'saved' AND entryDate BETWEEN ? AND ?
           ORDER BY entryDate, createdAt, id`,
          [firstDate, lastDate],
        ),
      ),
  };
}
