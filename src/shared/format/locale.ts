import { getCalendars, getLocales } from 'expo-localization';

import type { WeekdayIndex } from '@/core/calendar/month-layout';

const MONDAY_INDEX = 1;

interface LocaleSettings {
  readonly languageTag: string;
  readonly firstWeekday: WeekdayIndex;
  /** Undefined leaves the choice to the locale. */
  readonly uses12HourClock: boolean | undefined;
}

let cachedSettings: LocaleSettings | undefined;

/** The locale's usual first weekday, if the engine has that data; otherwise Monday. */
function getDefaultFirstWeekday(languageTag: string): WeekdayIndex {
  if (typeof Intl.Locale?.prototype.getWeekInfo !== 'function') return MONDAY_INDEX;
  // Intl numbers Sunday as 7.
  return new Intl.Locale(languageTag).getWeekInfo().firstDay % 7;
}

function readLocaleSettings(): LocaleSettings {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  const { languageTag } = getLocales()[0];
  return {
    languageTag,
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday ? firstWeekday - 1 : getDefaultFirstWeekday(languageTag),
    uses12HourClock: typeof uses24hourClock === 'boolean' ? !uses24hourClock : undefined,
  };
}

/** Read once per launch, because each read is a synchronous native call. */
export function getLocaleSettings(): LocaleSettings {
  cachedSettings ??= readLocaleSettings();
  return cachedSettings;
}
