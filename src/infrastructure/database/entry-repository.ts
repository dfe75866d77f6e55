import type { EntryHeader, EntryRepository, RecordChanges } from '@/core/entries/entry-repository';
import type { EntryMetadata } from '@/core/entries/entry-types';

import type { Database } from './database';
import { assertCurrentSalt } from './lock-repository';
import { requestVacuum } from './maintenance-repository';
import { readEntryRecord, readFileNames } from './read-entry-record';
import type { SqlConnection } from './sql-connection';
import { JSON_LIST } from './sql-statements';
import { deleteUnusedTags, readLinkedTagIds } from './tag-rows';
import { writeEntryRecords } from './write-entry-records';

/** Reads the rows with these ids and their drafts. Drafts of saved entries come last. */
async function readHeaders(
  connection: SqlConnection,
  entryIds: readonly string[],
): Promise<EntryHeader[]> {
  const idList = JSON.stringify(entryIds);
  const rows = await connection.selectRows<EntryMetadata & { isProtected: number }>(
    `SELECT id, status, sourceEntryId, createdAt, updatedAt, isProtected FROM Entry
     WHERE id IN ${JSON_LIST} OR sourceEntryId IN ${JSON_LIST} ORDER BY sourceEntryId IS NOT NULL`,
    [idList, idList],
  );
  return rows.map((row) => ({ ...row, isProtected: row.isProtected === 1 }));
}

/** See `EntryRepository.applyChanges`. */
async function applyRecordChanges(
  connection: SqlConnection,
  { writtenRecords, deletedIds, keySalt }: RecordChanges,
  createId: () => string,
): Promise<string[]> {
  const changedIds = [...deletedIds, ...writtenRecords.map((record) => record.id)];
  const previousHeaders = await readHeaders(connection, changedIds);
  const previousIds = previousHeaders.map((header) => header.id);
  const previousFileNames = await readFileNames(connection, previousIds);
  const previousTagIds = await readLinkedTagIds(connection, previousIds);

  if (writtenRecords.some((record) => record.isProtected)) {
    if (keySalt === null) throw new Error('An encrypted record was written with a null keySalt');
    await assertCurrentSalt(connection, keySalt);
    // `secure_delete` misses the copies that page splits leave behind; only VACUUM removes them.
    const replacesPlaintext = previousHeaders.some((header) => !header.isProtected);
    if (replacesPlaintext) await requestVacuum(connection);
  }
  if (deletedIds.length > 0) {
    const idList = JSON.stringify(deletedIds);
    await connection.runStatement(`DELETE FROM Entry WHERE id IN ${JSON_LIST}`, [idList]);
  }
  await writeEntryRecords(connection, writtenRecords, createId);
  await deleteUnusedTags(connection, previousTagIds);
  return previousFileNames;
}

export function createEntryRepository(database: Database, createId: () => string): EntryRepository {
  // A rollback does not restore free pages, so it can leave the plaintext of a row that has never
  // existed. Protecting such a row needs a vacuum too.
  const rolledBackPlaintextIds = new Set<string>();

  async function applyChanges(changes: RecordChanges): Promise<string[]> {
    const { writtenRecords } = changes;
    const protectsRolledBackRow = writtenRecords.some(
      ({ id, isProtected }) => isProtected && rolledBackPlaintextIds.has(id),
    );
    try {
      const fileNames = await database.runTransaction(async (connection) => {
        if (protectsRolledBackRow) await requestVacuum(connection);
        return applyRecordChanges(connection, changes, createId);
      });
      for (const { id } of writtenRecords) rolledBackPlaintextIds.delete(id);
      return fileNames;
    } catch (error) {
      for (const { id, isProtected } of writtenRecords) {
        if (!isProtected) rolledBackPlaintextIds.add(id);
      }
      throw error;
    }
  }

  return {
    findRecord: (entryId) => database.runTask((connection) => readEntryRecord(connection, entryId)),
    findEntryAndDraft: (entryId) =>
      database.runTask((connection) => readHeaders(connection, [entryId])),
    applyChanges,
  };
}
