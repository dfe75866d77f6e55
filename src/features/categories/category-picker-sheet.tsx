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

interface CategoryChoicesProps {
  /** Null stands for Uncategorized, here and in `onSelect`. */
  readonly selectedCategoryId: string | null;
  readonly onSelect: (categoryId: string | null) => void;
}

interface CategoryPickerSheetProps extends CategoryChoicesProps {
  readonly isOpen: boolean;
  readonly title?: string;
  /** Also called after `onSelect`. */
  readonly onClose: () => void;
}

function CategoryChoices({ selectedCategoryId, onSelect }: CategoryChoicesProps): ReactElement {
  const { data: categories, error, refetch } = useCategories();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (categories === undefined) return <CategoryListSkeleton />;

  return (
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
  );
}

/** "New category" replaces the choices with the form, and selects the category that it adds. */
export function CategoryPickerSheet({
  isOpen,
  title = 'Category',
  selectedCategoryId,
  onSelect,
  onClose,
}: CategoryPickerSheetProps): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  const closeForm = (): void => setIsCreating(false);

  function selectCategory(categoryId: string | null): void {
    onSelect(categoryId);
    onClose();
    closeForm();
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isCreating} title={title} onClose={onClose}>
        <CategoryChoices selectedCategoryId={selectedCategoryId} onSelect={selectCategory} />
        <Button
          label="New category"
          icon="add"
          variant="tonal"
          onPress={() => setIsCreating(true)}
        />
      </Sheet>
      <Sheet isOpen={isOpen && isCreating} title="New category" onClose={closeForm}>
        <NewCategoryForm
          onCreated={(category) => selectCategory(category.id)}
          onCancel={closeForm}
        />
      </Sheet>
    </>
  );
}
