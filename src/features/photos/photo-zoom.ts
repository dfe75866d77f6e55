export const MAX_ZOOM_SCALE = 5;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** In points from the centre of the viewport. */
export interface Offset {
  readonly x: number;
  readonly y: number;
}

export interface PhotoZoom extends Offset {
  readonly scale: number;
}

export const NO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - viewportLength) / 2);
  return maxOffset === 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Keeps the photo centred on an axis where it fits, and covering the viewport where it does not. */
export function clampZoomOffset(zoom: PhotoZoom, photoSize: Size, viewport: Size): PhotoZoom {
  'worklet';
  const fitScale = Math.min(viewport.width / photoSize.width, viewport.height / photoSize.height);
  const displayScale = fitScale * zoom.scale;
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x, photoSize.width * displayScale, viewport.width),
    y: clampOffset(zoom.y, photoSize.height * displayScale, viewport.height),
  };
}

/** Changes the scale, from 1 to MAX_ZOOM_SCALE, while the pixel at `focalPoint` stays in place. */
export function scaleAroundPoint(zoom: PhotoZoom, scale: number, focalPoint: Offset): PhotoZoom {
  'worklet';
  const clampedScale = Math.min(Math.max(scale, 1), MAX_ZOOM_SCALE);
  const ratio = clampedScale / zoom.scale;
  return {
    scale: clampedScale,
    x: focalPoint.x - (focalPoint.x - zoom.x) * ratio,
    y: focalPoint.y - (focalPoint.y - zoom.y) * ratio,
  };
}
