import { useState, type ReactElement } from 'react';

import { Button } from '@/shared/components/button';
import { UNCATEGORIZED_LABEL } from '@/shared/components/entry-labels';
import { ErrorState } from '@/shared/components/error-state';
import { ListGroup } from '@/shared/components/list-group';
import { ListRow } from '@/shared/components/list-row';
import { Sheet } from '@/shared/overlay/sheet';
import { useCategories } from '@/shared/queries/category-queries';

import { CategoryListSkeleton } from './category-list-skeleton';
import { CategoryTile } from './category-tile';
import { NewCategoryForm } from './new-category-form';

interface CategoryPickerProps {
  /** Null stands for Uncategorized, here and in `onSelect`. */
  readonly selectedCategoryId: string | null;
  readonly onSelect: (categoryId: string | null) => void;
}

interface CategoryPickerSheetProps extends CategoryPickerProps {
  readonly isOpen: boolean;
  readonly title?: string;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
}

function CategoryPicker({ selectedCategoryId, onSelect }: CategoryPickerProps): ReactElement {
  const { data: categories, error, refetch } = useCategories();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return (
      <NewCategoryForm
        onCreated={(category) => onSelect(category.id)}
        onCancel={() => setIsCreating(false)}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (categories === undefined) return <CategoryListSkeleton />;

  return (
    <>
      <ListGroup>
        {[null, ...categories].map((category) => (
          <ListRow
            key={category?.id ?? UNCATEGORIZED_LABEL}
            title={category?.name ?? UNCATEGORIZED_LABEL}
            leading={<CategoryTile category={category} />}
            isSelected={(category?.id ?? null) === selectedCategoryId}
            onPress={() => onSelect(category?.id ?? null)}
          />
        ))}
      </ListGroup>
      <Button label="New category" icon="add" variant="tonal" onPress={() => setIsCreating(true)} />
    </>
  );
}

export function CategoryPickerSheet({
  isOpen,
  title = 'Category',
  selectedCategoryId,
  onSelect,
  onClose,
}: CategoryPickerSheetProps): ReactElement {
  function selectCategory(categoryId: string | null): void {
    onSelect(categoryId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <CategoryPicker selectedCategoryId={selectedCategoryId} onSelect={selectCategory} />
    </Sheet>
  );
}
