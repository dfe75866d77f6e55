import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CanvasPage, Point, Size } from '@/core/canvas/canvas-types';
import { getPageProjection, moveViewport, type Viewport } from '@/core/canvas/viewport';
import type { Photo } from '@/core/entries/entry-types';

import { PagePicture } from './page-picture';

interface ZoomablePageProps {
  readonly page: CanvasPage;
  readonly photos: readonly Photo[];
  readonly stageSize: Size;
  readonly viewport: Viewport;
  /** Called when a gesture ends. */
  readonly onViewportChange: (viewport: Viewport) => void;
}

export function ZoomablePage(props: ZoomablePageProps): ReactElement {
  const { page, photos, stageSize, viewport, onViewportChange } = props;
  const liveViewport = useSharedValue(viewport);
  const projection = useDerivedValue(() => getPageProjection(liveViewport.get(), stageSize));

  useEffect(() => liveViewport.set(viewport), [liveViewport, viewport]);

  const movePage = (from: Point, to: Point, zoomFactor: number): void => {
    'worklet';
    liveViewport.set(moveViewport(liveViewport.get(), stageSize, { from, to, zoomFactor }));
  };
  const reportViewport = (): void => {
    'worklet';
    scheduleOnRN(onViewportChange, liveViewport.get());
  };

  const pinch = usePinchGesture({
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      movePage([focalX, focalY], [focalX, focalY], scaleChange);
    },
    onDeactivate: reportViewport,
  });
  // While the whole page shows, a swipe belongs to the pager.
  const pan = usePanGesture({
    enabled: viewport.zoom > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      movePage([0, 0], [changeX, changeY], 1);
    },
    onDeactivate: reportViewport,
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <PagePicture page={page} photos={photos} projection={projection} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
