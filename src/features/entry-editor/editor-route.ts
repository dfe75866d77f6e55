import { z } from 'zod';

import { localDateSchema } from '@/core/entries/entry-schemas';
import type { LocalDate } from '@/core/local-date';

export const NEW_ENTRY_ID = 'new';

export interface EditorRoute {
  /** NEW_ENTRY_ID, or the id of an entry or draft. */
  readonly id: string;
  /** The date of a new entry. */
  readonly date: LocalDate;
  /** What opens on top of the form. */
  readonly start: 'photos' | 'canvas' | null;
}

/** The route is linkable, so an invalid `date` or `start` falls back to its default. */
export function parseEditorRoute(params: unknown, today: LocalDate): EditorRoute {
  const schema = z.object({
    id: z.string(),
    date: localDateSchema.catch(today),
    start: z.enum(['photos', 'canvas']).nullable().catch(null),
  });
  return schema.parse(params);
}
