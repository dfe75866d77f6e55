import {
  createEmptyContent,
  getCanvasTexts,
  getExcerpt,
  getVisualKind,
} from '@/core/entries/entry-content';
import type { EntryRecord } from '@/core/entries/entry-repository';
import type { EntryContent } from '@/core/entries/entry-types';
import { getMetadata } from '@/core/entries/record-codec';
import { foldText } from '@/core/text/fold-text';
import { isBlank } from '@/core/text/text-input';

import { writePages } from './canvas-rows';
import type { SqlConnection } from './sql-connection';
import { insertRows, selectValues } from './sql-statements';
import { writeTagLinks } from './tag-rows';

async function writeEntryRow(
  connection: SqlConnection,
  record: EntryRecord,
  content: EntryContent,
): Promise<void> {
  // The category may have been deleted while the entry was open in the editor.
  const [categoryId = null] = await selectValues<string>(
    connection,
    'SELECT id AS value FROM Category WHERE id = ?',
    [content.categoryId],
  );
  const row = {
    ...getMetadata(record),
    entryDate: content.entryDate,
    categoryId,
    isProtected: Number(record.isProtected),
    title: content.title,
    mood: content.mood,
    weather: content.weather,
    body: content.body || null,
    excerpt: getExcerpt(content),
    visualKind: getVisualKind(content),
    foldedTitleAndTags: foldText([content.title, ...content.tags].join('\n')),
    thumbnailFileName: record.isProtected ? null : record.thumbnailFileName,
    nonce: record.isProtected ? record.nonce : null,
    cipherPayload: record.isProtected ? record.cipherPayload : null,
  };
  const assignments = Object.keys(row)
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await insertRows(
    connection,
    'Entry',
    [row],
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
  );
}

async function writeSearchText(
  connection: SqlConnection,
  { id: entryId, status, createdAt }: EntryRecord,
  { entryDate, body, pages }: EntryContent,
): Promise<void> {
  await connection.runStatement('DELETE FROM EntryText WHERE entryId = ?', [entryId]);
  if (status === 'draft') return;
  const foldedText = foldText([body, ...getCanvasTexts(pages)].join('\n'));
  if (isBlank(foldedText)) return;
  await insertRows(connection, 'EntryText', [{ entryId, entryDate, createdAt, foldedText }]);
}

async function writePhotos(
  connection: SqlConnection,
  entryId: string,
  { photos }: EntryContent,
): Promise<void> {
  await connection.runStatement('DELETE FROM Photo WHERE entryId = ?', [entryId]);
  const rows = photos.map(({ id, fileName, format, width, height }, sortOrder) => ({
    entryId,
    id,
    filePath: fileName,
    format,
    width,
    height,
    sortOrder,
  }));
  await insertRows(connection, 'Photo', rows);
}

function listFileNames(record: EntryRecord): readonly string[] {
  if (record.isProtected) return record.fileNames;
  const photoFileNames = record.content.photos.map((photo) => photo.fileName);
  return record.thumbnailFileName ? [...photoFileNames, record.thumbnailFileName] : photoFileNames;
}

async function writeFileReferences(connection: SqlConnection, record: EntryRecord): Promise<void> {
  await connection.runStatement('DELETE FROM FileReference WHERE entryId = ?', [record.id]);
  const rows = listFileNames(record).map((fileName) => ({ entryId: record.id, fileName }));
  await insertRows(connection, 'FileReference', rows, 'ON CONFLICT DO NOTHING');
}

/** Inserts or replaces an entry and its child rows. Call it inside a transaction. */
export async function writeEntryRecord(
  connection: SqlConnection,
  record: EntryRecord,
  createId: () => string,
): Promise<void> {
  // Writing empty content for a protected entry removes all of its plaintext rows.
  const content = record.isProtected
    ? createEmptyContent(record.entryDate, record.categoryId)
    : record.content;
  await writeEntryRow(connection, record, content);
  await writeSearchText(connection, record, content);
  await writeTagLinks(connection, record.id, content.tags, createId);
  await writePhotos(connection, record.id, content);
  await writePages(connection, record, content.pages, createId);
  await writeFileReferences(connection, record);
}
