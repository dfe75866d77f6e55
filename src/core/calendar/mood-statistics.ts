import { MOODS, type Mood } from '../entries/entry-types';
import type { DatedMood } from '../lists/entry-list-repository';
import type { LocalDate } from '../local-date';

/** One item for each entry of the day; null for an entry that is protected or has no mood. */
export type MoodsByDate = ReadonlyMap<LocalDate, readonly (Mood | null)[]>;

export function groupMoodsByDate(datedMoods: readonly DatedMood[]): MoodsByDate {
  const moodsByDate = new Map<LocalDate, (Mood | null)[]>();
  for (const { entryDate, mood } of datedMoods) {
    const moods = moodsByDate.get(entryDate) ?? [];
    moods.push(mood);
    moodsByDate.set(entryDate, moods);
  }
  return moodsByDate;
}

export function countMoods(moods: readonly (Mood | null)[]): Record<Mood, number> {
  const countByMood = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 };
  for (const mood of moods) {
    if (mood !== null) countByMood[mood] += 1;
  }
  return countByMood;
}

/** A tie goes to the mood that occurs last in `moods`. Null when no item has a mood. */
export function findMostFrequentMood(moods: readonly (Mood | null)[]): Mood | null {
  const countByMood = countMoods(moods);
  const maxCount = Math.max(...MOODS.map((mood) => countByMood[mood]));
  return moods.findLast((mood) => mood !== null && countByMood[mood] === maxCount) ?? null;
}
