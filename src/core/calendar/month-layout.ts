import type { LocalDate } from '../local-date';
import { getFirstDate, listDatesOfMonth, type YearMonth } from './year-month';

/** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
export type WeekdayIndex = number;

const DAYS_PER_WEEK = 7;
const MS_PER_DAY = 86_400_000;

// The layout counts days in UTC, where every day exists and lasts 24 hours.
function parseUtcDate(date: LocalDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(parseUtcDate(date).getTime() + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isWeekend(date: LocalDate): boolean {
  const weekday = parseUtcDate(date).getUTCDay();
  return weekday === 0 || weekday === 6;
}

/** The 4 to 6 whole weeks that cover `month`, including days of the adjacent months. */
export function listWeeksOfMonth(month: YearMonth, firstWeekday: WeekdayIndex): LocalDate[][] {
  const firstDate = getFirstDate(month);
  const leadingDayCount =
    (parseUtcDate(firstDate).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + listDatesOfMonth(month).length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, columnIndex) =>
      shiftDate(firstDate, weekIndex * DAYS_PER_WEEK + columnIndex - leadingDayCount),
    ),
  );
}
