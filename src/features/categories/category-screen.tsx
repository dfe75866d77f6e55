import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/empty-state';
import { ErrorState } from '@/shared/components/error-state';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { goBack } from '@/shared/navigation';
import { useCategories } from '@/shared/queries/category-queries';

import { CategoryEntryList } from './category-entry-list';
import { CategoryListSkeleton } from './category-list-skeleton';
import { UNCATEGORIZED_ROUTE_ID } from './category-route';

function CategoryContent({ routeId }: { readonly routeId: string }): ReactElement {
  const { data: categories, error, refetch } = useCategories();

  if (routeId === UNCATEGORIZED_ROUTE_ID) return <CategoryEntryList category={null} />;
  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={refetch} />
      </ScreenScrollView>
    );
  }
  if (categories === undefined) {
    return (
      <ScreenScrollView>
        <CategoryListSkeleton />
      </ScreenScrollView>
    );
  }

  const category = categories.find(({ id }) => id === routeId);
  if (category === undefined) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="folder_off"
          title="Category not found"
          message="It may have been deleted. Its entries are still in your journal."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenScrollView>
    );
  }
  return <CategoryEntryList category={category} />;
}

export function CategoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Category" />
      <CategoryContent routeId={id} />
    </Screen>
  );
}
