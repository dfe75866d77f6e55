import { router, useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { BackupReminder } from '@/features/backup/backup-reminder';
import { DraftLink } from '@/features/drafts/draft-link';
import { useDraftCount } from '@/features/drafts/draft-queries';
import { EntryCard } from '@/features/entry-list/entry-card';
import { Button } from '@/shared/components/button';
import { ErrorState } from '@/shared/components/error-state';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { TabHeader } from '@/shared/components/tab-header';
import { formatNumber } from '@/shared/format/numbers';
import { useToday } from '@/shared/hooks/use-today';
import { SPACING } from '@/shared/theme/tokens';

import { EmptyJournalCard } from './empty-journal-card';
import { HomeSkeleton } from './home-skeleton';
import { OnThisDayCard } from './on-this-day-card';
import { TodayCard } from './today-card';
import { useHomeData } from './use-home-data';

export function HomeScreen(): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <ScreenScrollView ref={scrollViewRef} hasBottomInset={false}>
        <TabHeader overline="Inkfold" title="Journal" />
        <HomeContent />
      </ScreenScrollView>
    </Screen>
  );
}

function HomeContent(): ReactElement {
  const today = useToday();
  const homeQuery = useHomeData(today);
  const draftCountQuery = useDraftCount();

  function retryQueries(): void {
    void homeQuery.refetch();
    void draftCountQuery.refetch();
  }

  const error = homeQuery.error ?? draftCountQuery.error;
  if (error) {
    return <ErrorState title="Couldn’t load your journal" error={error} onRetry={retryQueries} />;
  }
  if (!homeQuery.isSuccess || !draftCountQuery.isSuccess) return <HomeSkeleton />;

  const { recentEntries, todayEntryCount, onThisDayEntry, onThisDayCount } = homeQuery.data;
  const draftCount = draftCountQuery.data;
  const draftsRow = draftCount > 0 && (
    <DraftLink label={`Drafts (${formatNumber(draftCount)})`} href="/drafts" />
  );

  if (recentEntries.length === 0) {
    return (
      <>
        {draftsRow}
        <EmptyJournalCard />
      </>
    );
  }

  return (
    <>
      <TodayCard today={today} entryCount={todayEntryCount} />
      {draftsRow}
      {onThisDayEntry && (
        <OnThisDayCard today={today} latestEntry={onThisDayEntry} entryCount={onThisDayCount} />
      )}
      <BackupReminder />
      <View>
        <SectionHeader
          title="Recent"
          trailing={
            <Button
              label="All entries"
              variant="text"
              onPress={() => router.navigate('/entries')}
            />
          }
        />
        <View style={styles.recentEntries}>
          {recentEntries.map((summary) => (
            <EntryCard key={summary.id} summary={summary} />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  recentEntries: { gap: SPACING.md },
});
