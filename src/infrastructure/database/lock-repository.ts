import type { EncryptedPayload } from '@/core/entries/entry-repository';
import { KDF_ITERATION_COUNT } from '@/core/lock/cryptography';
import type {
  AttemptState,
  LockConfig,
  LockCredentials,
  LockRepository,
  PayloadConverter,
} from '@/core/lock/lock-repository';
import type { ProtectedCounts } from '@/core/lock/lock-types';

import type { Database } from './database';
import { requestVacuum } from './maintenance-repository';
import { readFileNames } from './read-entry-record';
import type { SqlConnection } from './sql-connection';
import { selectRow, selectValues } from './sql-statements';

type LockConfigRow = AttemptState & (LockCredentials | { readonly kind: 'none' });

/** Throws unless `salt` is the stored salt. A null `salt` asserts that there is no lock. */
export async function assertCurrentSalt(
  connection: SqlConnection,
  salt: Uint8Array | null,
): Promise<void> {
  const rows = await connection.selectRows('SELECT 1 FROM LockConfig WHERE salt IS ?', [salt]);
  if (rows.length === 0) throw new Error('The key salt does not match LockConfig.salt');
}

async function readLockConfig(connection: SqlConnection): Promise<LockConfig> {
  const { failedAttempts, lockedUntil, ...credentials } = await selectRow<LockConfigRow>(
    connection,
    'SELECT kind, salt, verifier, kdfIterations, failedAttempts, lockedUntil FROM LockConfig',
  );
  return {
    failedAttempts,
    lockedUntil,
    credentials: credentials.kind === 'none' ? null : credentials,
  };
}

function writeCredentials(
  connection: SqlConnection,
  credentials: LockCredentials | null,
): Promise<void> {
  return connection.runStatement(
    `UPDATE LockConfig SET kind = ?, salt = ?, verifier = ?, kdfIterations = ?,
       failedAttempts = 0, lockedUntil = NULL`,
    credentials
      ? [credentials.kind, credentials.salt, credentials.verifier, credentials.kdfIterations]
      : ['none', null, null, KDF_ITERATION_COUNT],
  );
}

function listProtectedIds(connection: SqlConnection): Promise<string[]> {
  return selectValues<string>(
    connection,
    'SELECT id AS value FROM Entry WHERE isProtected = 1 ORDER BY status DESC',
  );
}

/** Holds one payload in memory at a time. */
async function convertPayloads(
  connection: SqlConnection,
  convertPayload: PayloadConverter,
): Promise<void> {
  const entryIds = await listProtectedIds(connection);
  for (const [index, entryId] of entryIds.entries()) {
    const [payload] = await connection.selectRows<EncryptedPayload>(
      'SELECT nonce, cipherPayload FROM Entry WHERE id = ?',
      [entryId],
    );
    const converted = payload && (await convertPayload(entryId, payload, index / entryIds.length));
    if (!converted) continue;
    await connection.runStatement('UPDATE Entry SET nonce = ?, cipherPayload = ? WHERE id = ?', [
      converted.nonce,
      converted.cipherPayload,
      entryId,
    ]);
  }
}

export function createLockRepository(database: Database): LockRepository {
  return {
    readLockConfig: () => database.runTask(readLockConfig),
    listProtectedIds: () => database.runTask(listProtectedIds),

    writeAttemptState: ({ failedAttempts, lockedUntil }) =>
      database.runTask((connection) =>
        connection.runStatement('UPDATE LockConfig SET failedAttempts = ?, lockedUntil = ?', [
          failedAttempts,
          lockedUntil,
        ]),
      ),

    countProtectedEntries: () =>
      database.runTask((connection) =>
        selectRow<ProtectedCounts>(
          connection,
          `SELECT count(*) FILTER (WHERE status = 'saved') AS entryCount,
                  count(*) FILTER (WHERE status = 'draft') AS draftCount
           FROM Entry WHERE isProtected = 1`,
        ),
      ),

    createLock: (credentials) =>
      database.runTransaction(async (connection) => {
        await assertCurrentSalt(connection, null);
        await writeCredentials(connection, credentials);
      }),

    replaceLock: (oldSalt, credentials, convertPayload) =>
      database.runTransaction(async (connection) => {
        await assertCurrentSalt(connection, oldSalt);
        await convertPayloads(connection, convertPayload);
        await writeCredentials(connection, credentials);
        // The old secret may be known to someone, so no ciphertext under its key may remain.
        await requestVacuum(connection);
      }),

    deleteLockAndProtectedRows: () =>
      database.runTransaction(async (connection) => {
        const fileNames = await readFileNames(connection, await listProtectedIds(connection));
        await connection.runStatement('DELETE FROM Entry WHERE isProtected = 1');
        await writeCredentials(connection, null);
        return fileNames;
      }),
  };
}
