import type { CategoryRepository } from '../../categories/category-repository';
import { getCategoryNameKey } from '../../categories/category-schemas';
import type { Category } from '../../categories/category-types';
import type { SettingsRepository } from '../../settings/settings-types';
import type { JournalData } from '../archive/manifest';

/** From the id of a category in the archive to its id on the phone. */
export type CategoryIdMap = ReadonlyMap<string | null, string>;

/** Matches by name, then by id for a renamed category, and adds the rest. */
export async function mergeCategories(
  categoryRepository: CategoryRepository,
  archivedCategories: readonly Category[],
  createdAt: number,
): Promise<CategoryIdMap> {
  const localCategories = await categoryRepository.listCategories();
  const localIds = new Set(localCategories.map(({ id }) => id));
  const localIdByName = new Map(
    localCategories.map(({ id, name }) => [getCategoryNameKey(name), id]),
  );
  const categoryIdMap = new Map<string | null, string>();
  for (const category of archivedCategories) {
    const localId = localIdByName.get(getCategoryNameKey(category.name)) ?? category.id;
    if (!localIds.has(localId)) await categoryRepository.insertCategory(category, createdAt);
    categoryIdMap.set(category.id, localId);
  }
  return categoryIdMap;
}

/** A setting of the archive applies only where the phone still has the default. */
export async function mergeSettings(
  settingsRepository: SettingsRepository,
  archivedSettings: JournalData['settings'],
  categoryIdMap: CategoryIdMap,
): Promise<void> {
  const { appearance, defaultCategoryId } = await settingsRepository.getSettings();
  await settingsRepository.updateSettings({
    appearance: appearance === 'system' ? archivedSettings.appearance : appearance,
    defaultCategoryId: defaultCategoryId ?? categoryIdMap.get(archivedSettings.defaultCategoryId),
  });
}
