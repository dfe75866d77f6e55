import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isWeekend, listWeeksOfMonth } from '@/core/calendar/month-layout';
import type { MoodsByDate } from '@/core/calendar/mood-statistics';
import { getYearMonth, type YearMonth } from '@/core/calendar/year-month';
import type { LocalDate } from '@/core/local-date';

import { formatDate } from '../format/dates';
import { getLocaleSettings } from '../format/locale';
import { useToday } from '../hooks/use-today';
import { createThemedStyles } from '../theme/themed-styles';
import { SPACING } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Card } from './card';
import { DayCell } from './day-cell';
import { Text } from './text';

interface MonthGridProps {
  readonly month: YearMonth;
  readonly selectedDate: LocalDate | null;
  /** Also called for the days of the adjacent months that fill the first and last week. */
  readonly onSelectDate: (date: LocalDate) => void;
  /** When given, each day has room for a dot per entry. */
  readonly moodsByDate?: MoodsByDate;
}

export function MonthGrid({
  month,
  selectedDate,
  onSelectDate,
  moodsByDate,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const weeks = listWeeksOfMonth(month, getLocaleSettings().firstWeekday);

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="axisLabel"
            color={isWeekend(date) ? 'onSecondaryContainer' : 'textTertiary'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      <Card style={styles.card}>
        {weeks.map((week, weekIndex) => (
          <View key={week[0]} style={[styles.week, weekIndex > 0 && styles.rowDivider]}>
            {week.map((date, columnIndex) => (
              <View key={date} style={[styles.column, columnIndex > 0 && styles.columnDivider]}>
                <DayCell
                  date={date}
                  moods={moodsByDate && (moodsByDate.get(date) ?? [])}
                  isInMonth={getYearMonth(date) === month}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onSelect={onSelectDate}
                />
              </View>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.sm },
  card: { padding: 0, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  rowDivider: { borderTopWidth: 1, borderTopColor: colors.border },
  columnDivider: { borderStartWidth: 1, borderStartColor: colors.border },
}));
