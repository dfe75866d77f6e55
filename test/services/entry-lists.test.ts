import type { Journal } from '@/core/journal';
import type { EntryFilter } from '@/core/lists/entry-list-repository';

import { saveTestDraft, saveTestEntry, TEST_DATE, TEST_SECRET } from '../support/builders';
import { createTestJournal } from '../support/test-journal';

const TRAVEL = { name: 'Travel', color: '#627186' };

let journal: Journal;

beforeEach(async () => {
  ({ journal } = await createTestJournal());
});

async function listTitles(filter: EntryFilter): Promise<string[]> {
  const { summaries } = await journal.lists.listEntries(filter, null);
  return summaries.map((summary) => summary.title);
}

/** Each entry's title is its date. */
async function saveEntriesOn(...entryDates: string[]): Promise<void> {
  for (const entryDate of entryDates) await saveTestEntry(journal, { title: entryDate, entryDate });
}

describe('listRecentEntries', () => {
  it('returns the 10 entries saved last, whatever their dates', async () => {
    const descendingDates = Array.from({ length: 11 }, (_, index) => `2026-03-${30 - index}`);
    await saveEntriesOn(...descendingDates);

    const summaries = await journal.lists.listRecentEntries();

    expect(summaries.map((summary) => summary.title)).toEqual(descendingDates.slice(1).reverse());
  });

  it('fills what a card shows', async () => {
    const category = await journal.categories.createCategory(TRAVEL);
    await saveTestEntry(journal, { title: 'Pass', body: 'Up', mood: 4, categoryId: category.id });

    expect(await journal.lists.listRecentEntries()).toMatchObject([
      { title: 'Pass', excerpt: 'Up', mood: 4, category, entryDate: TEST_DATE, isProtected: false },
    ]);
  });

  it('fills only the date and category of a protected entry, even while unlocked', async () => {
    const category = await journal.categories.createCategory(TRAVEL);
    await journal.lock.setUpLock(TEST_SECRET);
    await saveTestEntry(journal, {
      body: 'Up',
      mood: 4,
      categoryId: category.id,
      isProtected: true,
    });

    expect(await journal.lists.listRecentEntries()).toMatchObject([
      { title: '', excerpt: '', mood: null, category, entryDate: TEST_DATE, isProtected: true },
    ]);
  });

  it('excludes drafts', async () => {
    await saveTestDraft(journal, { title: 'Unfinished' });

    expect(await journal.lists.listRecentEntries()).toEqual([]);
  });
});

describe('listEntries', () => {
  it('sorts by date, newest first', async () => {
    await saveEntriesOn('2026-05-01', '2027-01-01', '2025-12-31');

    expect(await listTitles({ type: 'all' })).toEqual(['2027-01-01', '2026-05-01', '2025-12-31']);
  });

  it('sorts the entries of one day by creation, newest first', async () => {
    await saveTestEntry(journal, { title: 'Morning' });
    await saveTestEntry(journal, { title: 'Evening' });
    await saveEntriesOn('2027-01-09');

    expect(await listTitles({ type: 'date', entryDate: TEST_DATE })).toEqual([
      'Evening',
      'Morning',
    ]);
  });

  it('separates a category from the uncategorized entries', async () => {
    const { id: categoryId } = await journal.categories.createCategory(TRAVEL);
    await saveTestEntry(journal, { title: 'Filed', categoryId });
    await saveTestEntry(journal, { title: 'Loose' });

    expect(await listTitles({ type: 'category', categoryId })).toEqual(['Filed']);
    expect(await listTitles({ type: 'category', categoryId: null })).toEqual(['Loose']);
  });

  it.each<EntryFilter>([
    { type: 'all' },
    { type: 'date', entryDate: TEST_DATE },
    { type: 'category', categoryId: null },
    { type: 'onThisDay', today: '2028-01-10' },
  ])('neither lists nor counts drafts under the filter $type', async (filter) => {
    await saveTestEntry(journal, { title: 'Saved' });
    await saveTestDraft(journal, { title: 'Unfinished' });

    expect(await listTitles(filter)).toEqual(['Saved']);
    expect(await journal.lists.countEntries(filter)).toBe(1);
  });
});

describe('On this day', () => {
  it('lists the same month and day of earlier years only', async () => {
    await saveEntriesOn('2020-01-10', '2026-01-10', '2026-10-01', '2027-01-10', '2028-01-10');

    const titles = await listTitles({ type: 'onThisDay', today: '2027-01-10' });

    expect(titles).toEqual(['2026-01-10', '2020-01-10']);
  });

  it.each([
    ['2027-02-28', ['2025-02-28', '2024-02-29', '2024-02-28']],
    ['2027-03-01', []],
    ['2028-02-28', ['2025-02-28', '2024-02-28']],
    ['2028-02-29', ['2024-02-29']],
  ])('shows 29 February on the 28th only in a common year: %s', async (today, expectedTitles) => {
    await saveEntriesOn('2024-02-28', '2024-02-29', '2025-02-28');

    expect(await listTitles({ type: 'onThisDay', today })).toEqual(expectedTitles);
  });
});

describe('drafts', () => {
  it('are listed and counted apart from saved entries, last edited first', async () => {
    await saveTestDraft(journal, { title: 'Older' });
    await saveTestDraft(journal, { title: 'Newer' });
    await saveTestEntry(journal);

    const { summaries } = await journal.lists.listDrafts(null);

    expect(summaries.map((summary) => summary.title)).toEqual(['Newer', 'Older']);
    expect(await journal.lists.countDrafts()).toBe(2);
  });

  it('are reported only for the entry that they edit', async () => {
    const editedEntryId = await saveTestEntry(journal);
    const otherEntryId = await saveTestEntry(journal);
    await saveTestDraft(journal, { title: 'Changed' }, editedEntryId);

    expect(await journal.lists.hasDraft(editedEntryId)).toBe(true);
    expect(await journal.lists.hasDraft(otherEntryId)).toBe(false);
  });
});

describe('listDatedMoods', () => {
  it('includes both ends of the range, oldest first', async () => {
    await saveEntriesOn('2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31');

    const moods = await journal.lists.listDatedMoods('2027-01-01', '2027-01-31');

    expect(moods.map(({ entryDate }) => entryDate)).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('gives a protected entry no mood and a draft no row', async () => {
    await journal.lock.setUpLock(TEST_SECRET);
    await saveTestEntry(journal, { mood: 5 });
    await saveTestEntry(journal, { mood: 1, isProtected: true });
    await saveTestDraft(journal, { mood: 3 });

    const moods = await journal.lists.listDatedMoods(TEST_DATE, TEST_DATE);

    expect(moods.map(({ mood }) => mood)).toEqual([5, null]);
  });
});

describe('listTagNames', () => {
  beforeEach(async () => {
    await saveTestEntry(journal, { tags: ['trip', 'été'] });
    await saveTestEntry(journal, { tags: ['trip', 'art'] });
  });

  it('sorts by use, then by name, up to maxCount', async () => {
    expect(await journal.tags.listTagNames('', 2)).toEqual(['trip', 'art']);
  });

  it('keeps the names that contain the text, in any letter case', async () => {
    expect(await journal.tags.listTagNames('TÉ', 10)).toEqual(['été']);
  });

  it('ignores the tags of drafts', async () => {
    await saveTestDraft(journal, { tags: ['unfinished'] });

    expect(await journal.tags.listTagNames('unfinished', 10)).toEqual([]);
  });
});
