import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/core/categories/category-types';
import { PagedEntryList } from '@/features/entry-list/paged-entry-list';
import { useFilteredEntries } from '@/features/entry-list/use-paged-summaries';
import { EmptyState } from '@/shared/components/empty-state';
import { UNCATEGORIZED_LABEL } from '@/shared/components/entry-labels';
import { Text } from '@/shared/components/text';
import { formatCount } from '@/shared/format/numbers';
import { useCategoryCounts } from '@/shared/queries/category-queries';
import { SPACING } from '@/shared/theme/tokens';

import { CategoryTile } from './category-tile';

interface CategoryEntryListProps {
  /** Null lists the uncategorized entries. */
  readonly category: Category | null;
}

function CategoryHeading({ category }: CategoryEntryListProps): ReactElement {
  const counts = useCategoryCounts().data;
  const entryCount = category ? counts?.entryCountById[category.id] : counts?.uncategorizedCount;
  return (
    <View style={styles.heading}>
      <CategoryTile category={category} />
      <View style={styles.titles}>
        <Text role="heading" variant="sectionTitle">
          {category?.name ?? UNCATEGORIZED_LABEL}
        </Text>
        <Text variant="meta" color="textTertiary">
          {counts ? formatCount(entryCount ?? 0, 'entry', 'entries') : ' '}
        </Text>
      </View>
    </View>
  );
}

export function CategoryEntryList({ category }: CategoryEntryListProps): ReactElement {
  const list = useFilteredEntries({ type: 'category', categoryId: category?.id ?? null });
  const emptyMessage = category
    ? 'Choose this category while you write or edit an entry, and it will appear here.'
    : 'Entries without a category appear here.';
  return (
    <PagedEntryList
      list={list}
      header={<CategoryHeading category={category} />}
      emptyState={<EmptyState icon="folder_open" title="No entries here" message={emptyMessage} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  titles: { flex: 1 },
});
