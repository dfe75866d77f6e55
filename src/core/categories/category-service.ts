import type { ChangeNotifier } from '../change-notifier';
import { InvalidInputError } from '../errors';
import type { Clock } from '../platform/system';
import type { TaskQueue } from '../task-queue';
import { parseInput } from '../validation';
import type { CategoryRepository } from './category-repository';
import { categoryInputSchema, getCategoryNameKey } from './category-schemas';
import type { Category, CategoryInput, CategoryService } from './category-types';

interface CategoryServiceDependencies {
  readonly categoryRepository: CategoryRepository;
  readonly writeQueue: TaskQueue;
  readonly changes: ChangeNotifier;
  readonly clock: Clock;
  readonly createId: () => string;
}

export function createCategoryService({
  categoryRepository,
  writeQueue,
  changes,
  clock,
  createId,
}: CategoryServiceDependencies): CategoryService {
  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    const result = await writeQueue.enqueue(write);
    changes.notifyChange('journal');
    return result;
  }

  /** Call inside `runWrite`, so that no other write can take the name after the check. */
  async function validateCategory(categoryId: string, input: CategoryInput): Promise<Category> {
    const { name, color } = parseInput(categoryInputSchema, input);
    const nameKey = getCategoryNameKey(name);
    const categories = await categoryRepository.listCategories();
    const isDuplicate = categories.some(
      (category) => category.id !== categoryId && getCategoryNameKey(category.name) === nameKey,
    );
    if (isDuplicate) throw new InvalidInputError('Category already exists');
    return { id: categoryId, name, color };
  }

  return {
    async listCategories() {
      const categories = await categoryRepository.listCategories();
      return categories.sort((first, second) => first.name.localeCompare(second.name));
    },

    countEntriesByCategory: () => categoryRepository.countEntriesByCategory(),

    createCategory: (input) =>
      runWrite(async () => {
        const category = await validateCategory(createId(), input);
        await categoryRepository.insertCategory(category, clock.getTime());
        return category;
      }),

    updateCategory: (categoryId, input) =>
      runWrite(async () => {
        await categoryRepository.updateCategory(await validateCategory(categoryId, input));
      }),

    deleteCategory: (categoryId) => runWrite(() => categoryRepository.deleteCategory(categoryId)),
  };
}
