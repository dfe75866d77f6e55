import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/empty-state';
import { Screen } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { TabHeader } from '@/shared/components/tab-header';
import { formatDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { SPACING } from '@/shared/theme/tokens';

import { PagedEntryList } from './paged-entry-list';
import { useFilteredEntries } from './use-paged-summaries';

export function OnThisDayScreen(): ReactElement {
  const today = useToday();
  const list = useFilteredEntries({ type: 'onThisDay', today });
  return (
    <Screen>
      <StackHeader title="On this day" />
      <PagedEntryList
        list={list}
        header={
          <View style={styles.header}>
            <TabHeader overline="In earlier years" title={formatDate(today, 'dayMonth')} />
          </View>
        }
        emptyState={
          <EmptyState
            icon="history"
            title="Nothing from earlier years"
            message="What you write today will be waiting here a year from now."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
