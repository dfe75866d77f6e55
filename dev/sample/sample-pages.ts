import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';

import {
  createCircle,
  createCurve,
  createPage,
  createPolyline,
  createRays,
  createScribble,
  defineInkElement,
  definePhotoElement,
  defineTextElement,
} from './sample-elements';

export function createHikePages(
  { trail, stream, sunset }: Record<'trail' | 'stream' | 'sunset', Photo>,
  createId: () => string,
): CanvasPage[] {
  const ascentPage = createPage('cream', createId, [
    defineTextElement('Up to the pass', 128, 'Black', [56, 52, 720]),
    defineInkElement('Red', 8, createCurve(82, 208, 200, 194, 380, 202, 560, 206, 696, 192)),
    defineInkElement(
      'Gold',
      8,
      createCircle([867, 288], 42),
      ...createRays([867, 288], [72, 98], 8),
    ),
    definePhotoElement(trail, [90, 278, 660, -4]),
    definePhotoElement(stream, [470, 750, 440, 7], 335),
    defineTextElement('cold enough\nto hurt!', 64, 'Blue', [70, 858, 320]),
    defineInkElement(
      'Blue',
      7,
      createCurve(290, 1010, 318, 1052, 384, 1064, 432, 1022),
      createPolyline(392, 1016, 434, 1020, 422, 1062),
    ),
    defineInkElement(
      'Green',
      8,
      createPolyline(88, 1312, 220, 1160, 290, 1240, 390, 1112, 562, 1312),
      createPolyline(346, 1170, 382, 1190, 402, 1166, 440, 1172),
    ),
    defineTextElement('2,140 m', 72, 'Black', [600, 1226, 270]),
  ]);

  const descentPage = createPage('sky', createId, [
    defineTextElement('The long way down', 104, 'Blue', [60, 64, 780]),
    definePhotoElement(sunset, [90, 240, 820, 2]),
    defineTextElement('last light, 5:12', 56, 'Red', [560, 818, 360, 2]),
    defineInkElement(
      'Black',
      5,
      createCurve(790, 160, 812, 136, 836, 164, 836, 164, 858, 132, 882, 150),
      createCurve(866, 96, 882, 78, 900, 100, 900, 100, 916, 76, 934, 88),
    ),
    defineInkElement(
      'Green',
      8,
      createCurve(130, 960, 330, 900, 470, 1010, 200, 1090, 160, 1200, 420, 1170, 430, 1290),
    ),
    defineInkElement('Red', 8, createPolyline(130, 960, 130, 856, 196, 880, 130, 906)),
    defineInkElement(
      'Black',
      7,
      createPolyline(384, 1352, 384, 1312, 372, 1316, 430, 1282, 488, 1316, 476, 1312, 476, 1352),
      createPolyline(372, 1352, 490, 1352),
    ),
    defineTextElement(
      '14 km\n3 marmots\n1 wrong turn\nsoup at the hut',
      68,
      'Black',
      [530, 990, 420],
    ),
  ]);

  return [ascentPage, descentPage];
}

export function createStudioPages(
  { brushes, fig, dandelions }: Record<'brushes' | 'fig' | 'dandelions', Photo>,
  createId: () => string,
): CanvasPage[] {
  const swatchColors = ['Purple', 'Pink', 'Gold', 'Green'] as const;
  return [
    createPage('ivory', createId, [
      defineTextElement('Studio notes', 128, 'Purple', [56, 48, 640]),
      defineInkElement(
        'Pink',
        8,
        createCurve(84, 212, 150, 188, 220, 222, 300, 190, 380, 222, 460, 190, 540, 220, 620, 198),
      ),
      definePhotoElement(brushes, [70, 280, 540, -3]),
      definePhotoElement(fig, [510, 560, 420, 6]),
      defineTextElement('paint this\nbefore I\neat it', 62, 'Red', [680, 250, 260, 4]),
      defineInkElement(
        'Red',
        7,
        createCurve(836, 440, 884, 468, 880, 520, 852, 548),
        createPolyline(852, 512, 850, 550, 888, 546),
      ),
      ...swatchColors.map((color, index) =>
        defineInkElement(color, 16, createScribble([88 + index * 98, 790], 76, 5)),
      ),
      defineTextElement('the fig, in four colours', 50, 'Black', [70, 868, 430]),
      definePhotoElement(dandelions, [80, 1010, 520, -2]),
      defineInkElement(
        'Gold',
        5,
        createCircle([790, 1020], 8),
        ...createRays([790, 1020], [24, 84], 16),
      ),
      defineInkElement('Green', 7, createCurve(790, 1034, 800, 1110, 772, 1170, 780, 1226)),
      defineTextElement('next week:\ndandelions', 58, 'Green', [660, 1230, 280, -3]),
    ]),
  ];
}
