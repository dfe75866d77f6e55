import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { createThemedStyles } from '../theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';
import { Text } from './text';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textSecondary',
  tonal: 'accent',
  destructive: 'danger',
  text: 'accent',
  /** The main action of a stack header. */
  pill: 'onAccent',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  readonly accessibleName?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={labelColor} />}
      <Text
        variant="controlBold"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={variant === 'pill' ? COMPACT_MAX_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceMuted },
  tonal: { backgroundColor: colors.accentContainer },
  destructive: {
    backgroundColor: colors.dangerContainer,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
  },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  pill: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
