import initializeSqlJs, { type Database, type SqlJsStatic, type Statement } from 'sql.js';

import type { ClosableSqlConnection, SqlValue } from '@/infrastructure/database/sql-connection';

export interface SqlJsConnection extends ClosableSqlConnection {
  /** The bytes of the database file. Rolls back an open transaction, as a killed process would. */
  exportBytes(): Uint8Array;
}

const CONNECTION_PRAGMAS = [
  'foreign_keys',
  'secure_delete',
  'temp_store',
  'cache_size',
  'max_page_count',
];

let sqlJs: Promise<SqlJsStatic> | undefined;

interface SqlJsOptions {
  /** Prepares each statement once. The phone does not, so benchmarks leave this off. */
  readonly cachesStatements?: boolean;
}

function readRows<Row>(statement: Statement, parameters: readonly SqlValue[]): Row[] {
  statement.bind([...parameters]);
  const rows: Row[] = [];
  while (statement.step()) rows.push(statement.getAsObject() as Row);
  return rows;
}

function rollBackOpenTransaction(database: Database): void {
  // SAVEPOINT opens a transaction if there is none, so that ROLLBACK always has one to end.
  database.run('SAVEPOINT export; ROLLBACK');
}

/** Real SQLite, in memory. `fileBytes` is the content of an existing database file. */
export async function openSqlJsConnection(
  fileBytes?: Uint8Array,
  { cachesStatements = false }: SqlJsOptions = {},
): Promise<SqlJsConnection> {
  sqlJs ??= initializeSqlJs();
  const database = new (await sqlJs).Database(fileBytes?.slice());

  const statementBySql = new Map<string, Statement>();

  async function selectRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    const statement = statementBySql.get(sql) ?? database.prepare(sql);
    if (cachesStatements) statementBySql.set(sql, statement);
    try {
      return readRows(statement, parameters);
    } finally {
      if (cachesStatements) statement.reset();
      else statement.free();
    }
  }

  return {
    executeScript: async (sql) => void database.run(sql),
    runStatement: async (sql, parameters) => void (await selectRows(sql, parameters)),
    selectRows,
    close: async () => database.close(),
    exportBytes() {
      rollBackOpenTransaction(database);
      // sql.js reopens the file to export it, which frees its statements and resets its PRAGMAs.
      statementBySql.clear();
      const restoreStatements = CONNECTION_PRAGMAS.map(
        (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
      );
      const bytes = database.export();
      database.run(restoreStatements.join(';'));
      return bytes;
    },
  };
}
