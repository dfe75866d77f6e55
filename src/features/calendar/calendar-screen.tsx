import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupMoodsByDate } from '@/core/calendar/mood-statistics';
import {
  getDayOfMonth,
  getFirstDate,
  getLastDate,
  getYear,
  getYearMonth,
  shiftMonth,
} from '@/core/calendar/year-month';
import { PagedEntryList } from '@/features/entry-list/paged-entry-list';
import { useFilteredEntries } from '@/features/entry-list/use-paged-summaries';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { MonthGrid } from '@/shared/components/month-grid';
import { Screen } from '@/shared/components/screen';
import { SectionHeader } from '@/shared/components/section-header';
import { formatDate } from '@/shared/format/dates';
import { useToday } from '@/shared/hooks/use-today';
import { useDatedMoods } from '@/shared/queries/mood-queries';
import { SPACING } from '@/shared/theme/tokens';

import { CalendarHeader } from './calendar-header';
import { EmptyDayCard } from './empty-day-card';
import { MonthSummaryRow } from './month-summary-row';
import { MonthSwipeArea } from './month-swipe-area';
import { useSelectedDate } from './use-selected-date';

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const { selectedDate, selectDate, selectMonth } = useSelectedDate(today);
  const month = getYearMonth(selectedDate);
  const moodsQuery = useDatedMoods(getFirstDate(month), getLastDate(month));
  const dayList = useFilteredEntries(
    { type: 'date', entryDate: selectedDate },
    { keepsPreviousResults: true },
  );

  function openEditor(): void {
    router.navigate(`/editor/new?date=${selectedDate}`);
  }

  const header = (
    <View style={styles.header}>
      <CalendarHeader month={month} onSelectMonth={selectMonth} />
      <MonthSwipeArea onStep={(stepCount) => selectMonth(shiftMonth(month, stepCount))}>
        <MonthGrid
          month={month}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          moodsByDate={groupMoodsByDate(moodsQuery.data ?? [])}
        />
      </MonthSwipeArea>
      <MonthSummaryRow year={getYear(month)} moodsQuery={moodsQuery} />
      <SectionHeader
        title={`${formatDate(selectedDate, 'weekday')} ${getDayOfMonth(selectedDate)}`}
        trailing={
          <>
            {selectedDate !== today && (
              <Button label="Today" variant="text" onPress={() => selectDate(today)} />
            )}
            <IconButton icon="add" label="Add an entry" variant="tonal" onPress={openEditor} />
          </>
        }
      />
    </View>
  );

  return (
    <Screen>
      <PagedEntryList
        list={dayList}
        header={header}
        emptyState={<EmptyDayCard onWrite={openEditor} />}
        hasBottomInset={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
