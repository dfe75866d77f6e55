import type { CanvasElement, ElementBox, Point } from '@/core/canvas/canvas-types';

import type { SqlValue } from './sql-connection';

/** The columns of other element types are null in a row, and are not read. */
export interface CanvasElementRow extends ElementBox {
  readonly pageId: string;
  readonly id: string;
  readonly type: CanvasElement['type'];
  readonly text: string;
  readonly fontSize: number;
  readonly color: string;
  readonly photoId: string;
  readonly strokeWidth: number;
  readonly strokeStartIndexes: string;
  readonly strokePoints: string;
}

export function mapElementToColumns(element: CanvasElement): Record<string, SqlValue> {
  const { id, type, x, y, width, height, rotation } = element;
  const text = element.type === 'text' ? element : null;
  const stroke = element.type === 'stroke' ? element : null;
  return {
    id,
    type,
    x,
    y,
    width,
    height,
    rotation,
    text: text?.text ?? null,
    fontSize: text?.fontSize ?? null,
    color: (text ?? stroke)?.color ?? null,
    photoId: element.type === 'image' ? element.photoId : null,
    strokeWidth: stroke?.strokeWidth ?? null,
    strokeStartIndexes: stroke && JSON.stringify(stroke.strokeStartIndexes),
    strokePoints: stroke && JSON.stringify(stroke.strokePoints),
  };
}

export function mapRowToElement(row: CanvasElementRow): CanvasElement {
  const { id, x, y, width, height, rotation } = row;
  const common = { id, x, y, width, height, rotation };
  switch (row.type) {
    case 'text':
      return { ...common, type: 'text', text: row.text, fontSize: row.fontSize, color: row.color };
    case 'image':
      return { ...common, type: 'image', photoId: row.photoId };
    case 'stroke':
      return {
        ...common,
        type: 'stroke',
        color: row.color,
        strokeWidth: row.strokeWidth,
        strokePoints: JSON.parse(row.strokePoints) as Point[],
        strokeStartIndexes: JSON.parse(row.strokeStartIndexes) as number[],
      };
  }
}
