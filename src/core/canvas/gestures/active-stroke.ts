import { PAGE_HEIGHT, PAGE_WIDTH, type Point } from '../canvas-types';
import { clamp, getDistance } from '../geometry';
import { formatPathCurve, formatPathEnd, formatPathStart } from '../stroke-path';
import { convertStageToPage, type PageProjection } from '../viewport';
import type { ActiveStroke, GestureCommand, GestureState } from './gesture-types';

/** In stage coordinates. Closer samples add jitter and storage, but no shape. */
const MIN_SAMPLE_DISTANCE = 1;
/** In page units. Keeps the box of a stroke that leaves the page within the size limit. */
const MAX_OVERSHOOT = 500;

function convertToInkPoint(stagePoint: Point, projection: PageProjection): Point {
  'worklet';
  const [x, y] = convertStageToPage(stagePoint, projection);
  // `+ 0` turns -0, which JSON cannot store, into 0.
  return [
    Math.round(clamp(x, -MAX_OVERSHOOT, PAGE_WIDTH + MAX_OVERSHOOT) * 10) / 10 + 0,
    Math.round(clamp(y, -MAX_OVERSHOOT, PAGE_HEIGHT + MAX_OVERSHOOT) * 10) / 10 + 0,
  ];
}

export function startStroke(stagePoint: Point, projection: PageProjection): ActiveStroke {
  'worklet';
  const point = convertToInkPoint(stagePoint, projection);
  return { points: [point], curveData: formatPathStart(point) };
}

export function extendStroke(
  stroke: ActiveStroke,
  stagePoint: Point,
  projection: PageProjection,
): ActiveStroke {
  'worklet';
  const point = convertToInkPoint(stagePoint, projection);
  const lastPoint = stroke.points[stroke.points.length - 1] ?? point;
  if (getDistance(lastPoint, point) * projection.scale < MIN_SAMPLE_DISTANCE) return stroke;
  return {
    points: stroke.points.concat([point]),
    curveData: stroke.curveData + formatPathCurve(lastPoint, point),
  };
}

export function formatActiveStroke(stroke: ActiveStroke | null): string {
  'worklet';
  const lastPoint = stroke?.points[stroke.points.length - 1];
  return stroke && lastPoint ? stroke.curveData + formatPathEnd(lastPoint) : '';
}

export function finishStroke(
  { stroke, startTime }: GestureState,
  endTime: number,
): GestureCommand[] {
  'worklet';
  if (stroke === null) return [];
  const pathData = formatActiveStroke(stroke);
  return [{ type: 'addStroke', stroke: { points: stroke.points, startTime, endTime }, pathData }];
}
