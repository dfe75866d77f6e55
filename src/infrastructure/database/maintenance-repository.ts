import type { MaintenanceRepository } from '@/core/files/maintenance-repository';

import type { Database } from './database';
import type { SqlConnection } from './sql-connection';
import { selectRow, selectValues } from './sql-statements';

/** Call inside the transaction that makes the vacuum necessary, so that a kill cannot skip it. */
export function requestVacuum(connection: SqlConnection): Promise<void> {
  return connection.runStatement('UPDATE Settings SET needsVacuum = 1');
}

/** Excludes these files from every cleanup. */
export function retainFiles(
  connection: SqlConnection,
  fileNames: readonly string[],
): Promise<void> {
  return connection.runStatement(
    `INSERT INTO RetainedFile (fileName) SELECT value FROM json_each(?)`,
    [JSON.stringify(fileNames)],
  );
}

async function vacuumIfNeeded(connection: SqlConnection): Promise<void> {
  const { needsVacuum } = await selectRow<{ needsVacuum: number }>(
    connection,
    'SELECT needsVacuum FROM Settings',
  );
  if (needsVacuum === 0) return;
  await connection.executeScript('VACUUM');
  await connection.runStatement('UPDATE Settings SET needsVacuum = 0');
}

async function getDatabaseByteCount(connection: SqlConnection): Promise<number> {
  const { byteCount } = await selectRow<{ byteCount: number }>(
    connection,
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()',
  );
  return byteCount;
}

export function createMaintenanceRepository(database: Database): MaintenanceRepository {
  return {
    filterUnreferencedFileNames: (fileNames) =>
      database.runTask((connection) =>
        selectValues<string>(
          connection,
          `SELECT DISTINCT value FROM json_each(?)
           WHERE NOT EXISTS (SELECT 1 FROM FileReference WHERE fileName = value)
           AND NOT EXISTS (SELECT 1 FROM RetainedFile WHERE fileName = value)`,
          [JSON.stringify(fileNames)],
        ),
      ),
    vacuumIfNeeded: () => database.runTask(vacuumIfNeeded),
    getDatabaseByteCount: () => database.runTask(getDatabaseByteCount),
  };
}
