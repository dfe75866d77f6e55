import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import { PAPER_BACKGROUNDS, type CanvasPage } from '@/core/canvas/canvas-types';
import type { PhotoBytesReader } from '@/core/canvas/image-renderer';
import { PAPER_COLORS, THEMES } from '@/shared/theme/colors';

import {
  buildImage,
  buildInk,
  buildLine,
  buildPage,
  buildText,
} from '../../../../test/support/canvas-builders';
import { loadCanvasFonts } from './canvas-fonts';
import { decodeImage, rasterize } from './offscreen';
import { createPageRenderer } from './page-renderer';
import { skiaImageRenderer } from './skia-image-renderer';
import { measureText } from './text-layout';

const RED = '#FF0000';
const BLUE = '#0000FF';
const CREAM = PAPER_COLORS.cream;

function createPng(color: string, width = 40, height = 20): Uint8Array {
  return rasterize({ width, height }, (canvas) => canvas.clear(Skia.Color(color))).encodeToBytes();
}

function readColor(image: SkImage, x: number, y: number): string {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const channels = Array.from(image.readPixels(x, y, info)!).slice(0, 3);
  return `#${channels.map((it) => it.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

/** One pixel for each page unit. */
async function renderPage(
  page: CanvasPage,
  readPhotoBytes: PhotoBytesReader = async () => createPng(RED),
) {
  const renderer = createPageRenderer(await loadCanvasFonts());
  renderer.setPage(page);
  await renderer.loadPhotos(readPhotoBytes, 2048);
  return renderer.rasterizePage(page, 1000);
}

test.each(PAPER_BACKGROUNDS)('%s paper has its colour', async (background) => {
  const image = await renderPage({ ...buildPage(), background });

  expect(readColor(image, 500, 700)).toBe(PAPER_COLORS[background]);
});

test('a later element covers an earlier one', async () => {
  const [photo, ink] = [buildImage(), buildInk([buildLine(0, 150, 500, 150)], { color: BLUE })];

  const [inkInFront, photoInFront] = [
    await renderPage(buildPage(photo, ink)),
    await renderPage(buildPage(ink, photo)),
  ];

  expect([readColor(inkInFront, 200, 150), readColor(photoInFront, 200, 150)]).toEqual([BLUE, RED]);
});

test('rotation is clockwise about the centre', async () => {
  const bar = buildImage({ x: 300, y: 480, width: 400, height: 40, rotation: 45 });

  const image = await renderPage(buildPage(bar));

  expect([readColor(image, 620, 620), readColor(image, 620, 380)]).toEqual([RED, CREAM]);
});

test('a stroke of one point is a dot', async () => {
  const image = await renderPage(buildPage(buildInk([[[300, 300]]], { color: BLUE })));

  expect([readColor(image, 300, 300), readColor(image, 308, 300)]).toEqual([BLUE, CREAM]);
});

test('ink follows its box when that is moved and enlarged', async () => {
  const ink = buildInk([buildLine(100, 100, 192, 192)], { color: BLUE });

  const image = await renderPage(buildPage({ ...ink, x: 500, y: 500, width: 400, height: 400 }));

  expect([readColor(image, 880, 880), readColor(image, 150, 150)]).toEqual([BLUE, CREAM]);
});

test('text is drawn inside its measured box', async () => {
  const text = buildText({ text: 'Hello', fontSize: 200, color: BLUE, width: 800 });
  const size = measureText(text, await loadCanvasFonts());

  const image = await renderPage(buildPage({ ...text, ...size }));

  const middleY = text.y + Math.round(size.height * 0.6);
  const inkXValues = Array.from({ length: 1000 }, (_, x) => x).filter(
    (x) => readColor(image, x, middleY) === BLUE,
  );
  expect(inkXValues.length).toBeGreaterThan(50);
  expect(inkXValues.filter((x) => x < text.x || x > text.x + size.width)).toEqual([]);
});

test('a missing photo draws a placeholder', async () => {
  const image = await renderPage(buildPage(buildImage()), async () => null);

  expect(readColor(image, 110, 110)).toBe(THEMES.green.colors.border);
});

describe('decoded photos', () => {
  const page = buildPage(buildImage());
  afterEach(() => jest.restoreAllMocks());

  async function loadPagePhoto() {
    const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
    const renderer = createPageRenderer(await loadCanvasFonts());
    renderer.setPage(page);
    await renderer.loadPhotos(async () => createPng(RED), 2048);
    return { renderer, disposeSpy: jest.spyOn(decodeSpy.mock.results[0]!.value, 'dispose') };
  }

  test('are disposed when another page shows', async () => {
    const { renderer, disposeSpy } = await loadPagePhoto();

    renderer.setPage(buildPage());

    expect(disposeSpy).toHaveBeenCalledTimes(1);
  });

  test('are disposed on release', async () => {
    const { renderer, disposeSpy } = await loadPagePhoto();

    renderer.release();

    expect(disposeSpy).toHaveBeenCalledTimes(1);
  });

  test('are not created from bytes that arrive after release', async () => {
    const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
    const renderer = createPageRenderer(await loadCanvasFonts());
    renderer.setPage(page);

    await renderer.loadPhotos(async () => {
      renderer.release();
      return createPng(RED);
    }, 2048);

    expect(decodeSpy).not.toHaveBeenCalled();
  });
});

describe('skiaImageRenderer', () => {
  test('renders a page in its proportions', async () => {
    const image = decodeImage(
      await skiaImageRenderer.renderPageImage(buildPage(), 200, async () => null),
    );

    expect([image?.width(), image?.height()]).toEqual([200, 283]);
  });

  test('renders a transparent photo as a white square', async () => {
    const bytes = await skiaImageRenderer.renderPhotoThumbnail(createPng('transparent'), 16);

    const image = decodeImage(bytes!)!;
    expect([image.width(), image.height(), readColor(image, 8, 8)]).toEqual([16, 16, '#FFFFFF']);
  });

  test('has no thumbnail for bytes that are not an image', async () => {
    expect(await skiaImageRenderer.renderPhotoThumbnail(new Uint8Array(64), 16)).toBeNull();
  });
});
