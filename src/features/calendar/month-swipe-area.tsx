import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/shared/theme/tokens';

const ACTIVATION_DISTANCE = 12;
const STEP_DISTANCE = 48;
/** The grid follows the finger by this fraction of its travel. */
const DRAG_RESISTANCE = 0.4;
const FADE_DISTANCE = 160;

interface MonthSwipeAreaProps {
  /** 1 after a swipe to the left, -1 after one to the right. */
  readonly onStep: (stepCount: -1 | 1) => void;
  readonly children: ReactNode;
}

export function MonthSwipeArea({ onStep, children }: MonthSwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);

  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      offset.set(event.translationX * DRAG_RESISTANCE);
    },
    onDeactivate: (event) => {
      if (!event.canceled && Math.abs(event.translationX) > STEP_DISTANCE) {
        scheduleOnRN(onStep, event.translationX < 0 ? 1 : -1);
        // The new month enters from the opposite side.
        offset.set(-offset.get());
      }
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
