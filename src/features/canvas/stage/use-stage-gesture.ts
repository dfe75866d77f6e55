import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Size } from '@/core/canvas/canvas-types';
import { transformBox } from '@/core/canvas/element-transform';
import type {
  GestureCommand,
  GestureContext,
  GestureStep,
} from '@/core/canvas/gestures/gesture-types';
import { applyPointersDown } from '@/core/canvas/gestures/pointer-down';
import { applyPointersMove } from '@/core/canvas/gestures/pointer-move';
import { applyPointersUp, cancelGesture } from '@/core/canvas/gestures/pointer-up';
import { isPageFull } from '@/core/canvas/page-elements';

import { tryEdit, useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedElement } from '../state/editor-store';
import { runGestureCommand } from '../state/gesture-actions';
import { createStageSelection, type StageValues } from './stage-values';

/** Shows a command's result at once, without waiting for the JavaScript thread. */
function previewCommand({ selection, pendingPaths }: StageValues, command: GestureCommand): void {
  'worklet';
  const currentSelection = selection.get();
  if (command.type === 'addStroke') {
    pendingPaths.set(pendingPaths.get().concat([command.pathData]));
  } else if (command.type === 'select') {
    selection.set(null);
  } else if (command.type === 'transform' && currentSelection !== null) {
    const box = transformBox(currentSelection.box, command.transform);
    selection.set({ ...currentSelection, box });
  }
}

function applyStep(
  values: StageValues,
  { state, commands }: GestureStep,
  runCommand: (command: GestureCommand) => void,
): void {
  'worklet';
  values.gesture.set(state);
  if (state.viewport !== null) values.viewport.set(state.viewport);
  for (const command of commands) {
    previewCommand(values, command);
    scheduleOnRN(runCommand, command);
  }
}

function removeOldestPendingPath({ pendingPaths }: StageValues): void {
  'worklet';
  pendingPaths.set(pendingPaths.get().slice(1));
}

/** Waits two frames for the page's new picture. Ink that shows twice meanwhile looks the same. */
function releasePendingPath(values: StageValues): void {
  requestAnimationFrame(() =>
    requestAnimationFrame(() => scheduleOnUI(removeOldestPendingPath, values)),
  );
}

export function useStageGesture(values: StageValues, stageSize: Size): PanGesture {
  const store = useEditorStore();
  const tool = useEditorState((state) => state.tool);
  const isFull = useEditorState((state) => isPageFull(state.page));
  const isEditingText = useEditorState((state) => state.textEdit !== null);
  const { gesture, viewport, selection } = values;

  const runCommand = (command: GestureCommand): void => {
    if (command.type === 'addStroke') releasePendingPath(values);
    const previousElement = getSelectedElement(store.getState());
    tryEdit(() => runGestureCommand(store, command));
    // No render corrects the preview of a command that changed nothing, such as a pinch of text
    // that is already at its smallest size.
    const wasPreviewed = command.type === 'select' || command.type === 'transform';
    if (wasPreviewed && getSelectedElement(store.getState()) === previousElement) {
      selection.set(createStageSelection(previousElement));
    }
  };

  const getContext = (): GestureContext => {
    'worklet';
    const selectedBox = selection.get()?.box ?? null;
    const time = Date.now();
    return { tool, isPageFull: isFull, stageSize, viewport: viewport.get(), selectedBox, time };
  };

  const cancel = (): void => {
    'worklet';
    applyStep(values, cancelGesture(gesture.get()), runCommand);
  };

  // Raw touch events have no activation threshold, so ink starts at the touch-down point, and one
  // state machine sees every finger. The pan has no `minDistance`: on iOS, with any activation
  // criterion, each new finger raises the recognizer's minimum touch count to 20.
  return usePanGesture({
    testID: 'canvas-gesture',
    // On Android, touches reach this gesture through the transparent text editing layer.
    enabled: !isEditingText,
    onTouchesDown: ({ changedTouches }) => {
      'worklet';
      applyStep(values, applyPointersDown(gesture.get(), changedTouches, getContext()), runCommand);
    },
    onTouchesMove: ({ changedTouches }) => {
      'worklet';
      applyStep(values, applyPointersMove(gesture.get(), changedTouches, getContext()), runCommand);
    },
    onTouchesUp: ({ changedTouches }) => {
      'worklet';
      applyStep(values, applyPointersUp(gesture.get(), changedTouches, getContext()), runCommand);
    },
    onTouchesCancel: cancel,
  });
}
