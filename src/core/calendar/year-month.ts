import type { LocalDate } from '../local-date';

/** A calendar month as `YYYY-MM`. Values sort chronologically as strings. */
export type YearMonth = string;

/** The range that the calendar and the date picker can reach. */
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;

const MONTHS_PER_YEAR = 12;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** `monthIndex` counts from 0 and may overflow into other years. */
function createYearMonth(year: number, monthIndex: number): YearMonth {
  const monthCount = year * MONTHS_PER_YEAR + monthIndex;
  const normalizedYear = Math.floor(monthCount / MONTHS_PER_YEAR);
  return `${padNumber(normalizedYear, 4)}-${padNumber((monthCount % MONTHS_PER_YEAR) + 1, 2)}`;
}

function getMonthIndex(month: YearMonth): number {
  return Number(month.slice(5, 7)) - 1;
}

export function getYear(dateOrMonth: LocalDate | YearMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getYearMonth(date: LocalDate): YearMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

export function getFirstDate(month: YearMonth): LocalDate {
  return `${month}-01`;
}

export function getLastDate(month: YearMonth): LocalDate {
  // Day 0 of the next month is the last day of this one. UTC has no daylight saving changes.
  return `${month}-${new Date(Date.UTC(getYear(month), getMonthIndex(month) + 1, 0)).getUTCDate()}`;
}

export function isYearInRange(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns `month` unchanged if the result would be outside MIN_YEAR to MAX_YEAR. */
export function shiftMonth(month: YearMonth, monthCount: number): YearMonth {
  const shiftedMonth = createYearMonth(getYear(month), getMonthIndex(month) + monthCount);
  return isYearInRange(getYear(shiftedMonth)) ? shiftedMonth : month;
}

export function listMonthsOfYear(year: number): YearMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => createYearMonth(year, index));
}

export function listDatesOfMonth(month: YearMonth): LocalDate[] {
  const dayCount = getDayOfMonth(getLastDate(month));
  return Array.from({ length: dayCount }, (_, index) => `${month}-${padNumber(index + 1, 2)}`);
}
