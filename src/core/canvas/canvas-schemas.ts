import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../validation';
import {
  ELEMENT_LIMIT_MESSAGE,
  MAX_ELEMENT_SIZE,
  MIN_ELEMENT_SIZE,
  PAGE_LIMIT_MESSAGE,
} from './canvas-limits';
import { PAPER_BACKGROUNDS, type CanvasElement, type CanvasPage, type Point } from './canvas-types';

function isPoint(value: unknown): value is Point {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
}

function isPointList(value: unknown): boolean {
  if (!Array.isArray(value)) return false;
  return value.length > 0 && value.length <= LIMITS.pointsPerElement && value.every(isPoint);
}

function areStartIndexesValid(startIndexes: readonly number[], pointCount: number): boolean {
  const isAscending = startIndexes.every(
    (startIndex, index) => startIndex < (startIndexes[index + 1] ?? pointCount),
  );
  return startIndexes[0] === 0 && isAscending;
}

const sizeSchema = z.number().min(MIN_ELEMENT_SIZE).max(MAX_ELEMENT_SIZE);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const canvasTextSchema = createTextSchema('A text box', LIMITS.canvasTextLength);

const elementBaseSchema = z.object({
  id: z.uuid(),
  x: z.number(),
  y: z.number(),
  width: sizeSchema,
  height: sizeSchema,
  rotation: z.number().min(0).lt(360),
});

const textElementSchema = elementBaseSchema.extend({
  type: z.literal('text'),
  text: canvasTextSchema,
  fontSize: z.int().positive(),
  color: colorSchema,
});

const strokeElementSchema = elementBaseSchema
  .extend({
    type: z.literal('stroke'),
    color: colorSchema,
    strokeWidth: z.number().positive(),
    // A tuple schema would parse and copy each of a page's tens of thousands of points.
    strokePoints: z.custom<readonly Point[]>(isPointList),
    strokeStartIndexes: z.array(z.int()),
  })
  .refine((element) =>
    areStartIndexesValid(element.strokeStartIndexes, element.strokePoints.length),
  );

const imageElementSchema = elementBaseSchema.extend({
  type: z.literal('image'),
  photoId: z.uuid(),
});

export const canvasElementSchema: z.ZodType<CanvasElement> = z.discriminatedUnion('type', [
  textElementSchema,
  strokeElementSchema,
  imageElementSchema,
]);

const canvasPageSchema = z.object({
  id: z.uuid(),
  background: z.enum(PAPER_BACKGROUNDS),
  elements: z.array(canvasElementSchema).max(LIMITS.elementsPerPage, ELEMENT_LIMIT_MESSAGE),
});

export const canvasPagesSchema: z.ZodType<readonly CanvasPage[]> = z
  .array(canvasPageSchema)
  .max(LIMITS.pagesPerEntry, PAGE_LIMIT_MESSAGE);
