import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/themed-styles';
import { RADII } from '../theme/tokens';
import { Pressable } from './pressable';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 2;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  readonly label: string;
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** Moves only when `value` changes. The native switch moves first, even if the change is refused. */
export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
