import type { ElementBox, Point, Size } from '../canvas-types';
import { clamp, convertLocalToPage, getDistance, isPointInBox } from '../geometry';
import { convertPageToStage, convertStageToPage, type PageProjection } from '../viewport';

/** In stage coordinates. */
export const HANDLE_RADIUS = 14;
export const SELECTION_FRAME_MARGIN = 4;
const HANDLE_TOUCH_RADIUS = 24;
const HANDLE_CORNER_OFFSET = 8;

/** At the bottom-right corner of `box`, but always within reach on the stage. */
export function getHandlePosition(
  box: ElementBox,
  projection: PageProjection,
  stageSize: Size,
): Point {
  'worklet';
  const offset = HANDLE_CORNER_OFFSET / projection.scale;
  const corner = convertLocalToPage([box.width + offset, box.height + offset], box);
  const [x, y] = convertPageToStage(corner, projection);
  return [
    clamp(x, HANDLE_RADIUS, stageSize.width - HANDLE_RADIUS),
    clamp(y, HANDLE_RADIUS, stageSize.height - HANDLE_RADIUS),
  ];
}

export function isPointOnHandle(
  stagePoint: Point,
  box: ElementBox,
  projection: PageProjection,
  stageSize: Size,
): boolean {
  'worklet';
  // Inside the box only the visible circle counts, so a small element can still be dragged.
  const isInsideBox = isPointInBox(convertStageToPage(stagePoint, projection), box, 0);
  const radius = isInsideBox ? HANDLE_RADIUS : HANDLE_TOUCH_RADIUS;
  return getDistance(stagePoint, getHandlePosition(box, projection, stageSize)) <= radius;
}
