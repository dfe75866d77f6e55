// Functions with the 'worklet' directive also run on the UI thread. A worklet is not hoisted, so
// each one is declared above its callers.
import type { ElementBox, Point, Rect } from './canvas-types';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** The result is at least 0 and less than 360. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  if (degrees > 0 && degrees < 360) return degrees;
  return ((degrees % 360) + 360) % 360;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getMidpoint(from: Point, to: Point): Point {
  'worklet';
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

/** Clockwise from the positive x axis. */
export function getDirectionDegrees(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function getCenter(rect: Rect): Point {
  'worklet';
  return [rect.x + rect.width / 2, rect.y + rect.height / 2];
}

/** Copies the box fields alone, so that a stroke's points are not sent to the UI thread. */
export function getBox({ x, y, width, height, rotation }: ElementBox): ElementBox {
  'worklet';
  return { x, y, width, height, rotation };
}

function rotateVector(x: number, y: number, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(convertToRadians(degrees));
  const sine = Math.sin(convertToRadians(degrees));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Local coordinates rotate with `box` and have their origin at its top-left corner. */
export function convertPageToLocal(point: Point, box: ElementBox): Point {
  'worklet';
  const center = getCenter(box);
  const offset = rotateVector(point[0] - center[0], point[1] - center[1], -box.rotation);
  return [offset[0] + box.width / 2, offset[1] + box.height / 2];
}

export function convertLocalToPage(point: Point, box: ElementBox): Point {
  'worklet';
  const center = getCenter(box);
  const offset = rotateVector(point[0] - box.width / 2, point[1] - box.height / 2, box.rotation);
  return [center[0] + offset[0], center[1] + offset[1]];
}

/** The page box of `localRect`, which is given in the local coordinates of `box`. */
export function convertLocalRectToBox(localRect: Rect, box: ElementBox): ElementBox {
  const { width, height } = localRect;
  if (box.rotation === 0) {
    return { x: box.x + localRect.x, y: box.y + localRect.y, width, height, rotation: 0 };
  }
  const [centerX, centerY] = convertLocalToPage(getCenter(localRect), box);
  return { x: centerX - width / 2, y: centerY - height / 2, width, height, rotation: box.rotation };
}

export function getCorners(box: ElementBox): Point[] {
  'worklet';
  return [
    convertLocalToPage([0, 0], box),
    convertLocalToPage([box.width, 0], box),
    convertLocalToPage([box.width, box.height], box),
    convertLocalToPage([0, box.height], box),
  ];
}

/** Returns `point` itself, up to rounding, when it is inside `box`. */
export function getNearestPointInBox(point: Point, box: ElementBox): Point {
  'worklet';
  const local = convertPageToLocal(point, box);
  return convertLocalToPage([clamp(local[0], 0, box.width), clamp(local[1], 0, box.height)], box);
}

export function isPointInBox(point: Point, box: ElementBox, margin: number): boolean {
  'worklet';
  const local = convertPageToLocal(point, box);
  const isWithinWidth = local[0] >= -margin && local[0] <= box.width + margin;
  return isWithinWidth && local[1] >= -margin && local[1] <= box.height + margin;
}

/** Whether all of `other` lies beyond one edge of `box`. */
function isBeyondAnEdge(other: ElementBox, box: ElementBox): boolean {
  'worklet';
  const corners = getCorners(other).map((corner) => convertPageToLocal(corner, box));
  return (
    corners.every((corner) => corner[0] < 0) ||
    corners.every((corner) => corner[0] > box.width) ||
    corners.every((corner) => corner[1] < 0) ||
    corners.every((corner) => corner[1] > box.height)
  );
}

/** The separating axis test for two rotated rectangles. */
export function doBoxesOverlap(first: ElementBox, second: ElementBox): boolean {
  'worklet';
  return !isBeyondAnEdge(first, second) && !isBeyondAnEdge(second, first);
}
