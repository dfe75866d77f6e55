import type { Journal } from '@/core/journal';
import type { ListCursor } from '@/core/lists/entry-list-repository';

import { TEST_DATE } from '../support/builders';
import { createTestJournal } from '../support/test-journal';

type JournalRead = (journal: Journal) => Promise<unknown>;

const CURSOR: ListCursor = { id: 'id', entryDate: TEST_DATE, createdAt: 1, updatedAt: 1 };

/** Returns the top-level steps of the plan of the last statement that `read` runs. */
async function getQueryPlan(read: JournalRead): Promise<string[]> {
  const { journal, device } = await createTestJournal();
  let lastSql = '';
  device.beforeDatabaseRead = (sql) => void (lastSql = sql);
  await read(journal);
  const steps = await device.executeSql<{ parent: number; detail: string }>(
    `EXPLAIN QUERY PLAN ${lastSql}`,
  );
  return steps.filter((step) => step.parent === 0).map((step) => step.detail);
}

const CASES: [string, JournalRead, string][] = [
  ['recent entries', ({ lists }) => lists.listRecentEntries(), 'EntryByUpdate (status=?)'],
  [
    'a later page of drafts',
    ({ lists }) => lists.listDrafts(CURSOR),
    'EntryByUpdate (status=? AND (updatedAt,id)<(?,?))',
  ],
  [
    'a later page of all entries',
    ({ lists }) => lists.listEntries({ type: 'all' }, CURSOR),
    'EntryByDate (status=? AND (entryDate,createdAt,id)<(?,?,?))',
  ],
  [
    'a later page of one day',
    ({ lists }) => lists.listEntries({ type: 'date', entryDate: TEST_DATE }, CURSOR),
    'EntryByDate (status=? AND entryDate=?',
  ],
  [
    'a later page of a category',
    ({ lists }) => lists.listEntries({ type: 'category', categoryId: null }, CURSOR),
    'EntryByCategory (categoryId=? AND status=? AND (entryDate,createdAt,id)<(?,?,?))',
  ],
  [
    'On this day',
    ({ lists }) => lists.listEntries({ type: 'onThisDay', today: TEST_DATE }, null),
    'EntryByMonthDay (status=? AND <expr>=? AND entryDate<?)',
  ],
  [
    'a calendar month',
    ({ lists }) => lists.listDatedMoods('2027-01-01', '2027-01-31'),
    'COVERING INDEX EntryByDate (status=? AND entryDate>? AND entryDate<?)',
  ],
  [
    'the category counts',
    ({ categories }) => categories.countEntriesByCategory(),
    'COVERING INDEX EntryByCategory',
  ],
  [
    'a later page of a title search',
    ({ search }) => search.searchEntries({ text: 'sea trip', scope: 'titles' }, CURSOR),
    'EntryByDate (status=? AND (entryDate,createdAt,id)<(?,?,?))',
  ],
  [
    'a later page of a text search',
    ({ search }) => search.searchEntries({ text: 'sea trip', scope: 'text' }, CURSOR),
    'EntryTextByDate ((entryDate,createdAt,entryId)<(?,?,?))',
  ],
];

it.each(CASES)('reads %s from an index, without sorting', async (_name, read, expectedIndexUse) => {
  const steps = await getQueryPlan(read);

  expect(steps[0]).toContain(expectedIndexUse);
  expect(steps.join('\n')).not.toContain('TEMP B-TREE');
});

it('counts the uses of tags without reading a table', async () => {
  const steps = await getQueryPlan(({ tags }) => tags.listTagNames('', 10));

  expect(steps).toContain('SEARCH EntryTag USING COVERING INDEX EntryTagByTag (tagId=?)');
});
