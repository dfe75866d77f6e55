import type { Point } from './canvas-types';
import { clamp, getDistance } from './geometry';

export type Segment = readonly [start: Point, end: Point];

function getPointToSegmentDistance(point: Point, [start, end]: Segment): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, start);
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = clamp(dotProduct / squaredLength, 0, 1);
  return getDistance(point, [start[0] + fraction * deltaX, start[1] + fraction * deltaY]);
}

/** The sign says on which side of the segment's line `point` lies. */
function getCrossProduct([start, end]: Segment, point: Point): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function doesStraddle(segment: Segment, line: Segment): boolean {
  return getCrossProduct(line, segment[0]) * getCrossProduct(line, segment[1]) < 0;
}

function getSegmentDistance(first: Segment, second: Segment): number {
  if (doesStraddle(first, second) && doesStraddle(second, first)) return 0;
  return Math.min(
    getPointToSegmentDistance(first[0], second),
    getPointToSegmentDistance(first[1], second),
    getPointToSegmentDistance(second[0], first),
    getPointToSegmentDistance(second[1], first),
  );
}

/** A polyline of one point counts as a dot. */
export function isPolylineNearSegment(
  polyline: readonly Point[],
  segment: Segment,
  maxDistance: number,
): boolean {
  return polyline.some(
    (point, index) =>
      getSegmentDistance([point, polyline[index + 1] ?? point], segment) <= maxDistance,
  );
}
