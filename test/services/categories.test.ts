import type { Category } from '@/core/categories/category-types';
import type { Journal } from '@/core/journal';

import { saveTestDraft, saveTestEntry } from '../support/builders';
import { createTestJournal } from '../support/test-journal';

const COLOR = '#5B7669';
const DUPLICATE_ERROR = { userMessage: 'Category already exists' };

let journal: Journal;

beforeEach(async () => {
  ({ journal } = await createTestJournal());
});

function createCategory(name: string): Promise<Category> {
  return journal.categories.createCategory({ name, color: COLOR });
}

async function listNames(): Promise<string[]> {
  return (await journal.categories.listCategories()).map((category) => category.name);
}

describe('createCategory', () => {
  it('stores the name trimmed and in NFC', async () => {
    await createCategory('  E\u0301te\u0301 ');

    expect(await listNames()).toEqual(['Été']);
  });

  it('rejects a name that differs from another only in case', async () => {
    await createCategory('Été');

    await expect(createCategory('été')).rejects.toMatchObject(DUPLICATE_ERROR);
  });

  it('rejects the second of two concurrent calls with one name', async () => {
    const results = await Promise.allSettled([createCategory('Work'), createCategory('Work')]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: DUPLICATE_ERROR }]);
  });

  it('rejects a blank name', async () => {
    await expect(createCategory('  ')).rejects.toMatchObject({
      userMessage: 'A category needs a name.',
    });
  });

  it('limits the name to 40 code points', async () => {
    await expect(createCategory('🏔'.repeat(40))).resolves.toBeDefined();
    await expect(createCategory('a'.repeat(41))).rejects.toMatchObject({
      userMessage: 'A category name can have up to 40 characters.',
    });
  });

  it('notifies the screens', async () => {
    const listener = jest.fn();
    journal.changes.subscribe(listener);

    await createCategory('Work');

    expect(listener).toHaveBeenCalledWith('journal');
  });
});

describe('listCategories', () => {
  it('sorts alphabetically, ignoring case and accents', async () => {
    for (const name of ['Zoo', 'art', 'Été', 'Family']) await createCategory(name);

    expect(await listNames()).toEqual(['art', 'Été', 'Family', 'Zoo']);
  });
});

describe('updateCategory', () => {
  it('changes the case of a name, and the colour', async () => {
    const { id } = await createCategory('work');

    await journal.categories.updateCategory(id, { name: 'Work', color: '#A8574A' });

    expect(await journal.categories.listCategories()).toEqual([
      { id, name: 'Work', color: '#A8574A' },
    ]);
  });

  it('rejects the name of another category', async () => {
    await createCategory('Work');
    const { id } = await createCategory('Home');

    const update = journal.categories.updateCategory(id, { name: 'WORK', color: COLOR });

    await expect(update).rejects.toMatchObject(DUPLICATE_ERROR);
  });

  it('makes the old name available', async () => {
    const { id } = await createCategory('Work');
    await journal.categories.updateCategory(id, { name: 'Office', color: COLOR });

    await createCategory('Work');

    expect(await listNames()).toEqual(['Office', 'Work']);
  });
});

describe('countEntriesByCategory', () => {
  it('counts saved entries only', async () => {
    const { id: categoryId } = await createCategory('Work');
    await saveTestEntry(journal, { categoryId });
    await saveTestEntry(journal, { categoryId });
    await saveTestEntry(journal);
    await saveTestDraft(journal, { categoryId });

    expect(await journal.categories.countEntriesByCategory()).toEqual({
      entryCountById: { [categoryId]: 2 },
      uncategorizedCount: 1,
    });
  });
});

describe('deleteCategory', () => {
  it('makes its entries uncategorized and changes nothing else in them', async () => {
    const { id: categoryId } = await createCategory('Work');
    await saveTestEntry(journal, { categoryId });
    const [summary] = await journal.lists.listRecentEntries();

    await journal.categories.deleteCategory(categoryId);

    expect(await journal.lists.listRecentEntries()).toEqual([{ ...summary, category: null }]);
  });

  it('clears the default category', async () => {
    const { id: categoryId } = await createCategory('Work');
    await journal.settings.updateSettings({ defaultCategoryId: categoryId });

    await journal.categories.deleteCategory(categoryId);

    expect(await journal.settings.getSettings()).toMatchObject({ defaultCategoryId: null });
  });
});
