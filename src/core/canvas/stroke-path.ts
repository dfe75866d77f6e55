import type { Point } from './canvas-types';
import { getMidpoint } from './geometry';

// Ink is smoothed with quadratic curves between the midpoints of its samples. Paths are SVG path
// data, so the pen extends one with a single append, and no Skia object crosses threads.

export function formatPathStart(point: Point): string {
  'worklet';
  return `M${point[0]} ${point[1]}`;
}

export function formatPathCurve(previousPoint: Point, point: Point): string {
  'worklet';
  const midpoint = getMidpoint(previousPoint, point);
  return `Q${previousPoint[0]} ${previousPoint[1]} ${midpoint[0]} ${midpoint[1]}`;
}

/** For a stroke of one point this is a line of length zero, which a round cap draws as a dot. */
export function formatPathEnd(point: Point): string {
  'worklet';
  return `L${point[0]} ${point[1]}`;
}

export function formatStrokePath(points: readonly Point[]): string {
  const commands = points.map((point, index) => {
    const previousPoint = points[index - 1];
    const command = previousPoint ? formatPathCurve(previousPoint, point) : formatPathStart(point);
    return index === points.length - 1 ? command + formatPathEnd(point) : command;
  });
  return commands.join('');
}
