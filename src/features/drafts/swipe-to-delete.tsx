import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { MOTION_DURATION_MS, RADII, SPACING } from '@/shared/theme/tokens';

const DELETE_DISTANCE = 110;
const ACTIVATION_DISTANCE = 12;

interface SwipeToDeleteProps {
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** Calls `onDelete` after a swipe to the left. The row slides back unless the caller removes it. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);

  const swipeGesture = usePanGesture({
    testID: 'swipe-to-delete',
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: (event) => {
      offset.set(Math.min(0, event.translationX));
    },
    onDeactivate: (event) => {
      if (!event.canceled && event.translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  return (
    <View>
      <Animated.View aria-hidden style={[styles.action, actionStyle]}>
        <Icon name="delete" color="danger" />
        <Text variant="controlBold" color="danger">
          Delete
        </Text>
      </Animated.View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerContainer,
  },
}));
