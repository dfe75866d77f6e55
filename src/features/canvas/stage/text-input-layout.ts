import type { Size } from '@/core/canvas/canvas-types';
import { clamp } from '@/core/canvas/geometry';
import { convertPageToStage, FITTED_VIEWPORT, getPageProjection } from '@/core/canvas/viewport';

import { TEXT_LINE_HEIGHT, TEXT_SIDE_PADDING } from '../rendering/text-layout';
import type { TextEdit } from '../state/editor-store';

/** In stage coordinates. Tiny and huge text is typed at a legible size. */
const MIN_INPUT_FONT_SIZE = 12;
const MAX_INPUT_FONT_SIZE = 64;
const INPUT_MARGIN = 8;

interface TextInputLayout {
  readonly frameStyle: { readonly left: number; readonly top: number; readonly width: number };
  readonly textStyle: {
    readonly fontSize: number;
    readonly lineHeight: number;
    readonly paddingLeft: number;
    readonly maxHeight: number | undefined;
  };
}

/** `visibleHeight` is the part of the stage above the keyboard; 0 before it has been measured. */
export function getTextInputLayout(
  { element, origin }: TextEdit,
  stageSize: Size,
  visibleHeight: number,
): TextInputLayout {
  const projection = getPageProjection(FITTED_VIEWPORT, stageSize);
  const [x, y] = convertPageToStage(origin, projection);
  const pageFontSize = element.fontSize * projection.scale;
  const fontSize = clamp(pageFontSize, MIN_INPUT_FONT_SIZE, MAX_INPUT_FONT_SIZE);
  const maxWidth = Math.max(stageSize.width - 2 * INPUT_MARGIN, 0);
  const width = Math.min((element.width * fontSize) / element.fontSize, maxWidth);
  return {
    frameStyle: {
      left: clamp(x, INPUT_MARGIN, INPUT_MARGIN + maxWidth - width),
      top: Math.max(y, INPUT_MARGIN),
      width,
    },
    textStyle: {
      fontSize,
      lineHeight: fontSize * TEXT_LINE_HEIGHT,
      paddingLeft: fontSize * TEXT_SIDE_PADDING,
      // Longer text scrolls inside the input, which keeps the caret in view.
      maxHeight: visibleHeight > 0 ? visibleHeight - 2 * INPUT_MARGIN : undefined,
    },
  };
}

/** How far the page must move up for the bottom of the input to be visible. */
export function getTextScrollOffset(inputBottom: number, visibleHeight: number): number {
  return visibleHeight > 0 ? Math.max(inputBottom + INPUT_MARGIN - visibleHeight, 0) : 0;
}
