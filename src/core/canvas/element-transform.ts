import {
  MAX_ELEMENT_SIZE,
  MIN_ELEMENT_SIZE,
  MIN_FONT_SIZE,
  MIN_VISIBLE_SIZE,
} from './canvas-limits';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type CanvasElement,
  type ElementBox,
  type Point,
  type TextElement,
} from './canvas-types';
import {
  clamp,
  doBoxesOverlap,
  getCorners,
  getNearestPointInBox,
  normalizeDegrees,
} from './geometry';

/** A translation in page units, and a scale and a rotation about the element's centre. */
export interface ElementTransform {
  readonly translateX: number;
  readonly translateY: number;
  readonly scale: number;
  readonly rotationDegrees: number;
}

interface ScaleRange {
  readonly min: number;
  readonly max: number;
}

export const IDENTITY_TRANSFORM: ElementTransform = {
  translateX: 0,
  translateY: 0,
  scale: 1,
  rotationDegrees: 0,
};

export const SNAP_STEP_DEGREES = 45;
const SNAP_TOLERANCE_DEGREES = 4;

/** An element that touches this box reaches at least MIN_VISIBLE_SIZE into the page. */
const INNER_PAGE_BOX: ElementBox = {
  x: MIN_VISIBLE_SIZE,
  y: MIN_VISIBLE_SIZE,
  width: PAGE_WIDTH - 2 * MIN_VISIBLE_SIZE,
  height: PAGE_HEIGHT - 2 * MIN_VISIBLE_SIZE,
  rotation: 0,
};

function snapDegrees(degrees: number): number {
  'worklet';
  const nearestStep = Math.round(degrees / SNAP_STEP_DEGREES) * SNAP_STEP_DEGREES;
  return Math.abs(degrees - nearestStep) <= SNAP_TOLERANCE_DEGREES ? nearestStep : degrees;
}

/** The shortest gap between two separate rectangles ends at a corner of one of them. */
function getShortestOffset(box: ElementBox, target: ElementBox): Point {
  'worklet';
  const fromBoxCorners = getCorners(box).map((corner): Point => {
    const nearest = getNearestPointInBox(corner, target);
    return [nearest[0] - corner[0], nearest[1] - corner[1]];
  });
  const toTargetCorners = getCorners(target).map((corner): Point => {
    const nearest = getNearestPointInBox(corner, box);
    return [corner[0] - nearest[0], corner[1] - nearest[1]];
  });
  return fromBoxCorners
    .concat(toTargetCorners)
    .reduce((shortest, offset) =>
      Math.hypot(offset[0], offset[1]) < Math.hypot(shortest[0], shortest[1]) ? offset : shortest,
    );
}

/** Enforces the size, rotation and stay-on-page limits. Every new or changed box passes here. */
export function constrainBox(box: ElementBox): ElementBox {
  'worklet';
  const width = clamp(box.width, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  const height = clamp(box.height, MIN_ELEMENT_SIZE, MAX_ELEMENT_SIZE);
  const sizedBox = {
    x: box.x + (box.width - width) / 2,
    y: box.y + (box.height - height) / 2,
    width,
    height,
    rotation: normalizeDegrees(box.rotation),
  };
  if (doBoxesOverlap(sizedBox, INNER_PAGE_BOX)) return sizedBox;
  const offset = getShortestOffset(sizedBox, INNER_PAGE_BOX);
  return { ...sizedBox, x: sizedBox.x + offset[0], y: sizedBox.y + offset[1] };
}

/** The uniform scales that keep both sides of `box` within the size limits. */
function getBoxScaleRange(box: ElementBox): ScaleRange {
  'worklet';
  return {
    min: MIN_ELEMENT_SIZE / Math.min(box.width, box.height),
    max: MAX_ELEMENT_SIZE / Math.max(box.width, box.height),
  };
}

export function transformBox(box: ElementBox, transform: ElementTransform): ElementBox {
  'worklet';
  const { translateX, translateY, rotationDegrees } = transform;
  if (!Number.isFinite(translateX + translateY + rotationDegrees + transform.scale)) return box;
  const scaleRange = getBoxScaleRange(box);
  const scale = clamp(transform.scale, scaleRange.min, scaleRange.max);
  const width = box.width * scale;
  const height = box.height * scale;
  return constrainBox({
    x: box.x + translateX + (box.width - width) / 2,
    y: box.y + translateY + (box.height - height) / 2,
    width,
    height,
    // A plain drag must not straighten an element that is tilted by less than the tolerance.
    rotation: rotationDegrees === 0 ? box.rotation : snapDegrees(box.rotation + rotationDegrees),
  });
}

function scaleFontSize(element: TextElement, scale: number): number {
  const { fontSize } = element;
  if (scale === 1 || !Number.isFinite(scale)) return fontSize;
  const scaleRange = getBoxScaleRange(element);
  const minFontSize = Math.max(Math.ceil(fontSize * scaleRange.min), MIN_FONT_SIZE);
  return clamp(Math.round(fontSize * scale), minFontSize, Math.floor(fontSize * scaleRange.max));
}

function isSameBox(first: ElementBox, second: ElementBox): boolean {
  const fields = ['x', 'y', 'width', 'height', 'rotation'] as const;
  return fields.every((field) => first[field] === second[field]);
}

/** Returns `element` itself when the transform changes nothing. */
export function transformElement(
  element: CanvasElement,
  transform: ElementTransform,
): CanvasElement {
  if (element.type !== 'text') {
    const box = transformBox(element, transform);
    return isSameBox(box, element) ? element : { ...element, ...box };
  }
  // The box follows the integer font size exactly, so that the lines break at the same words.
  const fontSize = scaleFontSize(element, transform.scale);
  const box = transformBox(element, { ...transform, scale: fontSize / element.fontSize });
  return isSameBox(box, element) ? element : { ...element, ...box, fontSize };
}
