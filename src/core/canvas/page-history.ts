import { LIMITS } from '../limits';
import type { CanvasPage } from './canvas-types';

/** Snapshots of one page, nearest last. They share their elements with each other. */
export interface PageHistory {
  readonly undoStack: readonly CanvasPage[];
  readonly redoStack: readonly CanvasPage[];
}

export interface HistoryStep {
  readonly page: CanvasPage;
  readonly history: PageHistory;
}

export const EMPTY_HISTORY: PageHistory = { undoStack: [], redoStack: [] };

export function recordChange(history: PageHistory, previousPage: CanvasPage): PageHistory {
  const undoStack = [...history.undoStack, previousPage].slice(-LIMITS.undoStepsPerPage);
  return { undoStack, redoStack: [] };
}

export function undoChange({ page, history }: HistoryStep): HistoryStep {
  const previousPage = history.undoStack.at(-1);
  if (previousPage === undefined) return { page, history };
  return {
    page: previousPage,
    history: { undoStack: history.undoStack.slice(0, -1), redoStack: [...history.redoStack, page] },
  };
}

export function redoChange({ page, history }: HistoryStep): HistoryStep {
  const nextPage = history.redoStack.at(-1);
  if (nextPage === undefined) return { page, history };
  return {
    page: nextPage,
    history: { undoStack: [...history.undoStack, page], redoStack: history.redoStack.slice(0, -1) },
  };
}
