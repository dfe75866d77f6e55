export interface Category {
  readonly id: string;
  readonly name: string;
  /** `#RRGGBB`. */
  readonly color: string;
}

export type CategoryInput = Omit<Category, 'id'>;

export interface CategoryCounts {
  /** Saved entries by category id; a category with none may be absent. */
  readonly entryCountById: Readonly<Record<string, number>>;
  readonly uncategorizedCount: number;
}

export interface CategoryService {
  /** Sorted by name. */
  listCategories(): Promise<Category[]>;
  countEntriesByCategory(): Promise<CategoryCounts>;
  /** Throws InvalidInputError for an invalid or duplicate name, as does `updateCategory`. */
  createCategory(input: CategoryInput): Promise<Category>;
  updateCategory(categoryId: string, input: CategoryInput): Promise<void>;
  deleteCategory(categoryId: string): Promise<void>;
}
