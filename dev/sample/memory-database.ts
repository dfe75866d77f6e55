import { Asset } from 'expo-asset';
import initializeSqlJs, { type Statement } from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { ClosableSqlConnection, SqlValue } from '@/infrastructure/database/sql-connection';

/**
 * Runs `writeData` on a new in-memory database and resolves to the bytes of its file. This is much
 * faster than writing through expo-sqlite, where each call is a round trip to a web worker.
 */
export async function createDatabaseBytes(
  writeData: (connection: ClosableSqlConnection) => Promise<void>,
): Promise<Uint8Array> {
  const sqlJs = await initializeSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const database = new sqlJs.Database();
  database.run('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  const statementsBySql = new Map<string, Statement>();

  async function selectRows<Row>(
    sql: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    statement.bind([...parameters]);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  }

  await writeData({
    executeScript: async (sql) => void database.run(sql),
    runStatement: async (sql, parameters) => void (await selectRows(sql, parameters)),
    selectRows,
    close: async () => database.close(),
  });
  const databaseBytes = database.export();
  database.close();
  return databaseBytes;
}
