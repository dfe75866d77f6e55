import type { CategoryRepository } from '@/core/categories/category-repository';
import { getCategoryNameKey } from '@/core/categories/category-schemas';
import type { Category } from '@/core/categories/category-types';

import type { Database } from './database';

interface CountRow {
  categoryId: string | null;
  entryCount: number;
}

export function createCategoryRepository(database: Database): CategoryRepository {
  return {
    listCategories: () =>
      database.runTask((connection) =>
        connection.selectRows<Category>('SELECT id, name, color FROM Category'),
      ),

    async countEntriesByCategory() {
      const rows = await database.runTask((connection) =>
        connection.selectRows<CountRow>(
          `SELECT categoryId, count(*) AS entryCount FROM Entry INDEXED BY EntryByCategory
           WHERE status = 'saved' GROUP BY categoryId`,
        ),
      );
      const entryCountById: Record<string, number> = {};
      let uncategorizedCount = 0;
      for (const { categoryId, entryCount } of rows) {
        if (categoryId === null) uncategorizedCount = entryCount;
        else entryCountById[categoryId] = entryCount;
      }
      return { entryCountById, uncategorizedCount };
    },

    insertCategory: ({ id, name, color }, createdAt) =>
      database.runTask((connection) =>
        connection.runStatement(
          'INSERT INTO Category (id, name, nameKey, color, createdAt) VALUES (?, ?, ?, ?, ?)',
          [id, name, getCategoryNameKey(name), color, createdAt],
        ),
      ),

    updateCategory: ({ id, name, color }) =>
      database.runTask((connection) =>
        connection.runStatement(
          'UPDATE Category SET name = ?, nameKey = ?, color = ? WHERE id = ?',
          [name, getCategoryNameKey(name), color, id],
        ),
      ),

    // Foreign keys set Entry.categoryId and Settings.defaultCategoryId to null.
    deleteCategory: (categoryId) =>
      database.runTask((connection) =>
        connection.runStatement('DELETE FROM Category WHERE id = ?', [categoryId]),
      ),
  };
}
