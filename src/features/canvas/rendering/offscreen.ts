import {
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';

import { MAX_ELEMENT_SIZE } from '@/core/canvas/canvas-limits';
import { PAGE_HEIGHT, PAGE_WIDTH, type Size } from '@/core/canvas/canvas-types';

import { drawCroppedImage } from './draw-element';

// The caller disposes every picture and image that these functions return.

const JPEG_QUALITY = 88;
/** Contains any element, since a selected one is recorded where it lies and then dragged. */
const PICTURE_BOUNDS = {
  x: -2 * MAX_ELEMENT_SIZE,
  y: -2 * MAX_ELEMENT_SIZE,
  width: PAGE_WIDTH + 4 * MAX_ELEMENT_SIZE,
  height: PAGE_HEIGHT + 4 * MAX_ELEMENT_SIZE,
};

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(PICTURE_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Uses a CPU surface: it needs no GPU context, and its snapshot is valid on every thread. */
export function rasterize({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) throw new Error(`Could not allocate a ${width}x${height} surface`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Disposes `image`. */
export function convertToJpeg(image: SkImage): Uint8Array {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return bytes;
}

/** Disposes `image`. PNG keeps paper colours exact and thin ink free of artefacts. */
export function convertToDataUri(image: SkImage): string {
  const base64 = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  return `data:image/png;base64,${base64}`;
}

/** Returns null when `bytes` is not an image. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // On phones, Data.fromBytes copies the whole underlying buffer and ignores a view's offset.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const data = Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Returns `image` itself if it is small enough; otherwise disposes it and returns a copy. */
export function downscaleImage(image: SkImage, maxEdgePixels: number): SkImage {
  const scale = maxEdgePixels / Math.max(image.width(), image.height());
  if (scale >= 1) return image;
  const size = {
    width: Math.ceil(image.width() * scale),
    height: Math.ceil(image.height() * scale),
  };
  try {
    return rasterize(size, (canvas) => drawCroppedImage(canvas, image, size));
  } finally {
    image.dispose();
  }
}
