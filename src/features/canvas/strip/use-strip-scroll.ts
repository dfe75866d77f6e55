import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/core/canvas/geometry';

import { getAutoScrollDirection, SLOT_WIDTH, type StripDrag } from './strip-layout';

const AUTO_SCROLL_POINTS_PER_MS = 0.3;

interface StripScroll {
  readonly scrollRef: AnimatedRef<Animated.ScrollView>;
  readonly scrollX: SharedValue<number>;
  readonly handleScroll: ScrollHandlerProcessed;
}

interface StripScrollOptions {
  readonly drag: SharedValue<StripDrag | null>;
  readonly visibleIndex: number;
  readonly visibleWidth: number;
  readonly maxScrollX: number;
}

/** Keeps the visible page's thumbnail in view, and scrolls while a drag rests at either end. */
export function useStripScroll(options: StripScrollOptions): StripScroll {
  const { drag, visibleIndex, visibleWidth, maxScrollX } = options;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
  });

  useEffect(() => {
    const centeredX = (visibleIndex + 0.5) * SLOT_WIDTH - visibleWidth / 2;
    scrollRef.current?.scrollTo({ x: clamp(centeredX, 0, maxScrollX) });
  }, [maxScrollX, scrollRef, visibleIndex, visibleWidth]);

  const { setActive: setAutoScrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const direction = getAutoScrollDirection(drag.get()?.visibleX ?? 0, visibleWidth);
    if (direction === 0) return;
    const distance = direction * AUTO_SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    scrollTo(scrollRef, clamp(scrollX.get() + distance, 0, maxScrollX), 0, false);
  }, false);

  useAnimatedReaction(
    () => drag.get() !== null && maxScrollX > 0,
    (isActive, wasActive) => {
      if (isActive !== wasActive) scheduleOnRN(setAutoScrollActive, isActive);
    },
  );

  return { scrollRef, scrollX, handleScroll };
}
