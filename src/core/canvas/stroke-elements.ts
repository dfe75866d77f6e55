import { LIMITS } from '../limits';
import { MIN_ELEMENT_SIZE } from './canvas-limits';
import type { Pen, Point, Rect, StrokeElement } from './canvas-types';
import { constrainBox, IDENTITY_TRANSFORM, transformBox } from './element-transform';
import { convertLocalRectToBox, convertPageToLocal } from './geometry';
import { isPolylineNearSegment, type Segment } from './segment-distance';

export type Stroke = readonly Point[];

const GROUP_MAX_GAP_MILLISECONDS = 1500;
const GROUP_MAX_DISTANCE = 60;

type StrokeData = Pick<StrokeElement, 'strokePoints' | 'strokeStartIndexes'>;

function flattenStrokes(strokes: readonly Stroke[]): StrokeData {
  const strokePoints: Point[] = [];
  const strokeStartIndexes: number[] = [];
  for (const stroke of strokes) {
    strokeStartIndexes.push(strokePoints.length);
    strokePoints.push(...stroke);
  }
  return { strokePoints, strokeStartIndexes };
}

export function getStrokes({ strokePoints, strokeStartIndexes }: StrokeData): Stroke[] {
  return strokeStartIndexes.map((startIndex, index) =>
    strokePoints.slice(startIndex, strokeStartIndexes[index + 1]),
  );
}

/** The box that the points were drawn in. Rendering maps it onto the element's current box. */
export function getSourceRect(points: readonly Point[], strokeWidth: number): Rect {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const width = Math.max(right - left + strokeWidth, MIN_ELEMENT_SIZE);
  const height = Math.max(bottom - top + strokeWidth, MIN_ELEMENT_SIZE);
  return { x: (left + right - width) / 2, y: (top + bottom - height) / 2, width, height };
}

export function createStrokeElement(
  id: string,
  strokes: readonly Stroke[],
  { color, strokeWidth }: Pen,
): StrokeElement {
  const strokeData = flattenStrokes(strokes);
  const sourceRect = getSourceRect(strokeData.strokePoints, strokeWidth);
  const box = constrainBox({ ...sourceRect, rotation: 0 });
  return { id, type: 'stroke', ...box, color, strokeWidth, ...strokeData };
}

/** `gapMilliseconds` runs from the end of the element's last stroke to the start of `stroke`. */
export function canJoinStroke(
  element: StrokeElement,
  stroke: Stroke,
  pen: Pen,
  gapMilliseconds: number,
): boolean {
  const [startPoint] = stroke;
  const previousStroke = element.strokePoints.slice(element.strokeStartIndexes.at(-1));
  return (
    startPoint !== undefined &&
    gapMilliseconds <= GROUP_MAX_GAP_MILLISECONDS &&
    element.color === pen.color &&
    element.strokeWidth === pen.strokeWidth &&
    element.strokePoints.length + stroke.length <= LIMITS.pointsPerElement &&
    isPolylineNearSegment(previousStroke, [startPoint, startPoint], GROUP_MAX_DISTANCE)
  );
}

/** Returns a test for whether a stroke's ink comes within `radius` page units of `segment`. */
export function createInkHitTest(
  element: StrokeElement,
  segment: Segment,
  radius: number,
): (stroke: Stroke) => boolean {
  const sourceRect = getSourceRect(element.strokePoints, element.strokeWidth);
  const scale = element.width / sourceRect.width;
  function convertToSource(point: Point): Point {
    const [localX, localY] = convertPageToLocal(point, element);
    return [sourceRect.x + localX / scale, sourceRect.y + localY / scale];
  }
  const sourceSegment: Segment = [convertToSource(segment[0]), convertToSource(segment[1])];
  const maxDistance = radius / scale + element.strokeWidth / 2;
  return (stroke) => isPolylineNearSegment(stroke, sourceSegment, maxDistance);
}

/** Shrinks the box around `strokes`, a non-empty subset of the element's, without moving them. */
export function retainStrokes(element: StrokeElement, strokes: readonly Stroke[]): StrokeElement {
  const strokeData = flattenStrokes(strokes);
  const previousRect = getSourceRect(element.strokePoints, element.strokeWidth);
  const sourceRect = getSourceRect(strokeData.strokePoints, element.strokeWidth);
  const scale = element.width / previousRect.width;
  const localRect = {
    x: (sourceRect.x - previousRect.x) * scale,
    y: (sourceRect.y - previousRect.y) * scale,
    width: sourceRect.width * scale,
    height: sourceRect.height * scale,
  };
  // Unlike constrainBox, transformBox keeps the proportions of a box that is now too small.
  const box = transformBox(convertLocalRectToBox(localRect, element), IDENTITY_TRANSFORM);
  return { ...element, ...box, ...strokeData };
}
