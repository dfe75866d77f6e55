import type { ReactElement } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { moveItem } from '@/core/canvas/move-item';
import type { Photo } from '@/core/entries/entry-types';
import { PhotoImage } from '@/features/photos/photo-image';
import { formatPhotoLabel } from '@/features/photos/photo-label';
import { Pressable } from '@/shared/components/pressable';
import { playHaptic } from '@/shared/haptics';
import { createThemedStyles } from '@/shared/theme/themed-styles';
import { MOTION_DURATION_MS, RADII, SPACING } from '@/shared/theme/tokens';

export const TILE_SIZE = 81;
export const TILE_STRIDE = TILE_SIZE + SPACING.sm;
const LONG_PRESS_MS = 300;

interface PhotoTileProps {
  readonly photo: Photo;
  readonly index: number;
  readonly photoCount: number;
  /** The photo ids from left to right. A drag changes it before the session learns the result. */
  readonly displayedOrder: SharedValue<readonly string[]>;
  /** An off-screen tile holds no image, so that it is neither decoded nor decrypted. */
  readonly isOnScreen: boolean;
  readonly onPress: () => void;
  readonly onMove: (toIndex: number) => void;
}

export function PhotoTile({
  photo,
  index,
  photoCount,
  displayedOrder,
  isOnScreen,
  onPress,
  onMove,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const photoId = photo.id;
  const draggedX = useSharedValue<number | null>(null);

  const drag = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => {
      draggedX.set(index * TILE_STRIDE);
      scheduleOnRN(playHaptic, 'impact');
    },
    onUpdate: ({ translationX }) => {
      const x = clamp(index * TILE_STRIDE + translationX, 0, (photoCount - 1) * TILE_STRIDE);
      const fromIndex = displayedOrder.get().indexOf(photoId);
      const toIndex = Math.round(x / TILE_STRIDE);
      draggedX.set(x);
      if (toIndex !== fromIndex)
        displayedOrder.set(moveItem(displayedOrder.get(), fromIndex, toIndex));
    },
    onDeactivate: () => {
      draggedX.set(null);
      scheduleOnRN(onMove, displayedOrder.get().indexOf(photoId));
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const displayedIndex = displayedOrder.get().indexOf(photoId);
    // A new photo is rendered before the strip's effect adds it to `displayedOrder`.
    const slotX = (displayedIndex === -1 ? index : displayedIndex) * TILE_STRIDE;
    const x = draggedX.get();
    return {
      zIndex: x === null ? 0 : 1,
      opacity: x === null ? 1 : 0.85,
      transform: [{ translateX: x ?? withTiming(slotX, { duration: MOTION_DURATION_MS }) }],
    };
  });

  // The detector is inside the translated view, because its native frame ignores a child's transform.
  return (
    <Animated.View style={[styles.position, positionStyle]}>
      <GestureDetector gesture={drag}>
        <Pressable
          aria-label={formatPhotoLabel(index, photoCount)}
          accessibilityHint="Move or remove it"
          onPress={onPress}
          style={styles.tile}
        >
          {isOnScreen && <PhotoImage photo={photo} />}
        </Pressable>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', top: 0, left: 0 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.image,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
