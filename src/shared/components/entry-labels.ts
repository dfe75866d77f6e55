import type { Mood, Weather } from '@/core/entries/entry-types';

import type { IconName } from './icon-glyphs';

export const UNCATEGORIZED_LABEL = 'Uncategorized';

export const MOOD_LABELS: Readonly<Record<Mood, string>> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const MOOD_ICONS: Readonly<Record<Mood, IconName>> = {
  1: 'sentiment_very_dissatisfied',
  2: 'sentiment_dissatisfied',
  3: 'sentiment_neutral',
  4: 'sentiment_satisfied',
  5: 'sentiment_very_satisfied',
};

export const WEATHER_LABELS: Readonly<Record<Weather, string>> = {
  sunny: 'Sunny',
  cloudy: 'Cloudy',
  rainy: 'Rainy',
  snowy: 'Snowy',
  windy: 'Windy',
  stormy: 'Stormy',
};

export const WEATHER_ICONS: Readonly<Record<Weather, IconName>> = {
  sunny: 'sunny',
  cloudy: 'cloud',
  rainy: 'rainy',
  snowy: 'weather_snowy',
  windy: 'air',
  stormy: 'thunderstorm',
};
