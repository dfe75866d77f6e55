import { z } from 'zod';

import { LIMITS } from '../limits';
import { sanitizeText } from '../text/text-input';
import { createTextSchema } from '../validation';

function normalizeName(name: string): string {
  return sanitizeText(name).trim().normalize('NFC');
}

/** Two category names are duplicates when their keys are equal. SQLite lower-cases ASCII only. */
export function getCategoryNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Parsing trims the name and converts it to NFC. */
export const categoryInputSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeName)
    .min(1, 'A category needs a name.')
    .pipe(createTextSchema('A category name', LIMITS.categoryNameLength)),
  color: z.string().regex(/^#[0-9A-F]{6}$/i, 'Choose a colour.'),
});
