import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getYearMonth } from '@/core/calendar/year-month';
import type { EntrySummary } from '@/core/lists/entry-list-repository';
import { ErrorState } from '@/shared/components/error-state';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/format/dates';
import { SCREEN_PADDING, SPACING } from '@/shared/theme/tokens';

import { EntryCard } from './entry-card';
import { EntryCardSkeleton, EntryListSkeleton } from './entry-list-skeleton';
import type { ListRow } from './list-pages';
import type { PagedSummaries } from './use-paged-summaries';

interface PagedEntryListProps<Summary extends EntrySummary> {
  readonly list: PagedSummaries<Summary>;
  /** Scrolls with the list, and stays mounted in the loading, empty and error states. */
  readonly header?: ReactNode;
  readonly emptyState: ReactNode;
  readonly renderCard?: (summary: Summary) => ReactElement;
  readonly hasMonthHeaders?: boolean;
  /** Pass false inside a tab, where the tab bar covers the inset. */
  readonly hasBottomInset?: boolean;
  /** The list scrolls to its top whenever this value changes. */
  readonly scrollResetKey?: string;
}

function renderEntryCard(summary: EntrySummary): ReactElement {
  return <EntryCard summary={summary} />;
}

function isFirstOfMonth(rows: readonly ListRow<EntrySummary>[], index: number): boolean {
  const summary = rows[index]?.summary;
  const previousSummary = rows[index - 1]?.summary;
  if (!summary || !previousSummary) return index === 0;
  return getYearMonth(summary.entryDate) !== getYearMonth(previousSummary.entryDate);
}

export function PagedEntryList<Summary extends EntrySummary>({
  list,
  header,
  emptyState,
  renderCard = renderEntryCard,
  hasMonthHeaders = false,
  hasBottomInset = true,
  scrollResetKey,
}: PagedEntryListProps<Summary>): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListRow<Summary>>>(null);
  const [isFirstRowVisible, setIsFirstRowVisible] = useState(true);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // After a failed refresh the old rows are hidden: one of them may have been protected since.
  const hasRefreshError = list.error !== null && !list.isNextPageError;
  const rows = hasRefreshError ? [] : (list.rows ?? []);
  const paddingBottom = SPACING.sm + (hasBottomInset ? insets.bottom : 0);

  function renderRow({ item, index }: ListRenderItemInfo<ListRow<Summary>>): ReactElement {
    const { summary } = item;
    return (
      <View style={styles.row}>
        {summary && hasMonthHeaders && isFirstOfMonth(rows, index) && (
          <SectionHeader title={formatDate(summary.entryDate, 'monthYear')} />
        )}
        {summary ? renderCard(summary) : <EntryCardSkeleton />}
      </View>
    );
  }

  function renderStatus(): ReactNode {
    if (list.error) {
      return <ErrorState title="Couldn’t load entries" error={list.error} onRetry={list.retry} />;
    }
    if (!list.rows) return <EntryListSkeleton />;
    if (list.hasNextPage) return <EntryListSkeleton cardCount={1} />;
    return rows.length === 0 && emptyState;
  }

  return (
    <FlashList
      ref={listRef}
      testID="entry-list"
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View style={styles.status}>{renderStatus()}</View>}
      ListFooterComponentStyle={styles.status}
      onEndReached={list.requestNextPage}
      onEndReachedThreshold={2}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (!firstItem) return;
        list.setVisiblePageIndex(firstItem.item.pageIndex);
        setIsFirstRowVisible(firstItem.index === 0);
      }}
      // Anchoring keeps the position when rows above change height, but would hide a new first row.
      maintainVisibleContentPosition={{ disabled: isFirstRowVisible }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  row: { gap: SPACING.xs, paddingBottom: SPACING.md },
  status: { flexGrow: 1 },
});
