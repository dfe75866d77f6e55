import { randomUUID } from 'node:crypto';

import type { CanvasPage, TextElement } from '@/core/canvas/canvas-types';
import { IDLE_GESTURE } from '@/core/canvas/gestures/gesture-types';
import { applyPointersDown } from '@/core/canvas/gestures/pointer-down';
import { applyPointersMove } from '@/core/canvas/gestures/pointer-move';
import { applyPointersUp } from '@/core/canvas/gestures/pointer-up';
import { isPageFull } from '@/core/canvas/page-elements';
import type { EditorSession, EditorState } from '@/core/editor/editor-types';
import {
  createEditorStore,
  getSelectedElement,
  type EditorStore,
} from '@/features/canvas/state/editor-store';
import { runGestureCommand } from '@/features/canvas/state/gesture-actions';

import { createTouchEvents, TEST_STAGE_SIZE, type TouchFrame } from './canvas-touch';

const STEP_FUNCTIONS = { down: applyPointersDown, move: applyPointersMove, up: applyPointersUp };

/** A monospace font that never wraps. */
function measureText({ text, fontSize }: TextElement) {
  const lines = text.split('\n');
  const characterCount = Math.max(...lines.map((line) => line.length));
  return { width: (characterCount * fontSize) / 2, height: lines.length * fontSize };
}

export function createSessionStore(
  session: Pick<EditorSession, 'getState' | 'updateContent'>,
): EditorStore {
  return createEditorStore({ session, createId: randomUUID, measureText });
}

/** A store on a session that only records its `updateContent` calls. */
export function createTestStore(...pages: CanvasPage[]): EditorStore {
  const state = { content: { pages } } as Partial<Record<'content', object>> as EditorState;
  return createSessionStore({ getState: () => state, updateContent: jest.fn() });
}

/** Runs a gesture through the state machine and applies its commands, without React. */
export function performGesture(
  store: EditorStore,
  frames: readonly TouchFrame[],
  { startTime = 0, eventIntervalMs = 10 } = {},
): void {
  let gesture = IDLE_GESTURE;
  for (const [index, { type, pointers }] of createTouchEvents(frames).entries()) {
    const state = store.getState();
    const step = STEP_FUNCTIONS[type](gesture, pointers, {
      tool: state.tool,
      isPageFull: isPageFull(state.page),
      stageSize: TEST_STAGE_SIZE,
      viewport: state.viewport,
      selectedBox: getSelectedElement(state),
      time: startTime + index * eventIntervalMs,
    });
    gesture = step.state;
    step.commands.forEach((command) => runGestureCommand(store, command));
  }
}

export function getElements(store: EditorStore) {
  return store.getState().page.elements;
}
