import { format } from 'date-fns/format';

/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;

export function formatLocalDate(date: Date | number): LocalDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local noon, because a daylight saving change can remove midnight from a day. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new Date(`${localDate}T12:00:00`);
}
