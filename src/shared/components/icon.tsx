import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '../theme/colors';
import { FONT_FAMILIES } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';
import { ICON_GLYPHS, type IconName } from './icon-glyphs';

/** The font's ascent plus descent, in em. In a shorter line, iOS draws the glyph off centre. */
const FONT_LINE_HEIGHT = 1.2;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
  /** A colour value that overrides `color`, such as a mood's. */
  readonly tint?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textSecondary', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  const lineHeight = size * FONT_LINE_HEIGHT;
  // The negative margin makes the icon occupy a square of `size`.
  const marginVertical = (size - lineHeight) / 2;
  const sizeStyle = { width: size, height: lineHeight, marginVertical, fontSize: size, lineHeight };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, sizeStyle, { color: tint ?? colors[color] }]}
    >
      {ICON_GLYPHS[name]}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    flexShrink: 0,
    fontFamily: FONT_FAMILIES.icons,
    includeFontPadding: false,
    textAlign: 'center',
    userSelect: 'none',
  },
});
