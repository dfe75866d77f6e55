import initializeSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { ClosableSqlConnection, SqlValue } from '@/infrastructure/database/sql-connection';

export interface SqlJsConnection extends ClosableSqlConnection {
  /** The bytes of the database file. Rolls back an open transaction, as a killed process would. */
  exportBytes(): Uint8Array;
}

const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete', 'temp_store', 'max_page_count'];

let sqlJs: Promise<SqlJsStatic> | undefined;

function selectRows<Row>(database: Database, sql: string, parameters: readonly SqlValue[]): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind([...parameters]);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function rollBackOpenTransaction(database: Database): void {
  // SAVEPOINT opens a transaction if there is none, so that ROLLBACK always has one to end.
  database.run('SAVEPOINT export; ROLLBACK');
}

/** Real SQLite, in memory. `fileBytes` is the content of an existing database file. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  sqlJs ??= initializeSqlJs();
  const database = new (await sqlJs).Database(fileBytes?.slice());

  return {
    executeScript: async (sql) => void database.run(sql),
    runStatement: async (sql, parameters = []) => void database.run(sql, [...parameters]),
    selectRows: async (sql, parameters = []) => selectRows(database, sql, parameters),
    close: async () => database.close(),
    exportBytes() {
      rollBackOpenTransaction(database);
      // sql.js reopens the file to export it, which resets the connection's PRAGMAs.
      const restoreStatements = CONNECTION_PRAGMAS.map(
        (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
      );
      const bytes = database.export();
      database.run(restoreStatements.join(';'));
      return bytes;
    },
  };
}
