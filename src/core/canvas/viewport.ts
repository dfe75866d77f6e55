import { PAGE_HEIGHT, PAGE_WIDTH, type Point, type Size } from './canvas-types';
import { clamp } from './geometry';

// The stage is the view that shows the page. Stage coordinates are in density-independent points.

/** `center` is the page point at the centre of the stage. At zoom 1 the whole page fits. */
export interface Viewport {
  readonly zoom: number;
  readonly center: Point;
}

/** Maps page to stage coordinates: multiply by `scale`, then add the offset. */
export interface PageProjection {
  readonly scale: number;
  readonly offsetX: number;
  readonly offsetY: number;
}

export const MAX_ZOOM = 4;
export const FITTED_VIEWPORT: Viewport = { zoom: 1, center: [PAGE_WIDTH / 2, PAGE_HEIGHT / 2] };

const STAGE_PADDING = 6;
const MIN_FIT_SCALE = 0.01;

function getFitScale(stageSize: Size): number {
  'worklet';
  const widthScale = (stageSize.width - 2 * STAGE_PADDING) / PAGE_WIDTH;
  const heightScale = (stageSize.height - 2 * STAGE_PADDING) / PAGE_HEIGHT;
  return Math.max(Math.min(widthScale, heightScale), MIN_FIT_SCALE);
}

function clampCenter(center: number, pageLength: number, visibleLength: number): number {
  'worklet';
  if (visibleLength >= pageLength) return pageLength / 2;
  return clamp(center, visibleLength / 2, pageLength - visibleLength / 2);
}

function constrainViewport(viewport: Viewport, stageSize: Size): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom, 1, MAX_ZOOM);
  const scale = getFitScale(stageSize) * zoom;
  const visibleWidth = (stageSize.width - 2 * STAGE_PADDING) / scale;
  const visibleHeight = (stageSize.height - 2 * STAGE_PADDING) / scale;
  return {
    zoom,
    center: [
      clampCenter(viewport.center[0], PAGE_WIDTH, visibleWidth),
      clampCenter(viewport.center[1], PAGE_HEIGHT, visibleHeight),
    ],
  };
}

export function getPageProjection(viewport: Viewport, stageSize: Size): PageProjection {
  'worklet';
  const { zoom, center } = constrainViewport(viewport, stageSize);
  const scale = getFitScale(stageSize) * zoom;
  return {
    scale,
    offsetX: stageSize.width / 2 - center[0] * scale,
    offsetY: stageSize.height / 2 - center[1] * scale,
  };
}

export function convertStageToPage(point: Point, projection: PageProjection): Point {
  'worklet';
  const { scale, offsetX, offsetY } = projection;
  return [(point[0] - offsetX) / scale, (point[1] - offsetY) / scale];
}

export function convertPageToStage(point: Point, projection: PageProjection): Point {
  'worklet';
  const { scale, offsetX, offsetY } = projection;
  return [point[0] * scale + offsetX, point[1] * scale + offsetY];
}

/** Zooms by `zoomFactor` and pans, so that the page point under `from` ends up under `to`. */
export function moveViewport(
  viewport: Viewport,
  stageSize: Size,
  movement: { readonly from: Point; readonly to: Point; readonly zoomFactor: number },
): Viewport {
  'worklet';
  const anchor = convertStageToPage(movement.from, getPageProjection(viewport, stageSize));
  const zoom = clamp(viewport.zoom * movement.zoomFactor, 1, MAX_ZOOM);
  const scale = getFitScale(stageSize) * zoom;
  const center: Point = [
    anchor[0] + (stageSize.width / 2 - movement.to[0]) / scale,
    anchor[1] + (stageSize.height / 2 - movement.to[1]) / scale,
  ];
  return constrainViewport({ zoom, center }, stageSize);
}

/** The zoom button's cycle: 1, 2, 4, then the whole page again. */
export function getNextZoomViewport(viewport: Viewport): Viewport {
  if (viewport.zoom >= MAX_ZOOM) return FITTED_VIEWPORT;
  return { ...viewport, zoom: viewport.zoom < 2 ? 2 : MAX_ZOOM };
}
