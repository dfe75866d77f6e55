import { StorageFullError } from '@/core/errors';
import type { FileStore } from '@/core/platform/file-store';
import type { ClosableSqlConnection, SqlValue } from '@/infrastructure/database/sql-connection';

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

function truncatePayload<Row>(row: Row): Row {
  const { cipherPayload } = row as { cipherPayload?: Uint8Array | null };
  return cipherPayload ? { ...row, cipherPayload: cipherPayload.slice(1) } : row;
}

/** Maps `fileName` to the name of a missing file while the `content` option is `damaged`. */
function resolveFileName(fileName: string): string {
  return getPreviewOptions().content === 'damaged' ? `missing-${fileName}` : fileName;
}

/** Applies the `database`, `storage` and `content` options. No fault changes stored data. */
export function injectDatabaseFaults(connection: ClosableSqlConnection): ClosableSqlConnection {
  return {
    ...connection,

    async runStatement(sql, parameters) {
      if (getPreviewOptions().storage === 'full' && SPACE_CONSUMING_STATEMENT.test(sql)) {
        throw new Error('Error code 13: database or disk is full');
      }
      return connection.runStatement(sql, parameters);
    },

    async selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
      const { database, content } = getPreviewOptions();
      if (database === 'unreadable') throw new Error('Error code 26: file is not a database');
      if (database === 'newer' && sql.includes('user_version')) {
        return connection.selectRows(`SELECT ${NEWER_SCHEMA_VERSION} AS user_version`);
      }
      if (SCREEN_QUERY.test(sql)) {
        if (database === 'failing') throw new Error('Error code 10: disk I/O error');
        await waitWhileDatabaseIsSlow();
      }
      const rows = await connection.selectRows<Row>(sql, parameters);
      return content === 'damaged' ? rows.map(truncatePayload) : rows;
    },
  };
}

/** Applies the `storage` and `content` options. */
export function injectFileFaults(fileStore: FileStore): FileStore {
  return {
    ...fileStore,

    async writeFile(fileName, bytes) {
      if (getPreviewOptions().storage === 'full') throw new StorageFullError();
      return fileStore.writeFile(fileName, bytes);
    },

    readFile: (fileName) => fileStore.readFile(resolveFileName(fileName)),

    getFileUri: (fileName) => fileStore.getFileUri(resolveFileName(fileName)),

    async getAvailableByteCount() {
      return getPreviewOptions().storage === 'full' ? 0 : fileStore.getAvailableByteCount();
    },
  };
}
