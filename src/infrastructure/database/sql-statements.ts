import type { SqlConnection, SqlValue } from './sql-connection';

/** Completes `column IN ...` for a list of any length, bound as one JSON array parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Inserts all rows with one statement, since each call to the native module is a round trip.
 * The column names are the keys of the first row. `table` and `conflictClause` are SQL.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly Readonly<Record<string, SqlValue>>[],
  conflictClause = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  await connection.runStatement(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES ${rows.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}

/** Runs a query whose one result column is named `value`. */
export async function selectValues<Value extends SqlValue>(
  connection: SqlConnection,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await connection.selectRows<{ value: Value }>(sql, parameters);
  return rows.map((row) => row.value);
}

/** Runs a query that always has one row, such as an aggregate or a read of a single-row table. */
export async function selectRow<Row>(connection: SqlConnection, sql: string): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql);
  if (!row) throw new Error(`The query returned no row: ${sql}`);
  return row;
}
