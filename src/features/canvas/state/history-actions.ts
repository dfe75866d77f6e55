import type { CanvasPage } from '@/core/canvas/canvas-types';
import {
  recordChange,
  redoChange,
  undoChange,
  type HistoryStep,
  type PageHistory,
} from '@/core/canvas/page-history';

import { getPageHistory, type EditorStore } from './editor-store';

function writePage(store: EditorStore, page: CanvasPage): void {
  const state = store.getState();
  if (page === state.page) return;
  const pages = state.pages.map((otherPage) => (otherPage.id === page.id ? page : otherPage));
  store.setState({ page, pages });
  store.session.updateContent({ pages });
}

function writeHistory(store: EditorStore, history: PageHistory): void {
  const { page, historyByPageId } = store.getState();
  store.setState({ historyByPageId: { ...historyByPageId, [page.id]: history } });
}

/** Passes `page` to the session at once. All calls until `commitEdit` make one undo step. */
export function continueEdit(store: EditorStore, page: CanvasPage): void {
  const state = store.getState();
  if (page === state.page) return;
  store.setState({ pageBeforeEdit: state.pageBeforeEdit ?? state.page });
  writePage(store, page);
}

export function commitEdit(store: EditorStore): void {
  const state = store.getState();
  const { pageBeforeEdit } = state;
  if (pageBeforeEdit === null) return;
  store.setState({ pageBeforeEdit: null });
  if (pageBeforeEdit !== state.page) {
    writeHistory(store, recordChange(getPageHistory(state), pageBeforeEdit));
  }
}

export function cancelEdit(store: EditorStore): void {
  const { pageBeforeEdit } = store.getState();
  if (pageBeforeEdit === null) return;
  store.setState({ pageBeforeEdit: null });
  writePage(store, pageBeforeEdit);
}

/** Replaces the visible page, as one undo step. */
export function applyEdit(store: EditorStore, page: CanvasPage): void {
  continueEdit(store, page);
  commitEdit(store);
}

function applyHistoryStep(store: EditorStore, takeStep: (from: HistoryStep) => HistoryStep): void {
  commitEdit(store);
  const state = store.getState();
  const { page, history } = takeStep({ page: state.page, history: getPageHistory(state) });
  writePage(store, page);
  writeHistory(store, history);
}

export function undoEdit(store: EditorStore): void {
  applyHistoryStep(store, undoChange);
}

export function redoEdit(store: EditorStore): void {
  applyHistoryStep(store, redoChange);
}
