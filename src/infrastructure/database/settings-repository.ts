import type { Settings, SettingsRepository } from '@/core/settings/settings-types';

import type { Database } from './database';
import type { SqlConnection } from './sql-connection';
import { selectRow } from './sql-statements';

const COLUMNS = [
  'appearance',
  'defaultCategoryId',
  'lastBackupAt',
  'backupReminderDismissedAt',
] as const satisfies readonly (keyof Settings)[];

async function writeSettings(connection: SqlConnection, changes: Partial<Settings>): Promise<void> {
  const changedColumns = COLUMNS.filter((column) => changes[column] !== undefined);
  if (changedColumns.length === 0) return;
  await connection.runStatement(
    `UPDATE Settings SET ${changedColumns.map((column) => `${column} = ?`).join(', ')}`,
    changedColumns.map((column) => changes[column] ?? null),
  );
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    getSettings: () =>
      database.runTask((connection) =>
        selectRow<Settings>(connection, `SELECT ${COLUMNS.join(', ')} FROM Settings`),
      ),
    updateSettings: (changes) =>
      database.runTask((connection) => writeSettings(connection, changes)),
  };
}
