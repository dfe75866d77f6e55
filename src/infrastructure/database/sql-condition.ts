import type { SqlValue } from './sql-connection';

/** A boolean SQL expression and the values of its placeholders, in order. */
export interface SqlCondition {
  readonly sql: string;
  readonly parameters: readonly SqlValue[];
}

export const ALWAYS_TRUE: SqlCondition = { sql: 'TRUE', parameters: [] };
export const IS_SAVED: SqlCondition = { sql: "Entry.status = 'saved'", parameters: [] };

/** Returns the conjunction of one or more conditions. */
export function combineConditions(...conditions: readonly SqlCondition[]): SqlCondition {
  return {
    sql: conditions.map((condition) => `(${condition.sql})`).join(' AND '),
    parameters: conditions.flatMap((condition) => condition.parameters),
  };
}

/** Returns one placeholder for each of `values`, as in `?, ?, ?`. */
export function createPlaceholders(values: readonly SqlValue[]): string {
  return values.map(() => '?').join(', ');
}
