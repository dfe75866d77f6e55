import { MOODS } from '@/core/entries/entry-types';

import { THEMES, type ColorName } from './colors';

const PAGE_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted', 'accentContainer'];

const BACKGROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  textPrimary: [...PAGE_BACKGROUNDS, 'secondaryContainer', 'dangerContainer'],
  textSecondary: [...PAGE_BACKGROUNDS, 'secondaryContainer', 'dangerContainer'],
  textTertiary: PAGE_BACKGROUNDS,
  accent: PAGE_BACKGROUNDS,
  onAccent: ['accent'],
  onSecondaryContainer: ['secondaryContainer', 'background', 'surface'],
  danger: ['dangerContainer', 'background', 'surface'],
  onInverseSurface: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
  onMedia: ['media'],
};

/** As defined by WCAG 2. `color` is `#RRGGBB`. */
function getRelativeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, moodColors }) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s text a contrast of 4.5:1 on each of its backgrounds',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        (background) => getContrastRatio(colors[textColor as ColorName], colors[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );

  it('gives mood icons and control outlines a contrast of 3:1 on a card', () => {
    const graphicColors = [...MOODS.map((mood) => moodColors[mood]), colors.controlOutline];

    const failingColors = graphicColors.filter(
      (color) => getContrastRatio(color, colors.surface) < 3,
    );

    expect(failingColors).toEqual([]);
  });
});
