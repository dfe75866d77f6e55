import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '../theme/tokens';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size and the pressed state. */
export function Pressable({ role = 'button', style, ...props }: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <NativePressable
      role={role}
      style={({ pressed }) => [
        styles.touchTarget,
        style,
        props.disabled && styles.disabled,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.pressedScale,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.4 },
  pressed: { opacity: 0.84 },
  pressedScale: { transform: [{ scale: 0.98 }] },
});
