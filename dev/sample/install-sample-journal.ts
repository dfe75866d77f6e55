import { Asset } from 'expo-asset';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import initializeSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { AppDependencies } from '@/application/app-dependencies';
import { skiaImageRenderer } from '@/features/canvas/rendering/skia-image-renderer';

import { openSqlJsConnection } from '../../test/support/sql-js-connection';
import { showNotice } from '../notice';
import { writeSampleJournal, type SampleJournalName } from './write-sample-journal';

/** Writing happens in memory, because each expo-sqlite call is a round trip to a web worker. */
async function createDatabaseBytes(
  dependencies: AppDependencies,
  journalName: SampleJournalName,
): Promise<Uint8Array> {
  // sql.js keeps the result of its first initialization, which openSqlJsConnection then reuses.
  await initializeSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const connection = await openSqlJsConnection();
  await connection.executeScript('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  await writeSampleJournal(
    { ...dependencies, imageRenderer: skiaImageRenderer, openConnection: async () => connection },
    journalName,
  );
  const databaseBytes = connection.exportBytes();
  await connection.close();
  return databaseBytes;
}

/** Fills the database `databaseName` in one step, unless an earlier visit has done so. */
export async function installSampleJournal(
  dependencies: AppDependencies,
  journalName: SampleJournalName,
  databaseName: string,
): Promise<void> {
  const destDatabase = await openDatabaseAsync(databaseName, { useNewConnection: true });
  const hasTables = (await destDatabase.getFirstAsync('SELECT 1 FROM sqlite_schema')) !== null;
  if (!hasTables) {
    const notice = showNotice('Writing the sample journal…');
    const databaseBytes = await createDatabaseBytes(dependencies, journalName);
    const sourceDatabase = await deserializeDatabaseAsync(databaseBytes);
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    notice.remove();
  }
  await destDatabase.closeAsync();
}
