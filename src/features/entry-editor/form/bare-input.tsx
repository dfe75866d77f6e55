import type { ComponentRef, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { sanitizeText } from '@/core/text/text-input';
import { BARE_INPUT_STYLE } from '@/shared/components/text-field';
import { useTheme } from '@/shared/theme/theme-provider';
import {
  getMaxFontScale,
  getSingleLineInputStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/shared/theme/typography';

export type InputHandle = ComponentRef<typeof TextInput>;

interface BareInputProps extends TextInputProps {
  readonly ref?: Ref<InputHandle>;
  readonly label: string;
  readonly variant: TextVariant;
  readonly onChangeText: (sanitizedText: string) => void;
}

/** A borderless input. `label` is its accessible name. */
export function BareInput({
  label,
  variant,
  onChangeText,
  style,
  ...inputProps
}: BareInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const textStyle = inputProps.multiline
    ? TEXT_VARIANTS[variant]
    : getSingleLineInputStyle(variant);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      onChangeText={(text) => onChangeText(sanitizeText(text))}
      style={[BARE_INPUT_STYLE, textStyle, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}
