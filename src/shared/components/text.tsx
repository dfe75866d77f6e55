import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'control',
  color = 'textPrimary',
  align,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

export function Overline({ color = 'accent', ...textProps }: TextProps): ReactElement {
  return <Text variant="overline" color={color} {...textProps} />;
}
