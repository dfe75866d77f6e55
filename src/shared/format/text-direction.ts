import type { TextStyle } from 'react-native';

const FIRST_LETTER = /\p{L}/u;
/** The Hebrew to Arabic Extended blocks, and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT_STYLE: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

export type TextDirection = 'ltr' | 'rtl';

/** The first letter decides, as in the Unicode bidirectional algorithm. Null without a letter. */
export function getTextDirection(text: string): TextDirection | null {
  const firstLetter = FIRST_LETTER.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** On phones, Text aligns with the app's layout direction unless it has this style. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return getTextDirection(text) === 'rtl' ? RIGHT_TO_LEFT_STYLE : undefined;
}
