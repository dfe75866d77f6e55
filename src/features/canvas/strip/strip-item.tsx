import { useEffect, useState, type ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CanvasPage } from '@/core/canvas/canvas-types';
import { clamp } from '@/core/canvas/geometry';
import type { Photo } from '@/core/entries/entry-types';
import { Pressable } from '@/shared/components/pressable';
import { playHaptic } from '@/shared/haptics';
import { createThemedStyles } from '@/shared/theme/themed-styles';

import { getAccessibilityActionProps } from '../accessibility-actions';
import { formatPageLabel } from '../canvas-labels';
import { PageThumbnail } from '../page-thumbnail';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { movePage, showPage } from '../state/page-actions';
import { createPageCommands } from './page-commands';
import {
  getDisplacedIndex,
  getNearestSlotIndex,
  isSlotNearView,
  SLOT_HEIGHT,
  SLOT_WIDTH,
  THUMBNAIL_WIDTH,
  type StripDrag,
} from './strip-layout';

const SLIDE_TIMING = { duration: 160 };
/** In a strip that scrolls, a drag must be told apart from a scroll by a long press. */
const LONG_PRESS_MS = 250;

interface StripItemProps {
  readonly page: CanvasPage;
  readonly index: number;
  readonly pageCount: number;
  readonly photos: readonly Photo[];
  readonly isStripScrollable: boolean;
  readonly stripWidth: number;
  readonly drag: SharedValue<StripDrag | null>;
  readonly scrollX: SharedValue<number>;
}

export function StripItem(props: StripItemProps): ReactElement {
  const { page, index, pageCount, photos, isStripScrollable, stripWidth, drag, scrollX } = props;
  const styles = useStyles();
  const store = useEditorStore();
  // Worklets capture the id, never the page with all of its points.
  const pageId = page.id;
  const isVisible = useEditorState((state) => state.page.id === pageId);
  const contentX = useSharedValue(index * SLOT_WIDTH);
  const grabOffset = useSharedValue(0);
  const [hasBeenInView, setHasBeenInView] = useState(false);

  useAnimatedReaction(
    () => isSlotNearView(index, scrollX.get(), stripWidth),
    (isNearView, wasNearView) => {
      if (isNearView && !wasNearView) scheduleOnRN(setHasBeenInView, true);
    },
  );

  useEffect(() => contentX.set(withTiming(index * SLOT_WIDTH, SLIDE_TIMING)), [contentX, index]);

  useAnimatedReaction(
    () => {
      const currentDrag = drag.get();
      if (currentDrag === null) return null;
      const draggedX = currentDrag.visibleX + scrollX.get();
      if (currentDrag.pageId === pageId) return clamp(draggedX, 0, (pageCount - 1) * SLOT_WIDTH);
      const toIndex = getNearestSlotIndex(draggedX, pageCount);
      return getDisplacedIndex(index, currentDrag.fromIndex, toIndex) * SLOT_WIDTH;
    },
    (targetX, previousX) => {
      if (targetX === null || targetX === previousX) return;
      contentX.set(drag.get()?.pageId === pageId ? targetX : withTiming(targetX, SLIDE_TIMING));
    },
  );

  const dropPage = (toIndex: number): void => movePage(store, pageId, toIndex);

  const gesture = usePanGesture({
    testID: `page-drag-${index}`,
    // On iOS, 0 activates the drag on touch-down, which cancels the thumbnail's press.
    activateAfterLongPress: isStripScrollable ? LONG_PRESS_MS : undefined,
    onBegin: ({ absoluteX }) => {
      'worklet';
      grabOffset.set(absoluteX - (index * SLOT_WIDTH - scrollX.get()));
    },
    onActivate: ({ absoluteX }) => {
      'worklet';
      drag.set({ pageId, fromIndex: index, visibleX: absoluteX - grabOffset.get() });
      scheduleOnRN(playHaptic, 'impact');
    },
    onUpdate: ({ absoluteX }) => {
      'worklet';
      drag.set({ pageId, fromIndex: index, visibleX: absoluteX - grabOffset.get() });
    },
    // A cancelled drag also drops, since the other thumbnails have already made room.
    onDeactivate: () => {
      'worklet';
      const toIndex = getNearestSlotIndex((drag.get()?.visibleX ?? 0) + scrollX.get(), pageCount);
      drag.set(null);
      contentX.set(withTiming(toIndex * SLOT_WIDTH, SLIDE_TIMING));
      scheduleOnRN(dropPage, toIndex);
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.pageId === pageId;
    return {
      zIndex: isDragged ? 1 : 0,
      opacity: isDragged ? 0.84 : 1,
      transform: [{ translateX: contentX.get() }],
    };
  });

  const actions = createPageCommands(store, page, index, pageCount)
    .filter(({ isDisabled }) => !isDisabled)
    .map(({ label, onPress }) => ({ name: label, label, run: onPress }));

  return (
    <Animated.View style={[styles.slot, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <Pressable
          aria-label={formatPageLabel(page, index)}
          aria-selected={isVisible}
          onPress={() => showPage(store, pageId)}
          {...getAccessibilityActionProps(actions)}
          style={[styles.ring, isVisible && styles.visibleRing]}
        >
          <PageThumbnail
            page={page}
            photos={photos}
            width={THUMBNAIL_WIDTH}
            isDeferred={!hasBeenInView}
          />
        </Pressable>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { position: 'absolute', top: 0, left: 0, width: SLOT_WIDTH, height: SLOT_HEIGHT },
  ring: {
    alignSelf: 'flex-start',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: 8,
  },
  visibleRing: { borderColor: colors.accent },
}));
