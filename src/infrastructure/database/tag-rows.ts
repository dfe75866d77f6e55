import type { SqlConnection } from './sql-connection';
import { insertRows, JSON_LIST, selectValues } from './sql-statements';

export function readTagNames(connection: SqlConnection, entryId: string): Promise<string[]> {
  return selectValues<string>(
    connection,
    `SELECT Tag.name AS value FROM EntryTag JOIN Tag ON Tag.id = EntryTag.tagId
     WHERE EntryTag.entryId = ? ORDER BY EntryTag.sortOrder`,
    [entryId],
  );
}

export async function writeTagLinks(
  connection: SqlConnection,
  entryId: string,
  tagNames: readonly string[],
  createId: () => string,
): Promise<void> {
  await connection.runStatement('DELETE FROM EntryTag WHERE entryId = ?', [entryId]);
  if (tagNames.length === 0) return;
  const tagRows = tagNames.map((name) => ({ id: createId(), name }));
  await insertRows(connection, 'Tag', tagRows, 'ON CONFLICT (name) DO NOTHING');
  await connection.runStatement(
    `INSERT OR IGNORE INTO EntryTag (entryId, tagId, sortOrder)
     SELECT ?, Tag.id, names.key FROM json_each(?) AS names JOIN Tag ON Tag.name = names.value`,
    [entryId, JSON.stringify(tagNames)],
  );
}

export function readLinkedTagIds(
  connection: SqlConnection,
  entryIds: readonly string[],
): Promise<string[]> {
  return selectValues<string>(
    connection,
    `SELECT tagId AS value FROM EntryTag WHERE entryId IN ${JSON_LIST}`,
    [JSON.stringify(entryIds)],
  );
}

export async function deleteUnusedTags(
  connection: SqlConnection,
  candidateTagIds: readonly string[],
): Promise<void> {
  if (candidateTagIds.length === 0) return;
  await connection.runStatement(
    `DELETE FROM Tag WHERE id IN ${JSON_LIST}
     AND NOT EXISTS (SELECT 1 FROM EntryTag WHERE EntryTag.tagId = Tag.id)`,
    [JSON.stringify(candidateTagIds)],
  );
}
