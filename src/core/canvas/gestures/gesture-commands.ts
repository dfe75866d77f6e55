import type { Point } from '../canvas-types';
import { convertStageToPage, getPageProjection } from '../viewport';
import {
  ERASER_RADIUS,
  HIT_TOLERANCE,
  type GestureCommand,
  type GestureContext,
} from './gesture-types';

// These functions take points in stage coordinates.

export function createHitCommand(
  type: 'tap' | 'select',
  point: Point,
  context: GestureContext,
): GestureCommand {
  'worklet';
  const projection = getPageProjection(context.viewport, context.stageSize);
  const tolerance = HIT_TOLERANCE / projection.scale;
  return { type, point: convertStageToPage(point, projection), tolerance };
}

export function createEraseCommand(
  from: Point,
  to: Point,
  context: GestureContext,
): GestureCommand {
  'worklet';
  const projection = getPageProjection(context.viewport, context.stageSize);
  return {
    type: 'erase',
    segment: [convertStageToPage(from, projection), convertStageToPage(to, projection)],
    radius: ERASER_RADIUS / projection.scale,
  };
}
