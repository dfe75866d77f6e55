import { finishStroke } from './active-stroke';
import { createEraseCommand, createHitCommand } from './gesture-commands';
import {
  IDLE_GESTURE,
  type GestureCommand,
  type GestureContext,
  type GestureState,
  type GestureStep,
  type Pointer,
} from './gesture-types';

function getViewportCommands({ viewport }: GestureState): GestureCommand[] {
  'worklet';
  return viewport === null ? [] : [{ type: 'setViewport', viewport }];
}

function getFinalCommands(state: GestureState, context: GestureContext): GestureCommand[] {
  'worklet';
  const { startPoint } = state;
  switch (state.mode) {
    case 'idle':
      return [];
    case 'press':
      if (context.tool !== 'eraser') return [createHitCommand('tap', startPoint, context)];
      return [createEraseCommand(startPoint, startPoint, context), { type: 'commitErase' }];
    case 'draw':
      return finishStroke(state, context.time);
    case 'erase':
      return [{ type: 'commitErase' }];
    case 'transform':
    case 'handle':
      return [{ type: 'transform', transform: state.transform }];
    case 'viewport':
      return getViewportCommands(state);
  }
}

/** The gesture, and with it the undo step, ends when the last finger lifts. */
export function applyPointersUp(
  state: GestureState,
  changedPointers: readonly Pointer[],
  context: GestureContext,
): GestureStep {
  'worklet';
  const pointers = state.pointers.filter(
    (pointer) => !changedPointers.some(({ id }) => id === pointer.id),
  );
  if (pointers.length > 0) return { state: { ...state, pointers }, commands: [] };
  return { state: IDLE_GESTURE, commands: getFinalCommands(state, context) };
}

/** For touches that the system takes over, as in an edge swipe. The page stays as it was. */
export function cancelGesture(state: GestureState): GestureStep {
  'worklet';
  if (state.mode === 'erase') return { state: IDLE_GESTURE, commands: [{ type: 'cancelErase' }] };
  return { state: IDLE_GESTURE, commands: getViewportCommands(state) };
}
