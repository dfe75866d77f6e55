/** Page size in page units. Screens scale the page to fit. */
export const PAGE_WIDTH = 1000;
export const PAGE_HEIGHT = 1414;

export const PAPER_BACKGROUNDS = ['cream', 'white', 'ivory', 'kraft', 'mint', 'sky'] as const;
export type PaperBackground = (typeof PAPER_BACKGROUNDS)[number];

export type Point = readonly [x: number, y: number];

/** `x` and `y` are the top-left corner before rotation; `rotation` is clockwise degrees about the centre. */
export interface ElementBox {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
  readonly rotation: number;
}

export interface TextElement extends ElementBox {
  readonly id: string;
  readonly type: 'text';
  readonly text: string;
  readonly fontSize: number;
  readonly color: string;
}

export interface StrokeElement extends ElementBox {
  readonly id: string;
  readonly type: 'stroke';
  readonly color: string;
  readonly strokeWidth: number;
  readonly strokePoints: readonly Point[];
  /** The index in `strokePoints` at which each stroke of the group begins. */
  readonly strokeStartIndexes: readonly number[];
}

export interface ImageElement extends ElementBox {
  readonly id: string;
  readonly type: 'image';
  readonly photoId: string;
}

export type CanvasElement = TextElement | StrokeElement | ImageElement;

/** Immutable. Storage detects a changed page by the identity of its `elements` array. */
export interface CanvasPage {
  readonly id: string;
  readonly background: PaperBackground;
  /** Back to front; the array index is stored as `zIndex`. */
  readonly elements: readonly CanvasElement[];
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

export interface Pen {
  readonly color: string;
  readonly strokeWidth: number;
}
