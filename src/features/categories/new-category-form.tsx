import type { ReactElement } from 'react';

import type { Category } from '@/core/categories/category-types';
import { useJournal } from '@/shared/contexts/journal-context';
import { useCategories } from '@/shared/queries/category-queries';
import { CATEGORY_COLORS } from '@/shared/theme/colors';

import { CategoryForm } from './category-form';

interface NewCategoryFormProps {
  readonly onCreated: (category: Category) => void;
  readonly onCancel: () => void;
}

/** Returns the first colour that no category has, so that new categories look distinct. */
function getSuggestedColor(categories: readonly Category[]): string {
  const usedColors = new Set(categories.map((category) => category.color));
  const unusedColor = CATEGORY_COLORS.find(({ value }) => !usedColors.has(value));
  return (unusedColor ?? CATEGORY_COLORS[0]).value;
}

export function NewCategoryForm({ onCreated, onCancel }: NewCategoryFormProps): ReactElement {
  const journal = useJournal();
  const categories = useCategories().data ?? [];
  return (
    <CategoryForm
      initialValues={{ name: '', color: getSuggestedColor(categories) }}
      submitLabel="Add"
      onSubmit={async (input) => onCreated(await journal.categories.createCategory(input))}
      onCancel={onCancel}
    />
  );
}
