import { subDays } from 'date-fns/subDays';

import { formatLocalDate, parseLocalDate, type LocalDate } from '@/core/local-date';

import { getLocaleSettings } from './locale';

const DATE_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one, and lists format a date per row.
const formatters = new Map<DateStyle | 'time', Intl.DateTimeFormat>();

/**
 * A cached formatter keeps the time zone it was created in, which is wrong after travel.
 * So every formatter uses UTC, and callers pass the local wall-clock value as a UTC instant.
 */
function getFormatter(
  key: DateStyle | 'time',
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(getLocaleSettings().languageTag, {
      ...options,
      // The month grid is Gregorian, so its labels are too, whatever the locale's default.
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatters.set(key, formatter);
  return formatter;
}

export function formatDate(date: LocalDate, style: DateStyle): string {
  return getFormatter(style, DATE_STYLES[style]).format(new Date(`${date}T12:00:00Z`));
}

/** Includes the year only when it differs from the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? 'short' : 'shortWithYear');
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === formatLocalDate(subDays(parseLocalDate(today), 1))) return 'Yesterday';
  return formatShortDate(date, today);
}

export function formatTime(timestampMs: number): string {
  const { uses12HourClock } = getLocaleSettings();
  const hour = uses12HourClock === false ? '2-digit' : 'numeric';
  const formatter = getFormatter('time', { hour, minute: '2-digit', hour12: uses12HourClock });
  const localTime = new Date(timestampMs);
  return formatter.format(Date.UTC(2000, 0, 1, localTime.getHours(), localTime.getMinutes()));
}
