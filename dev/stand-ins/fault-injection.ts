import { StorageFullError } from '@/core/errors';
import type { FileStore } from '@/core/platform/file-store';
import type { ClosableSqlConnection } from '@/infrastructure/database/sql-connection';

import { getPreviewOptions } from '../preview-options';

const SLOW_QUERY_DELAY_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const NEWER_SCHEMA_VERSION = 999;

/** Matches the queries of screens, and none of those that open the journal. */
const SCREEN_QUERY = /\bFROM (Entry|Category|Tag)\b|\bpragma_page_count\b/;
const SPACE_CONSUMING_STATEMENT = /^\s*(INSERT|UPDATE|REPLACE)\b/;

async function waitWhileDatabaseIsSlow(): Promise<void> {
  const deadline = Date.now() + SLOW_QUERY_DELAY_MS;
  while (getPreviewOptions().database === 'slow' && Date.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Applies the `database` and `storage` options. The stored data is never changed by a fault. */
export function injectDatabaseFaults(connection: ClosableSqlConnection): ClosableSqlConnection {
  return {
    ...connection,

    async runStatement(sql, parameters) {
      if (getPreviewOptions().storage === 'full' && SPACE_CONSUMING_STATEMENT.test(sql)) {
        throw new Error('Error code 13: database or disk is full');
      }
      return connection.runStatement(sql, parameters);
    },

    async selectRows(sql, parameters) {
      const { database } = getPreviewOptions();
      if (database === 'unreadable') throw new Error('Error code 26: file is not a database');
      if (database === 'newer' && sql.includes('user_version')) {
        return connection.selectRows(`SELECT ${NEWER_SCHEMA_VERSION} AS user_version`);
      }
      if (SCREEN_QUERY.test(sql)) {
        if (database === 'failing') throw new Error('Error code 10: disk I/O error');
        await waitWhileDatabaseIsSlow();
      }
      return connection.selectRows(sql, parameters);
    },
  };
}

/** Applies the `storage` option. */
export function injectFileFaults(fileStore: FileStore): FileStore {
  return {
    ...fileStore,

    async writeFile(fileName, bytes) {
      if (getPreviewOptions().storage === 'full') throw new StorageFullError();
      return fileStore.writeFile(fileName, bytes);
    },

    async getAvailableByteCount() {
      return getPreviewOptions().storage === 'full' ? 0 : fileStore.getAvailableByteCount();
    },
  };
}
