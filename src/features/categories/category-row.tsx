import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Category } from '@/core/categories/category-types';
import { UNCATEGORIZED_LABEL } from '@/shared/components/entry-labels';
import { ListRow } from '@/shared/components/list-row';
import { formatCount, formatNumber } from '@/shared/format/numbers';

import { CategoryOptionsButton } from './category-options-button';
import { CategoryTile } from './category-tile';
import { UNCATEGORIZED_ROUTE_ID } from './category-route';

interface CategoryRowProps {
  /** Null for the row of uncategorized entries, which has no options. */
  readonly category: Category | null;
  readonly entryCount: number;
}

export function CategoryRow({ category, entryCount }: CategoryRowProps): ReactElement {
  const name = category?.name ?? UNCATEGORIZED_LABEL;
  const routeId = category?.id ?? UNCATEGORIZED_ROUTE_ID;
  return (
    <ListRow
      title={name}
      titleVariant="headerTitle"
      accessibleName={`${name}, ${formatCount(entryCount, 'entry', 'entries')}`}
      leading={<CategoryTile category={category} />}
      value={formatNumber(entryCount)}
      trailing={
        category ? <CategoryOptionsButton category={category} entryCount={entryCount} /> : undefined
      }
      onPress={() => router.navigate(`/category/${routeId}`)}
    />
  );
}
