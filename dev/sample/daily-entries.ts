import type { Weather } from '@/core/entries/entry-types';

import { CLOSING_LINES, DAILY_NOTES } from './daily-notes';
import type { SampleEntry } from './sample-entry';

/** The most recent days belong to the featured entries. */
const FIRST_AGE_DAYS = 10;
const DAYS_PER_YEAR = 365;
const LIKELY_WEATHERS = ['sunny', 'sunny', 'cloudy', 'cloudy', 'rainy', 'windy', null] as const;

/** A Lehmer generator of fractions from 0 to 1. Its fixed seed keeps screenshots comparable. */
function createRandomGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 20_260_417;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function chooseItem<Item>(items: readonly Item[], fraction: number): Item | undefined {
  return items[Math.floor(fraction * items.length)];
}

/** Uses every note before it repeats one, in a new order each time. */
function createEntries(agesInDays: readonly number[], getRandom: () => number): SampleEntry[] {
  const unusedNotes = [...DAILY_NOTES];
  return agesInDays.flatMap((days) => {
    if (unusedNotes.length === 0) unusedNotes.push(...DAILY_NOTES);
    const noteIndex = Math.floor(getRandom() * unusedNotes.length);
    const closingLine = getRandom() < 0.4 ? chooseItem(CLOSING_LINES, getRandom()) : undefined;
    const weather: Weather | null = chooseItem(LIKELY_WEATHERS, getRandom()) ?? null;

    return unusedNotes.splice(noteIndex, 1).map(([mood, categoryName, tags, title, text]) => {
      const body = closingLine ? `${text}\n\n${closingLine}` : text;
      return { age: { days }, title, body, categoryName, mood, weather, tags };
    });
  });
}

function createAges(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => FIRST_AGE_DAYS + dayIndex);
}

/** Three years in which the habit grows: an entry every few weeks at first, then on most days. */
export function createOccasionalEntries(): SampleEntry[] {
  const getRandom = createRandomGenerator();
  const agesInDays = createAges(3 * DAYS_PER_YEAR).filter((days) => {
    const probability = days < 1.2 * DAYS_PER_YEAR ? 0.66 : 0.05;
    return getRandom() < probability;
  });
  return createEntries(agesInDays, getRandom);
}

export function createDailyEntries(entryCount: number): SampleEntry[] {
  return createEntries(createAges(entryCount), createRandomGenerator());
}
