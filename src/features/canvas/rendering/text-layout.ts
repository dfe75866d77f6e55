import { Skia, type SkParagraph } from '@shopify/react-native-skia';

import type { Size, TextElement } from '@/core/canvas/canvas-types';
import { FONT_FAMILIES } from '@/shared/theme/fonts';

import type { CanvasFonts } from './canvas-fonts';

/** Both are multiples of the font size. The padding contains the overhang of slanted letters. */
export const TEXT_LINE_HEIGHT = 1.15;
export const TEXT_SIDE_PADDING = 0.2;

/** Wraps at the element's width. The caller disposes the paragraph. */
export function layOutParagraph(element: TextElement, fonts: CanvasFonts): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(element.color),
      fontFamilies: [FONT_FAMILIES.handwriting],
      fontSize: element.fontSize,
      heightMultiplier: TEXT_LINE_HEIGHT,
      halfLeading: true,
    })
    .addText(element.text)
    .build();
  // Lines may run into the right padding, so rounding after a resize cannot add a line break.
  paragraph.layout(element.width - element.fontSize * TEXT_SIDE_PADDING);
  return paragraph;
}

/** The smallest size that holds the element's text when it wraps at the element's width. */
export function measureText(element: TextElement, fonts: CanvasFonts): Size {
  const paragraph = layOutParagraph(element, fonts);
  const paddedWidth = paragraph.getLongestLine() + 2 * element.fontSize * TEXT_SIDE_PADDING;
  const height = paragraph.getHeight();
  paragraph.dispose();
  return { width: Math.min(Math.ceil(paddedWidth), element.width), height: Math.ceil(height) };
}
