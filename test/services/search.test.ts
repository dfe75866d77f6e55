import type { Journal } from '@/core/journal';
import type { SearchResult, SearchScope } from '@/core/search/search-service';

import { createTextPage, saveTestDraft, saveTestEntry, TEST_SECRET } from '../support/builders';
import type { TestDevice } from '../support/test-device';
import { createTestJournal } from '../support/test-journal';

const TRAVEL = { name: 'Travel', color: '#627186' };
const SCOPES: SearchScope[] = ['titles', 'text'];

let journal: Journal;
let device: TestDevice;

beforeEach(async () => {
  ({ journal, device } = await createTestJournal());
});

async function searchEntries(text: string, scope: SearchScope): Promise<readonly SearchResult[]> {
  return (await journal.search.searchEntries({ text, scope }, null)).summaries;
}

async function findTitles(text: string, scope: SearchScope = 'titles'): Promise<string[]> {
  return (await searchEntries(text, scope)).map((result) => result.title);
}

describe.each(SCOPES)('in the %s scope', (scope) => {
  /** Saves `text` where either scope finds it. */
  function saveText(text: string, entryDate = '2027-01-10'): Promise<string> {
    return saveTestEntry(journal, { title: text, body: text, entryDate });
  }

  it.each([
    ['море', 'Море'],
    ['zurich', 'Zürich'],
    ['izmir', 'İzmir'],
    ['isik', 'Işık'],
    ['strasse', 'Straße'],
    ["mum's", 'Mum’s'],
    ['旅行', '東京旅行記'],
    ['京都 紅葉', '紅葉の京都'],
    ['旅', '東京旅行記'],
    ['a ', 'A walk'],
    ['#1', 'Day #1'],
    ['0%', '100% sure'],
    ['a_', 'a_b'],
    ['"no"', 'She said "no"'],
  ])('%j finds %j and nothing else', async (queryText, text) => {
    await saveText(text);
    await saveText('Nothing 0 here');

    expect(await findTitles(queryText, scope)).toEqual([text]);
  });

  it.each(['%%', '__'])('%j is not a wildcard', async (queryText) => {
    await saveText('Beach day');

    expect(await findTitles(queryText, scope)).toEqual([]);
  });

  it('one letter finds nothing', async () => {
    await saveText('Beach day');

    expect(await findTitles('b', scope)).toEqual([]);
  });

  it('every term must match', async () => {
    await saveText('Beach day');
    await saveText('Rainy day');

    expect(await findTitles('day beach', scope)).toEqual(['Beach day']);
  });

  it('results are sorted by date, newest first', async () => {
    await saveText('Trip two', '2026-06-01');
    await saveText('Trip three', '2027-01-01');
    await saveText('Trip one', '2025-01-01');

    expect(await findTitles('trip', scope)).toEqual(['Trip three', 'Trip two', 'Trip one']);
  });

  it('drafts are excluded', async () => {
    await saveTestDraft(journal, { title: 'Trip', body: 'Trip', tags: ['trip'] });

    expect(await findTitles('trip', scope)).toEqual([]);
  });

  it('the content of a protected entry is excluded, even while unlocked', async () => {
    await journal.lock.setUpLock(TEST_SECRET);
    await saveTestEntry(journal, {
      title: 'Trip',
      body: 'Trip',
      tags: ['trip'],
      isProtected: true,
    });

    expect(await findTitles('trip', scope)).toEqual([]);
  });

  it('a query that is aborted while it waits never runs', async () => {
    const statements: string[] = [];
    device.beforeDatabaseRead = (sql) => void statements.push(sql);
    const controller = new AbortController();

    const search = journal.search.searchEntries({ text: 'trip', scope }, null, controller.signal);
    controller.abort();

    await expect(search).rejects.toThrow('aborted');
    expect(statements.filter((sql) => sql.includes('instr('))).toEqual([]);
  });
});

describe('titles, tags and categories', () => {
  it('returns the tags of a match in their own order', async () => {
    await saveTestEntry(journal, { tags: ['walks', 'trip', 'autumn'] });

    expect(await searchEntries('#tri', 'titles')).toMatchObject([
      { tags: ['walks', 'trip', 'autumn'] },
    ]);
  });

  it('lets each term match a different field', async () => {
    const { id: categoryId } = await journal.categories.createCategory(TRAVEL);
    await saveTestEntry(journal, { title: 'Up to the pass', tags: ['hiking'], categoryId });
    await saveTestEntry(journal, { title: 'Bus pass', tags: ['hiking'] });

    expect(await findTitles('pass hik trav')).toEqual(['Up to the pass']);
  });

  it('does not match across the end of the title and the start of a tag', async () => {
    await saveTestEntry(journal, { title: 'Sun', tags: ['day'] });

    expect(await findTitles('sunday')).toEqual([]);
  });

  it('uses the current name of a renamed category', async () => {
    const { id: categoryId } = await journal.categories.createCategory(TRAVEL);
    await saveTestEntry(journal, { title: 'Pass', categoryId });

    await journal.categories.updateCategory(categoryId, { ...TRAVEL, name: 'Été' });

    expect(await findTitles('ete')).toEqual(['Pass']);
    expect(await findTitles('travel')).toEqual([]);
  });

  it('finds a protected entry by its category, without its content', async () => {
    const category = await journal.categories.createCategory(TRAVEL);
    await journal.lock.setUpLock(TEST_SECRET);
    await saveTestEntry(journal, { tags: ['trip'], categoryId: category.id, isProtected: true });

    expect(await searchEntries('trav', 'titles')).toMatchObject([
      { isProtected: true, category, title: '', tags: [], snippet: null },
    ]);
  });

  it('ignores bodies and canvas text', async () => {
    await saveTestEntry(journal, { body: 'marmot', pages: [createTextPage('marmot')] });

    expect(await findTitles('marmot')).toEqual([]);
  });
});

describe('in the text', () => {
  it('ignores titles, tags and category names', async () => {
    const { id: categoryId } = await journal.categories.createCategory(TRAVEL);
    await saveTestEntry(journal, { title: 'Travel', tags: ['travel'], body: 'Rain', categoryId });

    expect(await findTitles('travel', 'text')).toEqual([]);
  });

  it('quotes the original text at the end of a 200,000-character body', async () => {
    await saveTestEntry(journal, { body: `${'Straße. '.repeat(24_998)}At last, Zürich.` });

    expect(await searchEntries('zurich', 'text')).toMatchObject([
      { snippet: '…Straße. At last, Zürich.' },
    ]);
  });

  it('quotes canvas text', async () => {
    const pages = [createTextPage('Start'), createTextPage('A Marmot!')];
    await saveTestEntry(journal, { pages });

    expect(await searchEntries('marmot', 'text')).toMatchObject([{ snippet: 'Start A Marmot!' }]);
  });
});
