import type { Point } from '@/core/canvas/canvas-types';
import type { GestureCommand } from '@/core/canvas/gestures/gesture-types';
import { findElementAtPoint } from '@/core/canvas/hit-testing';
import { assertPageHasCapacity } from '@/core/canvas/page-elements';

import type { EditorStore } from './editor-store';
import { selectElement, transformSelection } from './element-actions';
import { cancelEdit, commitEdit } from './history-actions';
import { addStroke, eraseAlongSegment } from './ink-actions';
import { startNewText, startTextEdit } from './text-actions';

function selectAtPoint(store: EditorStore, point: Point, tolerance: number): void {
  const element = findElementAtPoint(store.getState().page.elements, point, tolerance);
  selectElement(store, element?.id ?? null);
}

function applyTap(store: EditorStore, point: Point, tolerance: number): void {
  const { page, tool, selectedElementId } = store.getState();
  const element = findElementAtPoint(page.elements, point, tolerance);
  if (element?.type === 'text' && (tool === 'text' || element.id === selectedElementId)) {
    startTextEdit(store, element);
  } else if (tool === 'text') {
    startNewText(store, point);
  } else {
    selectElement(store, element?.id ?? null);
  }
}

export function runGestureCommand(store: EditorStore, command: GestureCommand): void {
  switch (command.type) {
    case 'tap':
      return applyTap(store, command.point, command.tolerance);
    case 'select':
      return selectAtPoint(store, command.point, command.tolerance);
    case 'addStroke':
      addStroke(store, command.stroke);
      // Reports a full page as soon as it fills, before the next stroke is attempted.
      return assertPageHasCapacity(store.getState().page);
    case 'refuseStroke':
      return assertPageHasCapacity(store.getState().page);
    case 'erase':
      return eraseAlongSegment(store, command.segment, command.radius);
    case 'commitErase':
      return commitEdit(store);
    case 'cancelErase':
      return cancelEdit(store);
    case 'transform':
      return transformSelection(store, command.transform);
    case 'setViewport':
      return store.setState({ viewport: command.viewport });
  }
}
