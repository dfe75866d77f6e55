import { openDatabaseAsync } from 'expo-sqlite';

import type { ClosableSqlConnection } from './sql-connection';

/** Opens or creates `databaseName` in `directoryUri`, which is created if it does not exist. */
export async function openExpoSqliteConnection(
  databaseName: string,
  directoryUri?: string,
): Promise<ClosableSqlConnection> {
  // A cached connection could still be inside a transaction of an earlier attempt or reload.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true }, directoryUri);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
