import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { AppDependencies } from '@/application/app-dependencies';
import { skiaImageRenderer } from '@/features/canvas/rendering/skia-image-renderer';

import { showNotice } from '../notice';
import { createDatabaseBytes } from './memory-database';
import { writeSampleJournal, type SampleJournalName } from './write-sample-journal';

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
    const databaseBytes = await createDatabaseBytes((connection) =>
      writeSampleJournal(
        {
          ...dependencies,
          imageRenderer: skiaImageRenderer,
          openConnection: async () => connection,
        },
        journalName,
      ),
    );
    const sourceDatabase = await deserializeDatabaseAsync(databaseBytes);
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    notice.remove();
  }
  await destDatabase.closeAsync();
}
