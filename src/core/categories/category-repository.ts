import type { Category, CategoryCounts } from './category-types';

export interface CategoryRepository {
  /** In no particular order. */
  listCategories(): Promise<Category[]>;
  countEntriesByCategory(): Promise<CategoryCounts>;
  insertCategory(category: Category, createdAt: number): Promise<void>;
  updateCategory(category: Category): Promise<void>;
  /** Also clears the category from its entries, its drafts and the default category setting. */
  deleteCategory(categoryId: string): Promise<void>;
}
