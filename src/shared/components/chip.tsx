import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/themed-styles';
import { RADII, SPACING } from '../theme/tokens';
import { Dot } from './dot';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';
import { Text } from './text';

const LABEL_COLORS = {
  outlined: 'textSecondary',
  tonal: 'textSecondary',
  filled: 'onAccent',
} as const satisfies Record<string, ColorName>;

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof LABEL_COLORS;
  readonly icon?: IconName;
  readonly iconTint?: string;
  readonly dotColor?: string;
  readonly trailingIcon?: IconName;
  readonly accessibleName?: string;
  readonly role?: 'button' | 'radio' | 'tab';
  readonly isSelected?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A 36 pt pill inside a 44 pt touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  variant = 'outlined',
  icon,
  iconTint,
  dotColor,
  trailingIcon,
  accessibleName = label,
  role = 'button',
  isSelected,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const shownVariant = isSelected ? 'filled' : variant;
  const labelColor = LABEL_COLORS[shownVariant];
  const selectionProps =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      {...selectionProps}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, styles[shownVariant]]}>
        {icon && <Icon name={icon} size={18} color={labelColor} tint={iconTint} />}
        {dotColor !== undefined && <Dot color={dotColor} />}
        <Text color={labelColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={labelColor} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  outlined: { borderColor: colors.border },
  tonal: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
