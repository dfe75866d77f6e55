import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from '../components/pressable';
import { Text } from '../components/text';
import { MODAL_TIMING } from '../overlay/modal-layer';
import { createThemedStyles } from '../theme/themed-styles';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SPACING } from '../theme/tokens';
import { closeToast, type ToastRequest } from './feedback-store';

const TOAST_DURATION_MS = 2400;
const UNDO_TOAST_DURATION_MS = 6000;
/** Clears the tab bar and the floating toolbars. */
const BOTTOM_OFFSET = 84;

export function Toast({ id, message, onUndo }: ToastRequest): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const opacity = useSharedValue(0);
  const durationMs = onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS;

  useEffect(() => {
    opacity.set(withTiming(1, MODAL_TIMING));
    AccessibilityInfo.announceForAccessibility(message);
    const expiryTimer = setTimeout(() => closeToast(id, 'onExpire'), durationMs);
    return () => clearTimeout(expiryTimer);
  }, [id, message, durationMs, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: keyboardOffset.get() + (1 - opacity.get()) * SPACING.sm }],
  }));

  return (
    <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View role="status" style={[styles.toast, !onUndo && styles.passive, animatedStyle]}>
        <Text color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {onUndo && (
          <Pressable onPress={() => closeToast(id, 'onUndo')} style={styles.undoButton}>
            <Text variant="controlBold" color="inverseAccent">
              Undo
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  frame: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadow,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  undoButton: { alignItems: 'center', justifyContent: 'center' },
}));
