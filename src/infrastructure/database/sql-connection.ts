export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite connection. Errors keep SQLite's message, which identifies a full disk. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters and ignores its rows. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface ClosableSqlConnection extends SqlConnection {
  close(): Promise<void>;
}
