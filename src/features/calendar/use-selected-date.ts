import { router, useLocalSearchParams } from 'expo-router';

import {
  getFirstDate,
  getYear,
  getYearMonth,
  isYearInRange,
  type YearMonth,
} from '@/core/calendar/year-month';
import { localDateSchema } from '@/core/entries/entry-schemas';
import type { LocalDate } from '@/core/local-date';

const dateParameterSchema = localDateSchema.refine((date) => isYearInRange(getYear(date)));

interface DateSelection {
  readonly selectedDate: LocalDate;
  readonly selectDate: (date: LocalDate) => void;
  readonly selectMonth: (month: YearMonth) => void;
}

/** The day on which a month opens: today in the current month, otherwise the first. */
function getInitialDate(month: YearMonth, today: LocalDate): LocalDate {
  return month === getYearMonth(today) ? today : getFirstDate(month);
}

/** The selection is the route's `date` parameter. Without a valid one, it follows `today`. */
export function useSelectedDate(today: LocalDate): DateSelection {
  const parameters = useLocalSearchParams();

  function selectDate(date: LocalDate): void {
    router.setParams({ date: date === today ? undefined : date });
  }

  return {
    selectedDate: dateParameterSchema.safeParse(parameters.date).data ?? today,
    selectDate,
    selectMonth: (month) => selectDate(getInitialDate(month, today)),
  };
}
