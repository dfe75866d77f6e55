import type { CanvasElement, CanvasPage, PaperBackground } from '@/core/canvas/canvas-types';
import type { EntryMetadata } from '@/core/entries/entry-types';

import {
  mapElementToColumns,
  mapRowToElement,
  type CanvasElementRow,
} from './canvas-element-mapper';
import type { SqlConnection } from './sql-connection';
import { insertRows, JSON_LIST } from './sql-statements';

interface CanvasPageRow {
  readonly id: string;
  readonly background: PaperBackground;
  readonly elementsRevision: string;
}

const COPIED_COLUMNS = `pageId, zIndex, id, type, x, y, width, height, rotation, text, fontSize,
  color, photoId, strokeWidth, strokeStartIndexes, strokePoints`;

// Pages are immutable, so one `elements` array always has the same content. Each array gets a
// random revision, which is stored with its page; a page with an equal revision is not rewritten.
const revisionByElements = new WeakMap<readonly CanvasElement[], string>();

function getElementsRevision({ elements }: CanvasPage, createId: () => string): string {
  const revision = revisionByElements.get(elements) ?? createId();
  revisionByElements.set(elements, revision);
  return revision;
}

function selectPageRows(connection: SqlConnection, entryId: string): Promise<CanvasPageRow[]> {
  return connection.selectRows<CanvasPageRow>(
    'SELECT id, background, elementsRevision FROM CanvasPage WHERE entryId = ? ORDER BY pageIndex',
    [entryId],
  );
}

export async function readPages(connection: SqlConnection, entryId: string): Promise<CanvasPage[]> {
  const pages: CanvasPage[] = [];
  for (const { id, background, elementsRevision } of await selectPageRows(connection, entryId)) {
    const elementRows = await connection.selectRows<CanvasElementRow>(
      'SELECT * FROM CanvasElement WHERE entryId = ? AND pageId = ? ORDER BY zIndex',
      [entryId, id],
    );
    const elements = elementRows.map(mapRowToElement);
    revisionByElements.set(elements, elementsRevision);
    pages.push({ id, background, elements });
  }
  return pages;
}

function hasCurrentRevision(page: CanvasPage, pageRows: readonly CanvasPageRow[]): boolean {
  const revision = revisionByElements.get(page.elements);
  return pageRows.some((row) => row.id === page.id && row.elementsRevision === revision);
}

function insertElements(
  connection: SqlConnection,
  entryId: string,
  page: CanvasPage,
): Promise<void> {
  const elementRows = page.elements.map((element, zIndex) => ({
    entryId,
    pageId: page.id,
    zIndex,
    ...mapElementToColumns(element),
  }));
  return insertRows(connection, 'CanvasElement', elementRows);
}

function copySourceElements(
  connection: SqlConnection,
  { id: draftId, sourceEntryId }: EntryMetadata,
  page: CanvasPage,
): Promise<void> {
  return connection.runStatement(
    `INSERT INTO CanvasElement (entryId, ${COPIED_COLUMNS})
     SELECT ?, ${COPIED_COLUMNS} FROM CanvasElement WHERE entryId = ? AND pageId = ?`,
    [draftId, sourceEntryId, page.id],
  );
}

/** Serializes changed pages only. A page that a draft shares with its source is copied in SQL. */
export async function writePages(
  connection: SqlConnection,
  entry: EntryMetadata,
  pages: readonly CanvasPage[],
  createId: () => string,
): Promise<void> {
  const { id: entryId, sourceEntryId } = entry;
  const storedRows = await selectPageRows(connection, entryId);
  const isStored = (page: CanvasPage): boolean => hasCurrentRevision(page, storedRows);

  // Deleting a removed or changed page cascades to its elements.
  await connection.runStatement(
    `DELETE FROM CanvasPage WHERE entryId = ? AND id NOT IN ${JSON_LIST}`,
    [entryId, JSON.stringify(pages.filter(isStored).map((page) => page.id))],
  );
  const pageRows = pages.map((page, pageIndex) => ({
    entryId,
    id: page.id,
    pageIndex,
    background: page.background,
    elementsRevision: getElementsRevision(page, createId),
  }));
  await insertRows(
    connection,
    'CanvasPage',
    pageRows,
    'ON CONFLICT DO UPDATE SET pageIndex = excluded.pageIndex, background = excluded.background',
  );
  const sourceRows = sourceEntryId ? await selectPageRows(connection, sourceEntryId) : [];
  for (const page of pages.filter((candidate) => !isStored(candidate))) {
    if (hasCurrentRevision(page, sourceRows)) await copySourceElements(connection, entry, page);
    else await insertElements(connection, entryId, page);
  }
}
