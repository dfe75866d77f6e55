import { LIMITS } from '../../limits';
import type { Point } from '../canvas-types';
import type { ElementTransform } from '../element-transform';
import {
  getCenter,
  getDirectionDegrees,
  getDistance,
  getMidpoint,
  isPointInBox,
} from '../geometry';
import type { Segment } from '../segment-distance';
import {
  convertPageToStage,
  convertStageToPage,
  getPageProjection,
  moveViewport,
} from '../viewport';
import { extendStroke, finishStroke, startStroke } from './active-stroke';
import { createEraseCommand, createHitCommand } from './gesture-commands';
import {
  HIT_TOLERANCE,
  TAP_SLOP,
  type GestureContext,
  type GestureState,
  type GestureStep,
  type Pointer,
} from './gesture-types';

/** The line between the first two fingers, before and after an event. One finger is both ends. */
interface Movement {
  readonly before: Segment;
  readonly after: Segment;
}

/** In stage coordinates. A shorter line has no reliable length or direction. */
const MIN_SPAN = 4;

function getSpan(pointers: readonly Pointer[]): Segment {
  'worklet';
  const first = pointers[0] ?? { x: 0, y: 0 };
  const second = pointers[1] ?? first;
  return [
    [first.x, first.y],
    [second.x, second.y],
  ];
}

function getScaleAndRotation({ before, after }: Movement): { scale: number; degrees: number } {
  'worklet';
  const lengthBefore = getDistance(before[0], before[1]);
  const lengthAfter = getDistance(after[0], after[1]);
  if (Math.min(lengthBefore, lengthAfter) < MIN_SPAN) return { scale: 1, degrees: 0 };
  const degrees =
    getDirectionDegrees(after[0], after[1]) - getDirectionDegrees(before[0], before[1]);
  return { scale: lengthAfter / lengthBefore, degrees };
}

function addScaleAndRotation(transform: ElementTransform, movement: Movement): ElementTransform {
  'worklet';
  const { scale, degrees } = getScaleAndRotation(movement);
  return {
    ...transform,
    scale: transform.scale * scale,
    rotationDegrees: transform.rotationDegrees + degrees,
  };
}

function movePen(state: GestureState, point: Point, context: GestureContext): GestureStep {
  'worklet';
  if (state.stroke === null) return { state, commands: [] };
  const projection = getPageProjection(context.viewport, context.stageSize);
  const stroke = extendStroke(state.stroke, point, projection);
  const nextState = { ...state, stroke };
  if (stroke.points.length < LIMITS.pointsPerElement) return { state: nextState, commands: [] };
  return {
    state: { ...state, stroke: startStroke(point, projection) },
    commands: finishStroke(nextState, context.time),
  };
}

function moveSelection(
  state: GestureState,
  movement: Movement,
  context: GestureContext,
): GestureState {
  'worklet';
  const { scale } = getPageProjection(context.viewport, context.stageSize);
  const from = getMidpoint(movement.before[0], movement.before[1]);
  const to = getMidpoint(movement.after[0], movement.after[1]);
  const transform = {
    ...addScaleAndRotation(state.transform, movement),
    translateX: state.transform.translateX + (to[0] - from[0]) / scale,
    translateY: state.transform.translateY + (to[1] - from[1]) / scale,
  };
  return { ...state, transform };
}

/** The handle acts as one finger of a pinch whose other finger rests on the element's centre. */
function moveHandle(
  state: GestureState,
  movement: Movement,
  context: GestureContext,
): GestureState {
  'worklet';
  if (context.selectedBox === null) return state;
  const projection = getPageProjection(context.viewport, context.stageSize);
  const center = convertPageToStage(getCenter(context.selectedBox), projection);
  const transform = addScaleAndRotation(state.transform, {
    before: [center, movement.before[0]],
    after: [center, movement.after[0]],
  });
  return { ...state, transform };
}

function movePage(state: GestureState, movement: Movement, context: GestureContext): GestureState {
  'worklet';
  const viewport = moveViewport(state.viewport ?? context.viewport, context.stageSize, {
    from: getMidpoint(movement.before[0], movement.before[1]),
    to: getMidpoint(movement.after[0], movement.after[1]),
    zoomFactor: getScaleAndRotation(movement).scale,
  });
  return { ...state, viewport };
}

/** Once the press is no longer a tap, the whole movement since touch-down applies. */
function movePress(state: GestureState, point: Point, context: GestureContext): GestureStep {
  'worklet';
  const { startPoint } = state;
  if (getDistance(startPoint, point) < TAP_SLOP) return { state, commands: [] };
  if (context.tool === 'eraser') {
    const commands = [createEraseCommand(startPoint, point, context)];
    return { state: { ...state, mode: 'erase' }, commands };
  }
  const movement: Movement = { before: [startPoint, startPoint], after: [point, point] };
  if (context.tool !== 'select') {
    return { state: movePage({ ...state, mode: 'viewport' }, movement, context), commands: [] };
  }
  const projection = getPageProjection(context.viewport, context.stageSize);
  const pagePoint = convertStageToPage(startPoint, projection);
  const isOnSelection =
    context.selectedBox !== null &&
    isPointInBox(pagePoint, context.selectedBox, HIT_TOLERANCE / projection.scale);
  return {
    state: moveSelection({ ...state, mode: 'transform' }, movement, context),
    commands: isOnSelection ? [] : [createHitCommand('select', startPoint, context)],
  };
}

export function applyPointersMove(
  previousState: GestureState,
  changedPointers: readonly Pointer[],
  context: GestureContext,
): GestureStep {
  'worklet';
  const pointers = previousState.pointers.map(
    (pointer) => changedPointers.find(({ id }) => id === pointer.id) ?? pointer,
  );
  const movement = { before: getSpan(previousState.pointers), after: getSpan(pointers) };
  const [from, to] = [movement.before[0], movement.after[0]];
  const travelDistance = previousState.travelDistance + getDistance(from, to);
  const state = { ...previousState, pointers, travelDistance };

  switch (state.mode) {
    case 'idle':
      return { state, commands: [] };
    case 'press':
      return movePress(state, to, context);
    case 'draw':
      return movePen(state, to, context);
    case 'erase':
      return { state, commands: [createEraseCommand(from, to, context)] };
    case 'transform':
      return { state: moveSelection(state, movement, context), commands: [] };
    case 'handle':
      return { state: moveHandle(state, movement, context), commands: [] };
    case 'viewport':
      return { state: movePage(state, movement, context), commands: [] };
  }
}
