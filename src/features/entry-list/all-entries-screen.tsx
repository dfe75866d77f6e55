import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { SPACING } from '@/shared/theme/tokens';

import { PagedEntryList } from './paged-entry-list';
import { useFilteredEntries } from './use-paged-summaries';

export function AllEntriesScreen(): ReactElement {
  const list = useFilteredEntries({ type: 'all' });
  return (
    <Screen>
      <StackHeader title="All entries" />
      <PagedEntryList
        list={list}
        hasMonthHeaders
        header={<View style={styles.topSpacer} />}
        emptyState={
          <EmptyState
            icon="auto_stories"
            title="No entries yet"
            message="Every entry you save is kept here, month by month."
            action={{
              label: 'New entry',
              icon: 'edit',
              onPress: () => router.navigate('/editor/new'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: SPACING.md },
});
