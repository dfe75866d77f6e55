import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { Mood, Photo, Weather } from '@/core/entries/entry-types';

import type { SamplePhotoName } from './sample-photos';

export const SAMPLE_CATEGORY_COLORS = {
  Everyday: '#5B7669',
  Family: '#836973',
  Studio: '#847250',
  Travel: '#627186',
} as const;

export type SampleCategoryName = keyof typeof SAMPLE_CATEGORY_COLORS;

export interface SampleEntry {
  /** The entry's date, counted back from today. */
  readonly age: { readonly years?: number; readonly days?: number };
  readonly title: string;
  readonly body: string;
  readonly categoryName: SampleCategoryName | null;
  readonly mood: Mood | null;
  readonly weather: Weather | null;
  readonly tags: readonly string[];
  readonly photoNames?: readonly SamplePhotoName[];
  /** `getPhoto` returns the imported photo for one of `photoNames`. */
  readonly createPages?: (
    getPhoto: (photoName: SamplePhotoName) => Photo,
    createId: () => string,
  ) => CanvasPage[];
  readonly isProtected?: boolean;
  readonly isDraft?: boolean;
}
