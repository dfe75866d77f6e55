import { useState, type ReactElement } from 'react';

import { CategoryPickerSheet } from '@/features/categories/category-picker-sheet';
import { UNCATEGORIZED_LABEL } from '@/shared/components/entry-labels';
import { ListRow } from '@/shared/components/list-row';
import { useCategories } from '@/shared/queries/category-queries';
import { useSettings } from '@/shared/queries/settings-queries';

import { useUpdateSettings } from './use-update-settings';

export function DefaultCategoryRow(): ReactElement {
  const defaultCategoryId = useSettings().data?.defaultCategoryId ?? null;
  const categories = useCategories().data;
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);

  const defaultCategory = categories?.find(({ id }) => id === defaultCategoryId);
  return (
    <>
      <ListRow
        icon="folder_open"
        title="Default category"
        subtitle={defaultCategoryId === null ? UNCATEGORIZED_LABEL : defaultCategory?.name}
        onPress={() => setIsOpen(true)}
      />
      <CategoryPickerSheet
        isOpen={isOpen}
        title="Default category"
        selectedCategoryId={defaultCategoryId}
        onSelect={(categoryId) => updateSettings({ defaultCategoryId: categoryId })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
