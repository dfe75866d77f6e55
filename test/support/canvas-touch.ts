import type { Point } from '@/core/canvas/canvas-types';
import type { Pointer } from '@/core/canvas/gestures/gesture-types';

/** The page is at half scale on this stage, with its origin at (6, 6). */
export const TEST_STAGE_SIZE = { width: 512, height: 719 };

export interface TouchEvent {
  readonly type: 'down' | 'move' | 'up';
  readonly pointers: readonly Pointer[];
}

/** The position of each finger in page units, at zoom 1. A null finger is not touching. */
export type TouchFrame = readonly (Point | null)[];

function createPointers(frame: TouchFrame): Pointer[] {
  return frame.flatMap((point, id) =>
    point ? [{ id, x: 6 + point[0] / 2, y: 6 + point[1] / 2 }] : [],
  );
}

/** The events that lead from each frame to the next. All fingers lift after the last frame. */
export function createTouchEvents(frames: readonly TouchFrame[]): TouchEvent[] {
  return [...frames, []].flatMap((frame, index): TouchEvent[] => {
    const previousFrame = frames[index - 1] ?? [];
    const pointers = createPointers(frame);
    const events: TouchEvent[] = [
      { type: 'move', pointers: pointers.filter(({ id }) => previousFrame[id]) },
      { type: 'down', pointers: pointers.filter(({ id }) => !previousFrame[id]) },
      { type: 'up', pointers: createPointers(previousFrame).filter(({ id }) => !frame[id]) },
    ];
    return events.filter((event) => event.pointers.length > 0);
  });
}

export function createDragFrames(points: readonly Point[]): TouchFrame[] {
  return points.map((point) => [point]);
}

/** Two fingers that start 200 units apart on a horizontal line through `center`. */
export function createPinchFrames(center: Point, { scale = 1, degrees = 0 }): TouchFrame[] {
  return [0, 0.25, 0.5, 0.75, 1].map((fraction) => {
    const radius = 100 * (1 + (scale - 1) * fraction);
    const radians = (degrees * fraction * Math.PI) / 180;
    return [-radius, radius].map((offset): Point => [
      center[0] + offset * Math.cos(radians),
      center[1] + offset * Math.sin(radians),
    ]);
  });
}
