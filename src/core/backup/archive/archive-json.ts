import type { z } from 'zod';

import { InvalidBackupError } from '../backup-errors';

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Returns undefined for invalid JSON. The parser's message is dropped, since it quotes content. */
export function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Throws InvalidBackupError unless `bytes`, read from the member at `path`, match `schema`. */
export function parseJson<Output>(
  schema: z.ZodType<Output>,
  bytes: Uint8Array,
  path: string,
): Output {
  const result = schema.safeParse(decodeJson(bytes));
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw new InvalidBackupError(`${path} has an invalid value at "${field}"`);
}

export function areUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}
