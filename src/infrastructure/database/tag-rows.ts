import type { SqlConnection } from './sql-connection';
import { insertRows, JSON_LIST, selectValues } from './sql-statements';

/** The tag names of an `Entry` row, in order, as a JSON array. */
export const TAGS_JSON_COLUMN = `(
  SELECT json_group_array(Tag.name ORDER BY EntryTag.sortOrder)
  FROM EntryTag JOIN Tag ON Tag.id = EntryTag.tagId
  WHERE EntryTag.entryId = Entry.id
) AS tagsJson`;

export interface TagLink {
  readonly entryId: string;
  readonly name: string;
  readonly sortOrder: number;
}

/** Also creates the tags that do not exist yet. */
export async function insertTagLinks(
  connection: SqlConnection,
  tagLinks: readonly TagLink[],
  createId: () => string,
): Promise<void> {
  if (tagLinks.length === 0) return;
  const tagNames = new Set(tagLinks.map(({ name }) => name));
  const tagRows = [...tagNames].map((name) => ({ id: createId(), name }));
  await insertRows(connection, 'Tag', tagRows, 'ON CONFLICT (name) DO NOTHING');
  // CROSS JOIN keeps the links as the outer loop, so that each name is an index lookup.
  await connection.runStatement(
    `INSERT OR IGNORE INTO EntryTag (entryId, tagId, sortOrder)
     SELECT link.value ->> 'entryId', Tag.id, link.value ->> 'sortOrder'
     FROM json_each(?) AS link CROSS JOIN Tag ON Tag.name = link.value ->> 'name'`,
    [JSON.stringify(tagLinks)],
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
