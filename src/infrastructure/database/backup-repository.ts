import type { BackupRepository, RestoreTransaction } from '@/core/backup/backup-repository';
import type { EntryCounts } from '@/core/backup/backup-types';
import type { EntryMetadata } from '@/core/entries/entry-types';

import { createCategoryRepository } from './category-repository';
import type { Database } from './database';
import { createEntryRepository } from './entry-repository';
import { createSettingsRepository } from './settings-repository';
import type { SqlConnection } from './sql-connection';
import { JSON_LIST, selectRow, selectValues } from './sql-statements';

/** The usual repositories, running directly on a connection whose transaction is already open. */
function bindRepositories(connection: SqlConnection, createId: () => string): RestoreTransaction {
  const runTask: Database['runTask'] = (task) => task(connection);
  const database = { runTask, runTransaction: runTask };
  return {
    entryRepository: createEntryRepository(database, createId),
    categoryRepository: createCategoryRepository(database),
    settingsRepository: createSettingsRepository(database),
    detachDrafts: (draftIds) =>
      connection.runStatement(`UPDATE Entry SET sourceEntryId = NULL WHERE id IN ${JSON_LIST}`, [
        JSON.stringify(draftIds),
      ]),
  };
}

export function createBackupRepository(
  database: Database,
  createId: () => string,
): BackupRepository {
  return {
    countEntries: () =>
      database.runTask((connection) =>
        selectRow<EntryCounts>(
          connection,
          `SELECT (SELECT count(*) FROM Entry WHERE status = 'saved') AS entryCount,
                  (SELECT count(*) FROM Entry WHERE status = 'draft') AS draftCount,
                  (SELECT count(*) FROM Entry WHERE isProtected = 1) AS protectedCount`,
        ),
      ),

    async countEntriesChangedSince(timestamp, maxCount) {
      const changedIds = await database.runTask((connection) =>
        selectValues<string>(
          connection,
          `SELECT id AS value FROM Entry WHERE status = 'saved' AND updatedAt > ? LIMIT ?`,
          [timestamp, maxCount],
        ),
      );
      return changedIds.length;
    },

    async listHeaders() {
      const rows = await database.runTask((connection) =>
        connection.selectRows<EntryMetadata & { isProtected: number }>(
          `SELECT id, status, sourceEntryId, createdAt, updatedAt, isProtected FROM Entry
           ORDER BY status = 'draft', entryDate, createdAt, id`,
        ),
      );
      return rows.map((row) => ({ ...row, isProtected: row.isProtected === 1 }));
    },

    listFileReferences: () =>
      database.runTask((connection) =>
        connection.selectRows('SELECT entryId, fileName FROM FileReference'),
      ),

    runRestoreTransaction: (task) =>
      database.runTransaction(async (connection) => {
        // Foreign keys are then checked at COMMIT. The setting ends with the transaction.
        await connection.executeScript('PRAGMA defer_foreign_keys = ON');
        return task(bindRepositories(connection, createId));
      }),
  };
}
