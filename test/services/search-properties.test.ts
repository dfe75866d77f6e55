import fc from 'fast-check';

import type { Journal } from '@/core/journal';
import type { EntrySummary, ListCursor, SummaryPage } from '@/core/lists/entry-list-repository';
import { findMatchRanges } from '@/core/search/match-ranges';
import { parseSearchTerms } from '@/core/search/search-terms';

import { saveTestEntry } from '../support/builders';
import { readAllPages } from '../support/read-all-pages';
import { createTestJournal } from '../support/test-journal';

const SEED = 20270110;

describe('any substring of two or more characters of a title, in any letter case', () => {
  const letterArbitrary = fc.constantFrom(...'abIiİıéÅßẞæŒøŁđΣσςάМёǆﬁ旅がカ한क🏔1#%_"\'’\\…');
  const characterArbitrary = fc.oneof(letterArbitrary, fc.constantFrom(' ', '#'));
  const substringArbitrary = fc.array(fc.tuple(characterArbitrary, fc.boolean()), { minLength: 2 });
  // The title starts and ends with a letter, because saving trims it.
  const caseArbitrary = fc
    .tuple(fc.array(characterArbitrary), substringArbitrary, fc.array(characterArbitrary))
    .map(([prefix, substring, suffix]) => ({
      title: ['x', ...prefix, ...substring.map(([character]) => character), ...suffix, 'x'].join(
        '',
      ),
      queryText: substring
        .map(([character, isUpper]) =>
          isUpper ? character.toUpperCase() : character.toLowerCase(),
        )
        .join(''),
    }));

  it('finds its entry', async () => {
    const { journal } = await createTestJournal();

    const property = fc.asyncProperty(caseArbitrary, async ({ title, queryText }) => {
      const entryId = await saveTestEntry(journal, { title });

      const page = await journal.search.searchEntries({ text: queryText, scope: 'titles' }, null);

      // The entry saved last sorts first.
      expect(page.summaries[0]?.id).toBe(entryId);
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  });

  it('is highlighted', () => {
    const property = fc.property(caseArbitrary, ({ title, queryText }) => {
      expect(findMatchRanges(title, parseSearchTerms(queryText))).not.toEqual([]);
    });
    fc.assert(property, { seed: SEED, numRuns: 300 });
  });
});

describe('paging neither repeats nor skips', () => {
  type PageLoader = (journal: Journal, after: ListCursor | null) => Promise<SummaryPage>;

  const LOADERS: Record<string, PageLoader> = {
    'all entries': ({ lists }, after) => lists.listEntries({ type: 'all' }, after),
    'a category': ({ lists }, after) =>
      lists.listEntries({ type: 'category', categoryId: null }, after),
    'On this day': ({ lists }, after) =>
      lists.listEntries({ type: 'onThisDay', today: '2027-02-28' }, after),
    'a title search': ({ search }, after) =>
      search.searchEntries({ text: 'trip', scope: 'titles' }, after),
    'a text search': ({ search }, after) =>
      search.searchEntries({ text: 'trip', scope: 'text' }, after),
  };

  // Few distinct values, so that pages end inside runs of equal sort keys.
  const sortKeysArbitrary = fc.record({
    entryDate: fc.constantFrom('2024-02-28', '2024-02-29', '2026-02-28'),
    createdAt: fc.integer({ min: 1, max: 3 }),
  });
  // Includes the counts at which a page is exactly full.
  const journalArbitrary = fc
    .constantFrom(0, 29, 30, 31, 60, 75)
    .chain((count) => fc.array(sortKeysArbitrary, { minLength: count, maxLength: count }));

  function formatSortKey(entry: Pick<EntrySummary, 'entryDate' | 'createdAt' | 'id'>): string {
    return `${entry.entryDate} ${entry.createdAt} ${entry.id}`;
  }

  it.each(Object.entries(LOADERS))('in %s', async (_listName, loadPage) => {
    const property = fc.asyncProperty(journalArbitrary, async (sortKeys) => {
      const { journal, device } = await createTestJournal();
      const savedKeys: string[] = [];
      for (const { entryDate, createdAt } of sortKeys) {
        jest.spyOn(device.clock, 'getTime').mockReturnValue(createdAt);
        const id = await saveTestEntry(journal, { title: 'Trip', body: 'Trip', entryDate });
        savedKeys.push(formatSortKey({ entryDate, createdAt, id }));
      }

      const summaries = await readAllPages((after) => loadPage(journal, after));

      expect(summaries.map(formatSortKey)).toEqual(savedKeys.sort().reverse());
    });
    await fc.assert(property, { seed: SEED, numRuns: 12 });
  });

  it('when an entry is saved between two pages', async () => {
    const { journal } = await createTestJournal();
    const oldestEntryId = await saveTestEntry(journal);
    for (let index = 0; index < 30; index += 1) await saveTestEntry(journal);
    const firstPage = await journal.lists.listEntries({ type: 'all' }, null);

    await saveTestEntry(journal);
    const secondPage = await journal.lists.listEntries({ type: 'all' }, firstPage.nextCursor);

    expect(secondPage).toMatchObject({ summaries: [{ id: oldestEntryId }], nextCursor: null });
  });
});
