import { clampZoomOffset, MAX_ZOOM_SCALE, NO_ZOOM, scaleAroundPoint } from './photo-zoom';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 2000, height: 1000 };

describe('scaleAroundPoint', () => {
  it('keeps the pixel at the focal point in place', () => {
    expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
  });

  it('does not shrink the photo below its fitted size', () => {
    expect(scaleAroundPoint(NO_ZOOM, 0.4, { x: 0, y: 0 }).scale).toBe(1);
  });

  it('stops at the maximum scale', () => {
    expect(scaleAroundPoint(NO_ZOOM, 40, { x: 0, y: 0 }).scale).toBe(MAX_ZOOM_SCALE);
  });
});

describe('clampZoomOffset', () => {
  it('stops a pan at the edge of the photo', () => {
    expect(clampZoomOffset({ scale: 2, x: 900, y: 0 }, LANDSCAPE_PHOTO, VIEWPORT).x).toBe(200);
  });

  it('centres the photo on an axis where it fits', () => {
    expect(clampZoomOffset({ scale: 2, x: 0, y: -120 }, LANDSCAPE_PHOTO, VIEWPORT).y).toBe(0);
  });
});
