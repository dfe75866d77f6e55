import {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type ElementBox,
  type ImageElement,
  type PaperBackground,
  type Pen,
  type Rect,
  type Size,
  type StrokeElement,
  type TextElement,
} from '@/core/canvas/canvas-types';
import { getSourceRect, getStrokes } from '@/core/canvas/stroke-elements';
import { formatStrokePath } from '@/core/canvas/stroke-path';
import { PAPER_COLORS, THEMES } from '@/shared/theme/colors';

import type { CanvasFonts } from './canvas-fonts';
import { layOutParagraph, TEXT_SIDE_PADDING } from './text-layout';

export type PagePhoto = SkImage | 'loading' | 'missing';

// A page looks the same in every theme.
const PLACEHOLDER_COLORS = THEMES.green.colors;
/** A crossed-out picture frame, centred on the origin. */
const MISSING_PHOTO_ICON = {
  pathData: 'M-40 -32H40V32H-40ZM-40 22L-14 -4L6 16L20 4L40 22M-48 -42L48 42',
  size: 100,
  strokeWidth: 5,
};

function drawInBox(canvas: SkCanvas, box: ElementBox, drawContent: () => void): void {
  canvas.save();
  canvas.translate(box.x, box.y);
  canvas.rotate(box.rotation, box.width / 2, box.height / 2);
  drawContent();
  canvas.restore();
}

function drawInk(canvas: SkCanvas, pathData: string, pen: Pen): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) return;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(pen.color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(pen.strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

function fillRect(canvas: SkCanvas, rect: Rect, color: string): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(rect, paint);
  paint.dispose();
}

export function drawPaper(canvas: SkCanvas, background: PaperBackground): void {
  const pageRect = { x: 0, y: 0, width: PAGE_WIDTH, height: PAGE_HEIGHT };
  fillRect(canvas, pageRect, PAPER_COLORS[background]);
}

/** Fills a rectangle at the origin with the centre of `image`, cropping what does not fit. */
export function drawCroppedImage(canvas: SkCanvas, image: SkImage, { width, height }: Size): void {
  const scale = Math.max(width / image.width(), height / image.height());
  const paint = Skia.Paint();
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, true);
  canvas.translate((width - image.width() * scale) / 2, (height - image.height() * scale) / 2);
  canvas.scale(scale, scale);
  // On phones drawImageRect samples strictly, which turns mipmaps off and makes small photos noisy.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
  paint.dispose();
}

function drawMissingPhotoIcon(canvas: SkCanvas, { width, height }: Rect): void {
  const { pathData, size, strokeWidth } = MISSING_PHOTO_ICON;
  const scale = Math.min(width, height) / 3 / size;
  canvas.translate(width / 2, height / 2);
  canvas.scale(scale, scale);
  drawInk(canvas, pathData, { color: PLACEHOLDER_COLORS.textTertiary, strokeWidth });
}

export function drawImageElement(canvas: SkCanvas, element: ImageElement, photo: PagePhoto): void {
  const localRect = { x: 0, y: 0, width: element.width, height: element.height };
  drawInBox(canvas, element, () => {
    if (typeof photo === 'string') fillRect(canvas, localRect, PLACEHOLDER_COLORS.border);
    else drawCroppedImage(canvas, photo, element);
    if (photo === 'missing') drawMissingPhotoIcon(canvas, localRect);
  });
}

export function drawStrokeElement(canvas: SkCanvas, element: StrokeElement): void {
  const sourceRect = getSourceRect(element.strokePoints, element.strokeWidth);
  drawInBox(canvas, element, () => {
    canvas.scale(element.width / sourceRect.width, element.height / sourceRect.height);
    canvas.translate(-sourceRect.x, -sourceRect.y);
    drawInk(canvas, getStrokes(element).map(formatStrokePath).join(''), element);
  });
}

export function drawTextElement(canvas: SkCanvas, element: TextElement, fonts: CanvasFonts): void {
  const paragraph = layOutParagraph(element, fonts);
  drawInBox(canvas, element, () => {
    paragraph.paint(canvas, element.fontSize * TEXT_SIDE_PADDING, 0);
  });
  paragraph.dispose();
}
