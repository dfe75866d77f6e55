import { useState, type ReactElement } from 'react';

import { IconButton } from '@/shared/components/icon-button';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { TabHeader } from '@/shared/components/tab-header';
import { formatCount } from '@/shared/format/numbers';
import { Sheet } from '@/shared/overlay/sheet';
import { useCategories } from '@/shared/queries/category-queries';

import { CategoryList } from './category-list';
import { NewCategoryForm } from './new-category-form';

export function CategoriesScreen(): ReactElement {
  const categoryCount = useCategories().data?.length ?? 0;
  const [isCreating, setIsCreating] = useState(false);
  const openForm = (): void => setIsCreating(true);
  const closeForm = (): void => setIsCreating(false);

  return (
    <Screen>
      <ScreenScrollView hasBottomInset={false}>
        <TabHeader
          overline={
            categoryCount > 0
              ? formatCount(categoryCount, 'category', 'categories')
              : 'Your entries'
          }
          title="Categories"
          trailing={
            <IconButton icon="add" label="New category" variant="primary" onPress={openForm} />
          }
        />
        <CategoryList onAdd={openForm} />
      </ScreenScrollView>
      <Sheet isOpen={isCreating} title="New category" onClose={closeForm}>
        <NewCategoryForm onCreated={closeForm} onCancel={closeForm} />
      </Sheet>
    </Screen>
  );
}
