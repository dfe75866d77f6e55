import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { Icon } from './icon';
import type { IconName } from './icon-glyphs';
import { Pressable } from './pressable';

const ICON_COLORS = {
  plain: 'textSecondary',
  tonal: 'accent',
  outlined: 'textSecondary',
  primary: 'onAccent',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  readonly icon: IconName;
  /** The accessible name. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof ICON_COLORS;
  readonly color?: ColorName;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
  readonly size?: number;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isSelected,
  isDisabled = false,
  size = MIN_TOUCH_SIZE,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const shownVariant = isSelected ? 'tonal' : variant;
  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[shownVariant], { width: size, height: size }, style]}
    >
      <Icon name={icon} color={color ?? ICON_COLORS[shownVariant]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: {},
  tonal: { backgroundColor: colors.accentContainer },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
}));
