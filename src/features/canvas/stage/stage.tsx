import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size } from '@/core/canvas/canvas-types';
import type { Photo } from '@/core/entries/entry-types';

import type { CanvasFonts } from '../rendering/canvas-fonts';
import { useEditorState } from '../state/editor-context';
import { AccessibleElements } from './accessible-elements';
import { AngleBadge } from './angle-badge';
import { PageScene } from './page-scene';
import { PageShadow } from './page-shadow';
import { SelectionFrame } from './selection-frame';
import { useStageValues } from './stage-values';
import { useStageGesture } from './use-stage-gesture';

interface StageProps {
  readonly size: Size;
  readonly photos: readonly Photo[];
  readonly fonts: CanvasFonts;
  /** How far the page has moved up to keep typed text above the keyboard. */
  readonly scrollOffset: SharedValue<number>;
}

export function Stage({ size, photos, fonts, scrollOffset }: StageProps): ReactElement {
  const values = useStageValues(size);
  const gesture = useStageGesture(values, size);
  const viewport = useEditorState((state) => state.viewport);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollOffset.get() }],
  }));

  useEffect(() => values.viewport.set(viewport), [values.viewport, viewport]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
          <PageShadow projection={values.projection} />
          <PageScene values={values} photos={photos} fonts={fonts} />
          <AccessibleElements stageSize={size} />
          <SelectionFrame values={values} stageSize={size} />
        </Animated.View>
        <AngleBadge values={values} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: 'hidden' } });
