import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/empty-state';
import { ErrorState } from '@/shared/components/error-state';
import { ListGroup } from '@/shared/components/list-group';
import { useCategories, useCategoryCounts } from '@/shared/queries/category-queries';

import { CategoryListSkeleton } from './category-list-skeleton';
import { CategoryRow } from './category-row';

interface CategoryListProps {
  readonly onAdd: () => void;
}

export function CategoryList({ onAdd }: CategoryListProps): ReactElement {
  const categories = useCategories();
  const counts = useCategoryCounts();

  const error = categories.error ?? counts.error;
  if (error) {
    const refetchAll = (): Promise<unknown> =>
      Promise.all([categories.refetch(), counts.refetch()]);
    return <ErrorState title="Couldn’t load your categories" error={error} onRetry={refetchAll} />;
  }
  if (categories.data === undefined || counts.data === undefined) return <CategoryListSkeleton />;

  const { entryCountById, uncategorizedCount } = counts.data;
  return (
    <>
      {categories.data.length === 0 ? (
        <EmptyState
          icon="folder_open"
          title="No categories yet"
          message="Group your entries in your own way, such as Travel, Family or Dreams."
          action={{ label: 'Add a category', icon: 'add', onPress: onAdd }}
        />
      ) : (
        <ListGroup>
          {categories.data.map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              entryCount={entryCountById[category.id] ?? 0}
            />
          ))}
        </ListGroup>
      )}
      {uncategorizedCount > 0 && (
        <ListGroup>
          <CategoryRow category={null} entryCount={uncategorizedCount} />
        </ListGroup>
      )}
    </>
  );
}
