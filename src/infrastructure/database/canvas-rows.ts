import type { CanvasElement, CanvasPage, PaperBackground } from '@/core/canvas/canvas-types';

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

/** Rewrites the elements of changed pages only. */
export async function writePages(
  connection: SqlConnection,
  entryId: string,
  pages: readonly CanvasPage[],
  createId: () => string,
): Promise<void> {
  const storedRows = await selectPageRows(connection, entryId);
  if (storedRows.length === 0 && pages.length === 0) return;
  const isStored = (page: CanvasPage): boolean =>
    storedRows.some(
      (row) => row.id === page.id && row.elementsRevision === getElementsRevision(page, createId),
    );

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
  for (const page of pages.filter((candidate) => !isStored(candidate))) {
    const elementRows = page.elements.map((element, zIndex) => ({
      entryId,
      pageId: page.id,
      zIndex,
      ...mapElementToColumns(element),
    }));
    await insertRows(connection, 'CanvasElement', elementRows);
  }
}
