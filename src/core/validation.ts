import { z } from 'zod';

import { InvalidInputError } from './errors';
import { countCodePoints } from './text/text-input';

/** `subject` starts the user's message, as in "A title can have up to 120 characters." */
export function createTextSchema(subject: string, maxCodePointCount: number): z.ZodString {
  const message = `${subject} can have up to ${maxCodePointCount.toLocaleString('en')} characters.`;
  return z.string().refine((text) => countCodePoints(text) <= maxCodePointCount, message);
}

/** Returns the user's message for the first rule that `value` breaks, or null if it is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
  return schema.safeParse(value).error?.issues[0]?.message ?? null;
}

/** Throws InvalidInputError with the message of the first rule that `value` breaks. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidInputError(result.error.issues[0]?.message ?? result.error.message);
}
