import { PAGE_LIMIT_MESSAGE } from '@/core/canvas/canvas-limits';
import type { CanvasPage, PaperBackground } from '@/core/canvas/canvas-types';
import { moveItem } from '@/core/canvas/move-item';
import { FITTED_VIEWPORT } from '@/core/canvas/viewport';
import { InvalidInputError } from '@/core/errors';
import { LIMITS } from '@/core/limits';

import { createEmptyPage, type EditorStore } from './editor-store';
import { applyEdit, commitEdit } from './history-actions';

export function showPage(store: EditorStore, pageId: string): void {
  commitEdit(store);
  const state = store.getState();
  const page = state.pages.find(({ id }) => id === pageId);
  if (page === undefined || page === state.page) return;
  store.setState({ page, selectedElementId: null, textEdit: null, viewport: FITTED_VIEWPORT });
}

function writePages(store: EditorStore, pages: readonly CanvasPage[], visiblePageId: string): void {
  store.setState({ pages });
  showPage(store, visiblePageId);
  store.session.updateContent({ pages });
}

/** Appends a page with the visible page's paper, and shows it. */
export function addPage(store: EditorStore): void {
  const { pages, page, tool } = store.getState();
  if (pages.length >= LIMITS.pagesPerEntry) throw new InvalidInputError(PAGE_LIMIT_MESSAGE);
  const newPage = createEmptyPage(store.createId(), page.background);
  writePages(store, [...pages, newPage], newPage.id);
  // An empty page has nothing to select or erase.
  if (tool === 'select' || tool === 'eraser') store.setState({ tool: 'pen' });
}

/** Deleting the only page leaves an empty one. */
export function deletePage(store: EditorStore, pageId: string): void {
  const { pages, page } = store.getState();
  const pageIndex = pages.findIndex(({ id }) => id === pageId);
  const neighbor =
    pages[pageIndex + 1] ?? pages[pageIndex - 1] ?? createEmptyPage(store.createId());
  const remainingPages = pages.length > 1 ? pages.filter(({ id }) => id !== pageId) : [neighbor];
  writePages(store, remainingPages, page.id === pageId ? neighbor.id : page.id);
}

export function movePage(store: EditorStore, pageId: string, toIndex: number): void {
  const { pages } = store.getState();
  const fromIndex = pages.findIndex(({ id }) => id === pageId);
  const movedPages = moveItem(pages, fromIndex, toIndex);
  if (movedPages !== pages) writePages(store, movedPages, pageId);
}

export function setPaper(store: EditorStore, background: PaperBackground): void {
  const { page } = store.getState();
  if (background !== page.background) applyEdit(store, { ...page, background });
}
