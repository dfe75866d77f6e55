import type { CanvasPage } from '../canvas/canvas-types';
import type { LocalDate } from '../local-date';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const WEATHERS = ['sunny', 'cloudy', 'rainy', 'snowy', 'windy', 'stormy'] as const;
export type Weather = (typeof WEATHERS)[number];

export type EntryStatus = 'draft' | 'saved';
export type PhotoFormat = 'jpeg' | 'png';

export interface Photo {
  readonly id: string;
  /** A random name in the file store, never a path. */
  readonly fileName: string;
  readonly format: PhotoFormat;
  readonly width: number;
  readonly height: number;
  /** The hex AES key of an `.enc` file; null for a plaintext file. */
  readonly encryptionKey: string | null;
}

/** The values of the editor's form. */
export interface EntryFields {
  readonly title: string;
  readonly entryDate: LocalDate;
  readonly categoryId: string | null;
  readonly mood: Mood | null;
  readonly weather: Weather | null;
  readonly tags: readonly string[];
  readonly body: string;
}

export interface EntryContent extends EntryFields {
  readonly photos: readonly Photo[];
  readonly pages: readonly CanvasPage[];
}

/** Timestamps are milliseconds since the Unix epoch. */
export interface EntryMetadata {
  readonly id: string;
  readonly status: EntryStatus;
  /** For a draft, the saved entry that it edits; otherwise null. */
  readonly sourceEntryId: string | null;
  readonly createdAt: number;
  readonly updatedAt: number;
}

/** A whole entry or draft in memory, decrypted if it is stored encrypted. */
export interface Entry extends EntryMetadata {
  /** Whether the row is stored encrypted. */
  readonly isProtected: boolean;
  /** The editor's Protect toggle. Differs from `isProtected` only in an encrypted draft. */
  readonly protectOnSave: boolean;
  readonly content: EntryContent;
}

/** What a card shows as its picture, and its heading when the entry has no text. */
export type VisualKind = 'canvas' | 'photo';
