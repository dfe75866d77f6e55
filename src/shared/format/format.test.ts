import { formatDate, formatRelativeDate, formatShortDate, formatTime } from './dates';
import { getLocaleSettings } from './locale';
import { formatByteCount, formatCount } from './numbers';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ firstWeekday: 7, uses24hourClock: true }],
}));

describe('getLocaleSettings', () => {
  it('converts the first weekday of the phone to an index from Sunday', () => {
    expect(getLocaleSettings().firstWeekday).toBe(6);
  });
});

describe('dates', () => {
  it('formats a date in the locale of the phone', () => {
    expect(formatDate('2027-01-10', 'full')).toBe('Sonntag, 10. Januar 2027');
  });

  it('omits the current year from a short date', () => {
    expect(formatShortDate('2027-01-03', '2027-01-10')).not.toContain('2027');
  });

  it('includes any other year in a short date', () => {
    expect(formatShortDate('2026-12-31', '2027-01-10')).toContain('2026');
  });

  it('names yesterday across the start of a year', () => {
    expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
  });

  it('formats the local time on the clock that the phone uses', () => {
    expect(formatTime(new Date(2027, 0, 10, 21, 5).getTime())).toBe('21:05');
  });
});

describe('numbers', () => {
  it.each([
    [0, '0 entries'],
    [1, '1 entry'],
    [5000, '5.000 entries'],
  ])('formats the count %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'entry', 'entries')).toBe(expectedText);
  });

  it.each([
    [0, '0 KB'],
    [86_016, '86 KB'],
    [999_900, '1 MB'],
    [412_300_000, '412 MB'],
    [2_140_000_000, '2,1 GB'],
  ])('formats %i bytes as "%s"', (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
  });
});
