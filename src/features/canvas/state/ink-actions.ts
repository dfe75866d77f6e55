import { PAGE_HEIGHT, PAGE_WIDTH, type Point } from '@/core/canvas/canvas-types';
import { eraseStrokes } from '@/core/canvas/eraser';
import type { FinishedStroke } from '@/core/canvas/gestures/gesture-types';
import { upsertElement } from '@/core/canvas/page-elements';
import type { Segment } from '@/core/canvas/segment-distance';
import { canJoinStroke, createStrokeElement, getStrokes } from '@/core/canvas/stroke-elements';

import type { EditorStore } from './editor-store';
import { applyEdit, continueEdit } from './history-actions';

function isPointOnPage([x, y]: Point): boolean {
  return x >= 0 && x <= PAGE_WIDTH && y >= 0 && y <= PAGE_HEIGHT;
}

export function addStroke(
  store: EditorStore,
  { points, startTime, endTime }: FinishedStroke,
): void {
  if (!points.some(isPointOnPage)) return;
  const { page, pen, lastStroke } = store.getState();
  const frontElement = page.elements.at(-1);
  // Identity fails after any other edit of the group, so a moved group is never joined.
  const isJoining =
    frontElement?.type === 'stroke' &&
    frontElement === lastStroke?.element &&
    canJoinStroke(frontElement, points, pen, startTime - lastStroke.endTime);
  const element = isJoining
    ? createStrokeElement(frontElement.id, [...getStrokes(frontElement), points], pen)
    : createStrokeElement(store.createId(), [points], pen);
  applyEdit(store, upsertElement(page, element));
  store.setState({ lastStroke: { element, endTime } });
}

/** The caller commits or cancels the edit when the gesture ends. */
export function eraseAlongSegment(store: EditorStore, segment: Segment, radius: number): void {
  continueEdit(store, eraseStrokes(store.getState().page, segment, radius));
}
