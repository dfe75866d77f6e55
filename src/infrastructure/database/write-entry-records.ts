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
import {
  deleteChildRows,
  insertRows,
  JSON_LIST,
  selectValues,
  type SqlRow,
} from './sql-statements';
import { insertTagLinks, type TagLink } from './tag-rows';

/** A protected record has empty content, so writing it removes all of its plaintext rows. */
function getStoredContent(record: EntryRecord): EntryContent {
  return record.isProtected
    ? createEmptyContent(record.entryDate, record.categoryId)
    : record.content;
}

function mapEntryRow(record: EntryRecord, existingCategoryIds: ReadonlySet<string | null>): SqlRow {
  const content = getStoredContent(record);
  return {
    ...getMetadata(record),
    entryDate: content.entryDate,
    // The category may have been deleted while the entry was open in the editor.
    categoryId: existingCategoryIds.has(content.categoryId) ? content.categoryId : null,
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
}

function mapSearchTextRows(record: EntryRecord): SqlRow[] {
  if (record.isProtected || record.status === 'draft') return [];
  const { entryDate, body, pages } = record.content;
  // A search term contains no whitespace, so each distinct word needs to be stored only once.
  const words = foldText([body, ...getCanvasTexts(pages)].join('\n')).split(/\s+/);
  const foldedText = [...new Set(words)].join(' ');
  if (isBlank(foldedText)) return [];
  return [{ entryId: record.id, entryDate, createdAt: record.createdAt, foldedText }];
}

function mapTagLinks(record: EntryRecord): TagLink[] {
  const { tags } = getStoredContent(record);
  return tags.map((name, sortOrder) => ({ entryId: record.id, name, sortOrder }));
}

function mapPhotoRows(record: EntryRecord): SqlRow[] {
  const { photos } = getStoredContent(record);
  return photos.map(({ id, fileName, format, width, height }, sortOrder) => ({
    entryId: record.id,
    id,
    filePath: fileName,
    format,
    width,
    height,
    sortOrder,
  }));
}

function listFileNames(record: EntryRecord): readonly string[] {
  if (record.isProtected) return record.fileNames;
  const photoFileNames = record.content.photos.map((photo) => photo.fileName);
  return record.thumbnailFileName ? [...photoFileNames, record.thumbnailFileName] : photoFileNames;
}

function mapFileReferenceRows(record: EntryRecord): SqlRow[] {
  return [...new Set(listFileNames(record))].map((fileName) => ({ entryId: record.id, fileName }));
}

async function upsertEntryRows(
  connection: SqlConnection,
  records: readonly EntryRecord[],
): Promise<void> {
  const categoryIds = await selectValues<string>(
    connection,
    `SELECT id AS value FROM Category WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(records.map((record) => getStoredContent(record).categoryId))],
  );
  const existingCategoryIds = new Set(categoryIds);
  const rows = records.map((record) => mapEntryRow(record, existingCategoryIds));
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await insertRows(
    connection,
    'Entry',
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
  );
}

async function writeCanvases(
  connection: SqlConnection,
  records: readonly EntryRecord[],
  createId: () => string,
): Promise<void> {
  const idsWithoutPages: string[] = [];
  for (const record of records) {
    const { pages } = getStoredContent(record);
    if (pages.length === 0) idsWithoutPages.push(record.id);
    else await writePages(connection, record, pages, createId);
  }
  await deleteChildRows(connection, 'CanvasPage', idsWithoutPages);
}

/**
 * Inserts or replaces entries and their child rows. Call it inside a transaction. Apart from
 * canvas pages, the number of statements does not grow with the number of records.
 */
export async function writeEntryRecords(
  connection: SqlConnection,
  records: readonly EntryRecord[],
  createId: () => string,
): Promise<void> {
  if (records.length === 0) return;
  const entryIds = records.map(({ id }) => id);
  await upsertEntryRows(connection, records);
  for (const table of ['EntryText', 'EntryTag', 'Photo', 'FileReference']) {
    await deleteChildRows(connection, table, entryIds);
  }
  await insertRows(connection, 'EntryText', records.flatMap(mapSearchTextRows));
  await insertTagLinks(connection, records.flatMap(mapTagLinks), createId);
  await insertRows(connection, 'Photo', records.flatMap(mapPhotoRows));
  await insertRows(connection, 'FileReference', records.flatMap(mapFileReferenceRows));
  await writeCanvases(connection, records, createId);
}
