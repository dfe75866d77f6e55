import type {
  CanvasElement,
  CanvasPage,
  ElementBox,
  PaperBackground,
  Point,
} from '@/core/canvas/canvas-types';
import { constrainBox } from '@/core/canvas/element-transform';
import { createStrokeElement, type Stroke } from '@/core/canvas/stroke-elements';
import type { Photo } from '@/core/entries/entry-types';
import { TEXT_LINE_HEIGHT } from '@/features/canvas/rendering/text-layout';
import { PEN_COLORS } from '@/shared/theme/colors';

type ColorName = (typeof PEN_COLORS)[number]['name'];
type ElementFactory = (id: string) => CanvasElement;
type Placement = readonly [x: number, y: number, width: number, rotation?: number];

function getPenColor(colorName: ColorName): string {
  return (PEN_COLORS.find(({ name }) => name === colorName) ?? PEN_COLORS[0]).value;
}

function createBox([x, y, width, rotation = 0]: Placement, height: number): ElementBox {
  return constrainBox({ x, y, width, height: Math.ceil(height), rotation });
}

export function createPage(
  background: PaperBackground,
  createId: () => string,
  factories: readonly ElementFactory[],
): CanvasPage {
  return { id: createId(), background, elements: factories.map((factory) => factory(createId())) };
}

export function defineTextElement(
  text: string,
  fontSize: number,
  colorName: ColorName,
  placement: Placement,
): ElementFactory {
  const box = createBox(placement, text.split('\n').length * fontSize * TEXT_LINE_HEIGHT);
  return (id) => ({ id, type: 'text', ...box, text, fontSize, color: getPenColor(colorName) });
}

export function definePhotoElement(
  photo: Photo,
  placement: Placement,
  height?: number,
): ElementFactory {
  const box = createBox(placement, height ?? (placement[2] * photo.height) / photo.width);
  return (id) => ({ id, type: 'image', ...box, photoId: photo.id });
}

export function defineInkElement(
  colorName: ColorName,
  strokeWidth: number,
  ...strokes: Stroke[]
): ElementFactory {
  return (id) => createStrokeElement(id, strokes, { color: getPenColor(colorName), strokeWidth });
}

/** Takes alternating x and y values. The renderer's smoothing rounds every corner. */
export function createCurve(...coordinates: number[]): Stroke {
  return coordinates.flatMap((x, index): Point[] =>
    index % 2 === 0 ? [[x, coordinates[index + 1] ?? 0]] : [],
  );
}

/** Repeats each point, which keeps the corners sharp. */
export function createPolyline(...coordinates: number[]): Stroke {
  return createCurve(...coordinates).flatMap((point) => [point, point]);
}

function getPolarPoint([centerX, centerY]: Point, radius: number, turns: number): Point {
  const radians = turns * 2 * Math.PI;
  return [
    Math.round((centerX + radius * Math.cos(radians)) * 10) / 10,
    Math.round((centerY + radius * Math.sin(radians)) * 10) / 10,
  ];
}

export function createCircle(center: Point, radius: number): Stroke {
  return Array.from({ length: 26 }, (_, index) => getPolarPoint(center, radius, index / 24));
}

export function createRays(
  center: Point,
  [innerRadius, outerRadius]: readonly [number, number],
  rayCount: number,
): Stroke[] {
  return Array.from({ length: rayCount }, (_, index) => [
    getPolarPoint(center, innerRadius, index / rayCount),
    getPolarPoint(center, outerRadius, index / rayCount),
  ]);
}

/** A patch of colour, scribbled from side to side. */
export function createScribble([x, y]: Point, width: number, passCount: number): Stroke {
  return Array.from({ length: passCount * 2 }, (_, index): Point[] => {
    const point: Point =
      index % 2 === 0
        ? [x + (index % 3) * 4, y + index * 7]
        : [x + width - (index % 3) * 5, y + index * 7 - 22];
    return [point, point];
  }).flat();
}
