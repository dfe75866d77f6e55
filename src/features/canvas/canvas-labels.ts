import type { CanvasElement, CanvasPage, PaperBackground } from '@/core/canvas/canvas-types';
import { formatCount } from '@/shared/format/numbers';

export const PAPER_LABELS: Readonly<Record<PaperBackground, string>> = {
  cream: 'Cream',
  white: 'White',
  ivory: 'Ivory',
  kraft: 'Kraft',
  mint: 'Mint',
  sky: 'Sky',
};

export function formatPageLabel(page: CanvasPage, pageIndex: number): string {
  return `Page ${pageIndex + 1}, ${PAPER_LABELS[page.background].toLowerCase()} paper`;
}

function formatElementName(element: CanvasElement): string {
  if (element.type === 'text') return `Text: ${element.text}`;
  return element.type === 'image' ? 'Photo on the page' : 'Drawing';
}

export function formatElementLabel(element: CanvasElement): string {
  const degrees = Math.round(element.rotation) % 360;
  const name = formatElementName(element);
  return degrees === 0 ? name : `${name}, rotated ${degrees}°`;
}

/** The page's label followed by its content, with the text in reading order. */
export function formatPageDescription(page: CanvasPage, pageIndex: number): string {
  const texts = page.elements
    .filter((element) => element.type === 'text')
    .sort((first, second) => first.y - second.y)
    .map(({ text }) => text);
  const photoCount = page.elements.filter(({ type }) => type === 'image').length;
  const parts = [formatPageLabel(page, pageIndex), ...texts];
  if (photoCount > 0) parts.push(formatCount(photoCount, 'photo', 'photos'));
  if (page.elements.some(({ type }) => type === 'stroke')) parts.push('Pen drawing');
  return parts.join('. ');
}
