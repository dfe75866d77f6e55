import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countMoods, groupMoodsByDate } from '@/core/calendar/mood-statistics';
import { getFirstDate, getYear, isYearInRange, type YearMonth } from '@/core/calendar/year-month';
import type { DatedMood } from '@/core/lists/entry-list-repository';
import { ErrorState } from '@/shared/components/error-state';
import { Screen, ScreenScrollView } from '@/shared/components/screen';
import { StackHeader } from '@/shared/components/stack-header';
import { StepButtons } from '@/shared/components/step-buttons';
import { TabHeader } from '@/shared/components/tab-header';
import { Text } from '@/shared/components/text';
import { formatCount } from '@/shared/format/numbers';
import { useToday } from '@/shared/hooks/use-today';
import { useDatedMoods } from '@/shared/queries/mood-queries';
import { SPACING } from '@/shared/theme/tokens';

import { MoodCountsCard } from './mood-counts-card';
import { MoodsSkeleton } from './moods-skeleton';
import { YearGrid } from './year-grid';

function openCalendar(month: YearMonth): void {
  router.dismissTo(`/calendar?date=${getFirstDate(month)}`);
}

function selectYear(year: number): void {
  if (isYearInRange(year)) router.setParams({ year });
}

function formatDaysWritten(datedMoods: readonly DatedMood[]): string {
  return `${formatCount(groupMoodsByDate(datedMoods).size, 'day', 'days')} written`;
}

export function MoodsScreen(): ReactElement {
  const today = useToday();
  const requestedYear = Number(useLocalSearchParams().year);
  const year = isYearInRange(requestedYear) ? requestedYear : getYear(today);
  const { data: datedMoods, error, refetch } = useDatedMoods(`${year}-01-01`, `${year}-12-31`);

  function renderContent(): ReactElement {
    if (error) {
      return (
        <ErrorState title="Couldn’t load this year" error={error} onRetry={() => void refetch()} />
      );
    }
    return datedMoods ? <YearMoods year={year} datedMoods={datedMoods} /> : <MoodsSkeleton />;
  }

  return (
    <Screen>
      <StackHeader title="Moods" />
      <ScreenScrollView>
        <TabHeader
          overline={datedMoods ? formatDaysWritten(datedMoods) : 'Your year'}
          title={String(year)}
          trailing={
            <StepButtons unit="year" onStep={(stepCount) => selectYear(year + stepCount)} />
          }
        />
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}

interface YearMoodsProps {
  readonly year: number;
  readonly datedMoods: readonly DatedMood[];
}

function YearMoods({ year, datedMoods }: YearMoodsProps): ReactElement {
  const moods = datedMoods.map((datedMood) => datedMood.mood);
  return (
    <>
      <YearGrid
        year={year}
        moodsByDate={groupMoodsByDate(datedMoods)}
        onSelectMonth={openCalendar}
      />
      {moods.some((mood) => mood !== null) ? (
        <MoodCountsCard countByMood={countMoods(moods)} />
      ) : (
        <Text variant="body" color="textSecondary" align="center" style={styles.emptyMessage}>
          No moods in {year}. Pick one as you write, and its colour fills that day.
        </Text>
      )}
      {moods.includes(null) && (
        <Text variant="hint" color="textTertiary">
          Outlined days have no mood. Protected entries keep their mood private.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: SPACING.lg },
});
