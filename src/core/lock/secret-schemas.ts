import { z } from 'zod';

import { LIMITS } from '../limits';
import { countCodePoints } from '../text/text-input';
import { createTextSchema } from '../validation';
import { isDrawablePattern } from './pattern';

export const passwordSchema = createTextSchema('A password', LIMITS.maxPasswordLength).refine(
  (password) => countCodePoints(password) >= LIMITS.minPasswordLength,
  `A password needs at least ${LIMITS.minPasswordLength} characters.`,
);

/** Validates a pattern in its encoded form, such as "0-4-8-5". */
export const patternSchema = z
  .string()
  .refine(
    (encodedPattern) => encodedPattern.split('-').length >= LIMITS.minPatternDotCount,
    `Connect at least ${LIMITS.minPatternDotCount} dots.`,
  )
  .refine(isDrawablePattern, 'That pattern can’t be drawn on the grid.');

export const secretSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('password'), value: passwordSchema }),
  z.object({ kind: z.literal('pattern'), value: patternSchema }),
]);

/** A new password and its repetition. They are compared in NFKC, the form the key derives from. */
export const newPasswordSchema = z
  .object({ password: passwordSchema, confirmation: z.string() })
  .refine(
    ({ password, confirmation }) => password.normalize('NFKC') === confirmation.normalize('NFKC'),
    { path: ['confirmation'], error: 'The passwords don’t match.' },
  );
