import type { ElementBox, Point, Size } from '../canvas-types';
import { IDENTITY_TRANSFORM, type ElementTransform } from '../element-transform';
import type { Segment } from '../segment-distance';
import type { Viewport } from '../viewport';

// One state machine interprets every touch on the page, on the UI thread. It accumulates the change
// between consecutive events, so nothing jumps when a finger lands or lifts. It never sees the
// page's elements, so its cost does not depend on them.

export type CanvasTool = 'select' | 'pen' | 'eraser' | 'text' | 'paper';

/** A finger, in stage coordinates. */
export interface Pointer {
  readonly id: number;
  readonly x: number;
  readonly y: number;
}

export type GestureMode =
  /** No finger is down, or the fingers that are down have no effect. */
  | 'idle'
  /** One finger that has not yet moved far enough to rule out a tap. */
  | 'press'
  | 'draw'
  | 'erase'
  /** Drag, pinch and twist of the selection. */
  | 'transform'
  /** Resize and rotation with the selection's corner handle. */
  | 'handle'
  /** Zoom and pan of the page. */
  | 'viewport';

export interface ActiveStroke {
  readonly points: readonly Point[];
  /** SVG path data without its final line. */
  readonly curveData: string;
}

export interface GestureState {
  readonly mode: GestureMode;
  readonly pointers: readonly Pointer[];
  /** Where and when the first finger landed. */
  readonly startPoint: Point;
  readonly startTime: number;
  /** The length of the first finger's path, in stage coordinates. */
  readonly travelDistance: number;
  readonly stroke: ActiveStroke | null;
  readonly transform: ElementTransform;
  /** The viewport so far, if this gesture has changed it. */
  readonly viewport: Viewport | null;
}

export interface GestureContext {
  readonly tool: CanvasTool;
  readonly isPageFull: boolean;
  readonly stageSize: Size;
  readonly viewport: Viewport;
  readonly selectedBox: ElementBox | null;
  /** Milliseconds. */
  readonly time: number;
}

export interface FinishedStroke {
  readonly points: readonly Point[];
  readonly startTime: number;
  readonly endTime: number;
}

/** Work for the JavaScript thread. Points and distances are in page units. */
export type GestureCommand =
  | { readonly type: 'tap' | 'select'; readonly point: Point; readonly tolerance: number }
  | { readonly type: 'addStroke'; readonly stroke: FinishedStroke; readonly pathData: string }
  | { readonly type: 'erase'; readonly segment: Segment; readonly radius: number }
  | { readonly type: 'commitErase' | 'cancelErase' | 'refuseStroke' }
  | { readonly type: 'transform'; readonly transform: ElementTransform }
  | { readonly type: 'setViewport'; readonly viewport: Viewport };

export interface GestureStep {
  readonly state: GestureState;
  readonly commands: readonly GestureCommand[];
}

export const IDLE_GESTURE: GestureState = {
  mode: 'idle',
  pointers: [],
  startPoint: [0, 0],
  startTime: 0,
  travelDistance: 0,
  stroke: null,
  transform: IDENTITY_TRANSFORM,
  viewport: null,
};

/** These three are in stage coordinates, so they follow the finger's size at any zoom. */
export const TAP_SLOP = 6;
export const HIT_TOLERANCE = 10;
export const ERASER_RADIUS = 9;
