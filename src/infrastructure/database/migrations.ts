import { JournalError, StorageFullError } from '@/core/errors';
import type { FileStore } from '@/core/platform/file-store';

import type { Database } from './database';
import { retainFiles } from './maintenance-repository';
import { SCHEMA_VERSION_1 } from './schema-version-1';
import type { SqlConnection } from './sql-connection';

type FileLister = Pick<FileStore, 'listFileNames'>;
type Migration = (connection: SqlConnection, fileLister: FileLister) => Promise<void>;

/** The step at index n upgrades `user_version` n to n + 1. Only append to this array. */
const MIGRATIONS: readonly Migration[] = [
  async (connection, fileLister) => {
    await connection.executeScript(SCHEMA_VERSION_1);
    await retainFiles(connection, await fileLister.listFileNames());
  },
];

// The journal mode stays at its default, because a WAL file retains deleted plaintext.
// `temp_store` keeps the copy that VACUUM makes out of temporary files.
// `cache_size` is in KiB, and keeps the text that each search keystroke scans in memory.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

async function runMigrations(database: Database, fileLister: FileLister): Promise<void> {
  const storedVersion = await database.runTask(readSchemaVersion);
  if (storedVersion > MIGRATIONS.length) {
    throw new JournalError(
      `Database user_version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
      'This journal was saved by a newer version of Inkfold. Update the app to open it.',
    );
  }
  await database.runTask((connection) => connection.executeScript(CONNECTION_PRAGMAS));
  for (const [index, runMigration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (connection) => {
      await runMigration(connection, fileLister);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Configures the connection and upgrades the schema. A newer or unreadable file is not changed. */
export async function prepareDatabase(database: Database, fileLister: FileLister): Promise<void> {
  try {
    await runMigrations(database, fileLister);
  } catch (error) {
    if (error instanceof StorageFullError) {
      const userMessage = 'There isn’t enough storage to open your journal. Free up some space.';
      throw new JournalError('Migration failed: disk full', userMessage, { cause: error });
    }
    if (error instanceof JournalError) throw error;
    const userMessage = 'Your journal couldn’t be read. Nothing has been changed or deleted.';
    throw new JournalError('The database is unreadable', userMessage, { cause: error });
  }
}
