import { clamp } from '@/core/canvas/geometry';

export const THUMBNAIL_WIDTH = 40;
export const SLOT_WIDTH = 52;
export const SLOT_HEIGHT = 65;

/** The thumbnail that a finger holds. */
export interface StripDrag {
  readonly pageId: string;
  readonly fromIndex: number;
  /** Its left edge, relative to the visible part of the strip. */
  readonly visibleX: number;
}

export function getNearestSlotIndex(contentX: number, pageCount: number): number {
  'worklet';
  return clamp(Math.round(contentX / SLOT_WIDTH), 0, pageCount - 1);
}

/** Where a page that is not being dragged goes to make room for the one that is. */
export function getDisplacedIndex(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return index - 1;
  if (index < fromIndex && index >= toIndex) return index + 1;
  return index;
}

/** -1 or 1 while a dragged thumbnail is over an end of the visible strip, and 0 otherwise. */
export function getAutoScrollDirection(visibleX: number, visibleWidth: number): number {
  'worklet';
  if (visibleX < 0) return -1;
  return visibleX + SLOT_WIDTH > visibleWidth ? 1 : 0;
}

/** Whether the slot is in the visible part of the strip, or next to it. */
export function isSlotNearView(index: number, scrollX: number, visibleWidth: number): boolean {
  'worklet';
  const visibleX = index * SLOT_WIDTH - scrollX;
  return visibleX > -2 * SLOT_WIDTH && visibleX < visibleWidth + SLOT_WIDTH;
}
