import { use, type Context } from 'react';

/** Reads a context that has no default value. `providerName` is used in the error message. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`No ${providerName} is mounted above this component`);
  return value;
}
