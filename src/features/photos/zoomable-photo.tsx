import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Photo } from '@/core/entries/entry-types';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';

import { PhotoImage } from './photo-image';
import { clampZoomOffset, NO_ZOOM, scaleAroundPoint, type PhotoZoom } from './photo-zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomablePhotoProps {
  readonly photo: Photo;
  readonly label: string;
  /** While zoomed, one finger pans the photo; otherwise the pager receives the swipe. */
  readonly isZoomed: boolean;
  readonly onIsZoomedChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({
  photo,
  label,
  isZoomed,
  onIsZoomedChange,
}: ZoomablePhotoProps): ReactElement {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(NO_ZOOM);
  const photoSize = { width: photo.width, height: photo.height };

  function getZoomAt(scale: number, viewportX: number, viewportY: number): PhotoZoom {
    'worklet';
    const { width, height } = viewport.get();
    const focalPoint = { x: viewportX - width / 2, y: viewportY - height / 2 };
    const scaledZoom = scaleAroundPoint(zoom.get(), scale, focalPoint);
    return clampZoomOffset(scaledZoom, photoSize, viewport.get());
  }

  function toggleZoomAt(viewportX: number, viewportY: number): void {
    'worklet';
    const targetZoom = getZoomAt(isZoomed ? 1 : DOUBLE_TAP_SCALE, viewportX, viewportY);
    zoom.set(withTiming({ ...targetZoom }, { duration: MOTION_DURATION_MS }));
    scheduleOnRN(onIsZoomedChange, !isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoom.set(getZoomAt(zoom.get().scale * scaleChange, focalX, focalY));
    },
    onDeactivate: () => {
      scheduleOnRN(onIsZoomedChange, zoom.get().scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      const movedZoom = { scale, x: x + changeX, y: y + changeY };
      zoom.set(clampZoomOffset(movedZoom, photoSize, viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      toggleZoomAt(x, y);
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: 'zoom', label: isZoomed ? 'Zoom out' : 'Zoom in' }]}
        onAccessibilityAction={() =>
          toggleZoomAt(viewport.get().width / 2, viewport.get().height / 2)
        }
        onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage photo={photo} isFullScreen />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
