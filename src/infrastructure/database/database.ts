import { StorageFullError } from '@/core/errors';
import { createTaskQueue } from '@/core/task-queue';

import type { SqlConnection } from './sql-connection';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** The one queue in front of the one connection. A task uses only the connection it is given. */
export interface Database {
  /** Runs `task` with no other task interleaved. */
  runTask<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Like `runTask`, and rolls back every write of `task` if it throws. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

// SQLITE_FULL is result code 13. expo-sqlite exposes the code only in the error message.
const SQLITE_FULL_MESSAGE = /Error code 13\b|database or disk is full/;

function translateError(error: unknown): never {
  const isDiskFull = SQLITE_FULL_MESSAGE.test(String(error));
  throw isDiskFull ? new StorageFullError({ cause: error }) : error;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. Report the first error.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function createDatabase(connection: SqlConnection): Database {
  const queue = createTaskQueue();
  const runTask: Database['runTask'] = (task) =>
    queue.enqueue(() => task(connection)).catch(translateError);
  return {
    runTask,
    runTransaction: (task) => runTask(() => runInTransaction(connection, task)),
  };
}
