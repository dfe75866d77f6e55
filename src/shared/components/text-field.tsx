import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextStyle } from 'react-native';

import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SPACING } from '../theme/tokens';
import { getMaxFontScale, getSingleLineInputStyle } from '../theme/typography';
import { FieldError } from './field-error';
import { Text } from './text';

/** Removes the default padding and focus outline from an input that draws its own frame. */
export const BARE_INPUT_STYLE = {
  padding: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const satisfies TextStyle;

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  readonly label: string;
  readonly error?: string | null;
  /** Shown below the field while there is no error. */
  readonly hint?: string;
  readonly trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="hintBold" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
          inputProps.editable === false && styles.disabledFrame,
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('control')}
          placeholderTextColor={colors.textTertiary}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="hint" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  disabledFrame: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  input: {
    ...BARE_INPUT_STYLE,
    ...getSingleLineInputStyle('control'),
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    color: colors.textPrimary,
  },
}));
