import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './fonts';

const { serif, serifBold, sans, sansBold, mono } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: serif, fontSize: 30, lineHeight: 38 },
  entryTitle: { fontFamily: serifBold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: serif, fontSize: 24, lineHeight: 32 },
  prompt: { fontFamily: serif, fontSize: 22, lineHeight: 31 },
  sectionTitle: { fontFamily: serif, fontSize: 20, lineHeight: 28 },
  headerTitle: { fontFamily: serif, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: serifBold, fontSize: 17, lineHeight: 24 },
  dayNumber: { fontFamily: serif, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: serif, fontSize: 17, lineHeight: 28 },
  excerpt: { fontFamily: serif, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: sans, fontSize: 15, lineHeight: 22 },
  controlBold: { fontFamily: sansBold, fontSize: 15, lineHeight: 22 },
  hint: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  hintBold: { fontFamily: sansBold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: sans, fontSize: 11, lineHeight: 16 },
  tabLabelBold: { fontFamily: sansBold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  meta: { fontFamily: mono, fontSize: 12, lineHeight: 18 },
  date: { fontFamily: mono, fontSize: 12, lineHeight: 18, textTransform: 'uppercase' },
  axisLabel: { fontFamily: mono, fontSize: 11, lineHeight: 16, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Omits the variant's line height, which misplaces the text of a single-line input on iOS. */
export function getSingleLineInputStyle(variant: TextVariant): TextStyle {
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  return { fontFamily, fontSize };
}

/** The text scale limit for labels in fixed grids and bars, where text cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Layouts are designed for text of up to 200%. */
const DEFAULT_MAX_FONT_SCALE = 2;

/** Headings grow less, so that their words still fit a line. An entry's text grows furthest. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  screenTitle: COMPACT_MAX_FONT_SCALE,
  entryTitle: 1.5,
  headline: 1.5,
  prompt: 1.5,
  sectionTitle: 1.6,
  headerTitle: 1.5,
  body: 3,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
