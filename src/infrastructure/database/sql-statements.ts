import { createPlaceholders } from './sql-condition';
import type { SqlConnection, SqlValue } from './sql-connection';

/** Completes `column IN ...` for a list of any length, bound as one JSON array parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

export type SqlRow = Readonly<Record<string, SqlValue>>;

/**
 * Inserts the rows with as few statements as possible, since each call to the native module is a
 * round trip. The column names are the keys of the first row. `table` and `conflictClause` are SQL.
 */
export async function insertRows(
  connection: SqlConnection,
  table: string,
  rows: readonly SqlRow[],
  conflictClause = '',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${createPlaceholders(columns)})`;
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let startIndex = 0; startIndex < rows.length; startIndex += maxRowCount) {
    const batch = rows.slice(startIndex, startIndex + maxRowCount);
    await connection.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Deletes the rows of `table`, which is SQL, that belong to these entries. */
export async function deleteChildRows(
  connection: SqlConnection,
  table: string,
  entryIds: readonly string[],
): Promise<void> {
  if (entryIds.length === 0) return;
  await connection.runStatement(`DELETE FROM ${table} WHERE entryId IN ${JSON_LIST}`, [
    JSON.stringify(entryIds),
  ]);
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
