import { randomUUID } from 'node:crypto';

import type {
  CanvasElement,
  CanvasPage,
  ElementBox,
  ImageElement,
  Pen,
  Point,
  StrokeElement,
  TextElement,
} from '@/core/canvas/canvas-types';
import { createStrokeElement, type Stroke } from '@/core/canvas/stroke-elements';
import { LIMITS } from '@/core/limits';

const TEST_PEN: Pen = { color: '#1D2420', strokeWidth: 8 };

const DEFAULT_BOX: ElementBox = { x: 100, y: 100, width: 200, height: 100, rotation: 0 };

export function buildImage(values: Partial<ImageElement> = {}): ImageElement {
  return { id: randomUUID(), type: 'image', ...DEFAULT_BOX, photoId: randomUUID(), ...values };
}

export function buildText(values: Partial<TextElement> = {}): TextElement {
  const style = { fontSize: 64, color: TEST_PEN.color };
  return { id: randomUUID(), type: 'text', ...DEFAULT_BOX, text: 'Hello', ...style, ...values };
}

export function buildInk(strokes: readonly Stroke[], pen: Partial<Pen> = {}): StrokeElement {
  return createStrokeElement(randomUUID(), strokes, { ...TEST_PEN, ...pen });
}

export function buildLine(x1: number, y1: number, x2: number, y2: number): Stroke {
  return [
    [x1, y1],
    [x2, y2],
  ];
}

/** `stepCount + 1` evenly spaced points, including both ends. */
export function interpolatePoints(from: Point, to: Point, stepCount: number): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => [
    from[0] + ((to[0] - from[0]) * index) / stepCount,
    from[1] + ((to[1] - from[1]) * index) / stepCount,
  ]);
}

export function buildPage(...elements: CanvasElement[]): CanvasPage {
  return { id: randomUUID(), background: 'cream', elements };
}

/** Short strokes in a grid over the top half of the page. */
export function buildFullPage(elementCount: number = LIMITS.elementsPerPage): CanvasPage {
  const elements = Array.from({ length: elementCount }, (_, index) => {
    const [x, y] = [40 + (index % 20) * 46, 40 + Math.floor(index / 20) * 40];
    return buildInk([buildLine(x, y, x + 20, y + 20)]);
  });
  return buildPage(...elements);
}
