import type { CanvasPage } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';

import {
  createCircle,
  createCurve,
  createPage,
  createPolyline,
  createRays,
  createScribble,
  placeInk,
  placePhoto,
  placeText,
} from './sample-elements';

export function createHikePages(
  { trail, stream, sunset }: Record<'trail' | 'stream' | 'sunset', Photo>,
  createId: () => string,
): CanvasPage[] {
  const ascentPage = createPage('cream', createId, [
    placeText('Up to the pass', 128, 'Black', [56, 52, 720]),
    placeInk('Red', 8, createCurve(82, 208, 200, 194, 380, 202, 560, 206, 696, 192)),
    placeInk('Gold', 8, createCircle([867, 288], 42), ...createRays([867, 288], [72, 98], 8)),
    placePhoto(trail, [90, 278, 660, -4]),
    placePhoto(stream, [470, 750, 440, 7], 335),
    placeText('cold enough\nto hurt!', 64, 'Blue', [70, 858, 320]),
    placeInk(
      'Blue',
      7,
      createCurve(290, 1010, 318, 1052, 384, 1064, 432, 1022),
      createPolyline(392, 1016, 434, 1020, 422, 1062),
    ),
    placeInk(
      'Green',
      8,
      createPolyline(88, 1312, 220, 1160, 290, 1240, 390, 1112, 562, 1312),
      createPolyline(346, 1170, 382, 1190, 402, 1166, 440, 1172),
    ),
    placeText('2,140 m', 72, 'Black', [600, 1226, 270]),
  ]);

  const descentPage = createPage('sky', createId, [
    placeText('The long way down', 104, 'Blue', [60, 64, 780]),
    placePhoto(sunset, [90, 240, 820, 2]),
    placeText('last light, 5:12', 56, 'Red', [560, 818, 360, 2]),
    placeInk(
      'Black',
      5,
      createCurve(790, 160, 812, 136, 836, 164, 836, 164, 858, 132, 882, 150),
      createCurve(866, 96, 882, 78, 900, 100, 900, 100, 916, 76, 934, 88),
    ),
    placeInk(
      'Green',
      8,
      createCurve(130, 960, 330, 900, 470, 1010, 200, 1090, 160, 1200, 420, 1170, 430, 1290),
    ),
    placeInk('Red', 8, createPolyline(130, 960, 130, 856, 196, 880, 130, 906)),
    placeInk(
      'Black',
      7,
      createPolyline(384, 1352, 384, 1312, 372, 1316, 430, 1282, 488, 1316, 476, 1312, 476, 1352),
      createPolyline(372, 1352, 490, 1352),
    ),
    placeText('14 km\n3 marmots\n1 wrong turn\nsoup at the hut', 68, 'Black', [530, 990, 420]),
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
      placeText('Studio notes', 128, 'Purple', [56, 48, 640]),
      placeInk(
        'Pink',
        8,
        createCurve(84, 212, 150, 188, 220, 222, 300, 190, 380, 222, 460, 190, 540, 220, 620, 198),
      ),
      placePhoto(brushes, [70, 280, 540, -3]),
      placePhoto(fig, [510, 560, 420, 6]),
      placeText('paint this\nbefore I\neat it', 62, 'Red', [680, 250, 260, 4]),
      placeInk(
        'Red',
        7,
        createCurve(836, 440, 884, 468, 880, 520, 852, 548),
        createPolyline(852, 512, 850, 550, 888, 546),
      ),
      ...swatchColors.map((color, index) =>
        placeInk(color, 16, createScribble([88 + index * 98, 790], 76, 5)),
      ),
      placeText('the fig, in four colours', 50, 'Black', [70, 868, 430]),
      placePhoto(dandelions, [80, 1010, 520, -2]),
      placeInk('Gold', 5, createCircle([790, 1020], 8), ...createRays([790, 1020], [24, 84], 16)),
      placeInk('Green', 7, createCurve(790, 1034, 800, 1110, 772, 1170, 780, 1226)),
      placeText('next week:\ndandelions', 58, 'Green', [660, 1230, 280, -3]),
    ]),
  ];
}
