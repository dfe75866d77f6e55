import type { EntryRecord } from '@/core/entries/entry-repository';
import type { EntryMetadata, Mood, Photo, Weather } from '@/core/entries/entry-types';
import { getMetadata } from '@/core/entries/record-codec';

import { readPages } from './canvas-rows';
import type { SqlConnection } from './sql-connection';
import { JSON_LIST, selectValues } from './sql-statements';
import { TAGS_JSON_COLUMN } from './tag-rows';

interface EntryRow extends EntryMetadata {
  readonly entryDate: string;
  readonly categoryId: string | null;
  readonly title: string;
  readonly mood: Mood | null;
  readonly weather: Weather | null;
  readonly body: string | null;
  readonly thumbnailFileName: string | null;
  readonly nonce: Uint8Array | null;
  readonly cipherPayload: Uint8Array | null;
  readonly tagsJson: string;
  readonly hasPhotos: number;
  readonly hasPages: number;
}

// A backup reads every entry, and most of them need only this one statement.
const SELECT_ENTRY = `SELECT *, ${TAGS_JSON_COLUMN},
  EXISTS (SELECT 1 FROM Photo WHERE entryId = Entry.id) AS hasPhotos,
  EXISTS (SELECT 1 FROM CanvasPage WHERE entryId = Entry.id) AS hasPages
  FROM Entry WHERE id = ?`;

export function readFileNames(
  connection: SqlConnection,
  entryIds: readonly string[],
): Promise<string[]> {
  return selectValues<string>(
    connection,
    `SELECT fileName AS value FROM FileReference WHERE entryId IN ${JSON_LIST}`,
    [JSON.stringify(entryIds)],
  );
}

function readPhotos(connection: SqlConnection, entryId: string): Promise<Photo[]> {
  return connection.selectRows<Photo>(
    `SELECT id, filePath AS fileName, format, width, height, NULL AS encryptionKey
     FROM Photo WHERE entryId = ? ORDER BY sortOrder`,
    [entryId],
  );
}

export async function readEntryRecord(
  connection: SqlConnection,
  entryId: string,
): Promise<EntryRecord | null> {
  const [row] = await connection.selectRows<EntryRow>(SELECT_ENTRY, [entryId]);
  if (!row) return null;
  const { entryDate, categoryId, nonce, cipherPayload } = row;
  if (nonce && cipherPayload) {
    const fileNames = await readFileNames(connection, [entryId]);
    const encryptedValues = { entryDate, categoryId, nonce, cipherPayload, fileNames };
    return { ...getMetadata(row), isProtected: true, ...encryptedValues };
  }
  return {
    ...getMetadata(row),
    isProtected: false,
    thumbnailFileName: row.thumbnailFileName,
    content: {
      title: row.title,
      entryDate,
      categoryId,
      mood: row.mood,
      weather: row.weather,
      body: row.body ?? '',
      tags: JSON.parse(row.tagsJson) as string[],
      photos: row.hasPhotos ? await readPhotos(connection, entryId) : [],
      pages: row.hasPages ? await readPages(connection, entryId) : [],
    },
  };
}
