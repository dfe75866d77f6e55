import { getPageProjection } from '../viewport';
import { finishStroke, startStroke } from './active-stroke';
import {
  IDLE_GESTURE,
  type GestureContext,
  type GestureState,
  type GestureStep,
  type Pointer,
} from './gesture-types';
import { isPointOnHandle } from './selection-handle';

/** Until a stroke passes both, a second finger means that the user meant to zoom. */
const CANCEL_WINDOW_MILLISECONDS = 500;
const CANCEL_TRAVEL_DISTANCE = 48;

function startGesture(pointer: Pointer, context: GestureContext): GestureStep {
  'worklet';
  const { tool, selectedBox, stageSize } = context;
  const projection = getPageProjection(context.viewport, stageSize);
  const state: GestureState = {
    ...IDLE_GESTURE,
    pointers: [pointer],
    startPoint: [pointer.x, pointer.y],
    startTime: context.time,
  };
  if (tool === 'pen' && context.isPageFull) return { state, commands: [{ type: 'refuseStroke' }] };
  if (tool === 'pen') {
    const stroke = startStroke(state.startPoint, projection);
    return { state: { ...state, mode: 'draw', stroke }, commands: [] };
  }
  const isOnHandle =
    selectedBox !== null && isPointOnHandle(state.startPoint, selectedBox, projection, stageSize);
  return { state: { ...state, mode: isOnHandle ? 'handle' : 'press' }, commands: [] };
}

function addPointer(state: GestureState, pointer: Pointer, context: GestureContext): GestureStep {
  'worklet';
  const isTransforming = state.mode === 'transform' || context.selectedBox !== null;
  const nextState: GestureState = {
    ...state,
    mode: isTransforming ? 'transform' : 'viewport',
    pointers: state.pointers.concat([pointer]),
    stroke: null,
  };
  const hasJustBegun =
    context.time - state.startTime < CANCEL_WINDOW_MILLISECONDS ||
    state.travelDistance < CANCEL_TRAVEL_DISTANCE;
  if (state.mode === 'erase') {
    return { state: nextState, commands: [{ type: hasJustBegun ? 'cancelErase' : 'commitErase' }] };
  }
  return { state: nextState, commands: hasJustBegun ? [] : finishStroke(state, context.time) };
}

export function applyPointersDown(
  state: GestureState,
  changedPointers: readonly Pointer[],
  context: GestureContext,
): GestureStep {
  'worklet';
  let step: GestureStep = { state, commands: [] };
  for (const pointer of changedPointers) {
    const isFirstPointer = step.state.pointers.length === 0;
    const nextStep = isFirstPointer
      ? startGesture(pointer, context)
      : addPointer(step.state, pointer, context);
    step = { state: nextStep.state, commands: step.commands.concat(nextStep.commands) };
  }
  return step;
}
