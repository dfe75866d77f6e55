import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { findMostFrequentMood, type MoodsByDate } from '@/core/calendar/mood-statistics';
import {
  getFirstDate,
  listDatesOfMonth,
  listMonthsOfYear,
  type YearMonth,
} from '@/core/calendar/year-month';
import type { LocalDate } from '@/core/local-date';
import { Card } from '@/shared/components/card';
import { MOOD_LABELS } from '@/shared/components/entry-labels';
import { Pressable } from '@/shared/components/pressable';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/numbers';
import { useTheme } from '@/shared/theme/theme-provider';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { SPACING } from '@/shared/theme/tokens';

const MAX_DAYS_PER_MONTH = 31;
// Below 44 pt so that a year fits on one screen. Calendar's month picker reaches the same months.
const ROW_HEIGHT = 24;

interface YearGridProps {
  readonly year: number;
  readonly moodsByDate: MoodsByDate;
  readonly onSelectMonth: (month: YearMonth) => void;
}

function describeMonth(month: YearMonth, moodsByDate: MoodsByDate): string {
  const moods = listDatesOfMonth(month).flatMap((date) => moodsByDate.get(date) ?? []);
  const mood = findMostFrequentMood(moods);
  const monthName = formatDate(getFirstDate(month), 'month');
  const description = `${monthName}, ${formatCount(moods.length, 'entry', 'entries')}`;
  return mood ? `${description}, mostly ${MOOD_LABELS[mood].toLowerCase()}` : description;
}

export function YearGrid({ year, moodsByDate, onSelectMonth }: YearGridProps): ReactElement {
  const styles = useStyles();
  const { moodColors } = useTheme();

  function getDayStyle(date: LocalDate): ViewStyle {
    const moods = moodsByDate.get(date);
    if (!moods) return styles.emptyDay;
    const mood = findMostFrequentMood(moods);
    return mood ? { backgroundColor: moodColors[mood] } : styles.dayWithoutMood;
  }

  return (
    <Card style={styles.card}>
      {listMonthsOfYear(year).map((month) => (
        <Pressable
          key={month}
          aria-label={describeMonth(month, moodsByDate)}
          accessibilityHint="Opens this month in Calendar"
          onPress={() => onSelectMonth(month)}
          style={styles.row}
        >
          <Text
            variant="axisLabel"
            color="textTertiary"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.monthName}
          >
            {formatDate(getFirstDate(month), 'shortMonth')}
          </Text>
          <View style={styles.days}>
            {listDatesOfMonth(month).map((date) => (
              <View key={date} style={styles.column}>
                <View style={[styles.day, getDayStyle(date)]} />
              </View>
            ))}
          </View>
        </Pressable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.md },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  monthName: { width: 36 },
  days: { flex: 1, flexDirection: 'row' },
  column: { width: `${100 / MAX_DAYS_PER_MONTH}%`, paddingHorizontal: 1 },
  day: { height: ROW_HEIGHT - SPACING.xs, borderRadius: 2.5 },
  emptyDay: { backgroundColor: colors.surfaceMuted },
  dayWithoutMood: { borderWidth: 1, borderColor: colors.controlOutline },
}));
